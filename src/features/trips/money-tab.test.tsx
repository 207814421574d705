import { screen } from '@testing-library/react-native';

import { buildEntry, buildStartedTrip } from '@test/builders';
import { renderDriverTrip, renderTrip } from '@test/render-trip';

const buildSpentTrip = () => buildStartedTrip({ expense_amount: '2000.00' });

it('shows the office the margin', async () => {
  await renderTrip(buildSpentTrip(), { tab: 'money' });

  expect(await screen.findByText('Margin after expenses')).toBeOnTheScreen();
  expect(screen.getByText('₹1,150.00')).toBeOnTheScreen();
});

it('shows a driver the balance without the margin', async () => {
  await renderDriverTrip(buildSpentTrip(), { tab: 'money' });

  expect(await screen.findByText('Balance due')).toBeOnTheScreen();
  expect(screen.queryByText('Margin after expenses')).toBeNull();
});

it('shows an overpayment as credit', async () => {
  await renderTrip(buildStartedTrip({ paid_amount: '3200.00', balance_due: '-50.00' }), { tab: 'money' });

  expect(await screen.findByText('Credit')).toBeOnTheScreen();
  expect(screen.getByText('₹50.00')).toBeOnTheScreen();
});

it('leaves a voided expense out of the section’s total', async () => {
  const entries = [
    buildEntry({ type: 'expense', category: 'fuel', amount: '2000.00' }),
    buildEntry({ type: 'expense', category: 'toll', amount: '1200.00', voided: true, void_reason: 'Entered twice' }),
  ];
  await renderTrip(buildSpentTrip(), { tab: 'money', entries });

  expect(await screen.findByText('₹2,000.00')).toBeOnTheScreen();
});
