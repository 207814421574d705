import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { getLocalDate } from '@/lib/time-zone';
import { createApiError, createFakeApi, RawResponse, type FakeApi } from '@test/fake-api';
import { installEarnings } from '@test/fake-api/reports';
import { renderApp } from '@test/render-app';

import { getPeriodAround, shiftPeriod } from './period';

const TOTALS = { revenue: '3150.00', expenses: '2000.00', net: '1150.00' };
const TRIP: Schemas['TripEarnings'] = {
  ...TOTALS,
  trip_id: 'trip',
  number: 'T-0001',
  status: 'closed',
  customer_name: 'Lotus Holidays',
  pickup: 'Jaipur',
  drop: 'Agra',
  last_entry_at: '2020-01-07T05:00:00Z',
};
const BUCKETS = [
  { from: '2020-01-06', to: '2020-01-06', revenue: '0.00', expenses: '2000.00', net: '-2000.00' },
  { from: '2020-01-07', to: '2020-01-07', revenue: '3150.00', expenses: '0.00', net: '3150.00' },
];

async function renderEarnings(overrides: Partial<Schemas['Earnings']> = {}, trips = [TRIP]) {
  const api = createFakeApi();
  installEarnings(api, overrides, trips);
  const app = await renderApp('/earnings', { api });
  await screen.findByLabelText(/^Revenue ₹/);
  return app;
}

const getThisMonth = () => getPeriodAround(getLocalDate(Date.now(), 'Asia/Kolkata'), 'month');

async function expectRequestedRange(api: FakeApi, { from, to }: { from: string; to: string }) {
  await waitFor(() => expect(api.getRequests('get', '/earnings').at(-1)?.query).toEqual({ from, to }));
}

async function pickDate(label: RegExp, date: string) {
  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.changeText(screen.getByLabelText('Picker'), date);
}

describe('Earnings', () => {
  it('opens on the totals of the current month', async () => {
    const { api } = await renderEarnings(TOTALS);

    await expectRequestedRange(api, getThisMonth());
    expect(screen.getByText('₹1,150.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Revenue ₹3,150')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expenses ₹2,000')).toBeOnTheScreen();
  });

  it('breaks the period down by category, vehicle and trip', async () => {
    await renderEarnings({
      ...TOTALS,
      categories: [{ category: 'driver_allowance', amount: '2000.00' }],
      vehicles: [{ vehicle_id: 'vehicle', reg_no: 'RJ 14 TA 4821', distance_km: 2940 }],
    });

    expect(screen.getByText('Allowance')).toBeOnTheScreen();
    expect(screen.getByText('2,940 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /T-0001 · Lotus Holidays/ })).toHaveTextContent(/\+₹1,150/);
  });

  it('explains refunds and cancellation fees', async () => {
    await renderEarnings({ revenue: '300.00', payments: '1000.00', refunds: '700.00', cancellation_fees: '300.00' });

    for (const amount of ['₹1,000.00', '−₹700.00', '₹300.00']) expect(screen.getByText(amount)).toBeOnTheScreen();
  });

  it('shows the amounts of the chart column that is touched', async () => {
    await renderEarnings({ ...TOTALS, buckets: BUCKETS });
    const plot = screen.getByTestId('bar-plot');
    expect(screen.getByText('₹3,150 in · ₹0 out')).toBeOnTheScreen();

    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 200 } } });
    fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 40 } });

    expect(screen.getByText('₹0 in · ₹2,000 out')).toBeOnTheScreen();
  });

  it('says so when no money moved', async () => {
    await renderEarnings({}, []);

    expect(screen.getByText('No money in this period')).toBeOnTheScreen();
  });

  it('steps back to the previous month', async () => {
    const { api } = await renderEarnings();

    fireEvent.press(screen.getByRole('button', { name: 'Previous period' }));

    await expectRequestedRange(api, shiftPeriod(getThisMonth(), -1));
  });

  it('loads a custom period', async () => {
    const { api } = await renderEarnings();

    fireEvent.press(screen.getByRole('radio', { name: 'Custom' }));
    await pickDate(/^From/, '2025-04-01');
    await pickDate(/^To\b/, '2026-03-31');
    fireEvent.press(screen.getByRole('button', { name: 'Show earnings' }));

    await expectRequestedRange(api, { from: '2025-04-01', to: '2026-03-31' });
  });

  it.each([
    ['2999-01-01', 'Choose a date on or after the start'],
    ['2001-01-01', 'Choose five years or less'],
  ])('refuses a custom period from %s', async (from, expectedMessage) => {
    await renderEarnings();

    fireEvent.press(screen.getByRole('radio', { name: 'Custom' }));
    await pickDate(/^From/, from);
    fireEvent.press(screen.getByRole('button', { name: 'Show earnings' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shares the period’s CSV file unchanged', async () => {
    const { api, device } = await renderEarnings();
    const { from, to } = getThisMonth();
    const csv = '\uFEFFCustomer\r\nराम\r\n';
    api.on('get', '/exports/{kind}', () => new RawResponse('text/csv', csv));

    fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));
    fireEvent.press(await screen.findByText('Payments and expenses'));

    await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
    const [file] = device.sharing.shareFile.mock.calls[0]!;
    expect(file.fileName).toBe(`entries_${from}_${to}.csv`);
    expect(Buffer.from(file.content).toString()).toBe(csv);
  });

  it('shares nothing and gives the reason when the export is refused', async () => {
    const { api, device } = await renderEarnings();
    api.on('get', '/exports/{kind}', () => Promise.reject(createApiError(429, 'rate_limited')));

    fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));
    fireEvent.press(await screen.findByText('Invoices'));

    expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
    expect(device.sharing.shareFile).not.toHaveBeenCalled();
  });
});
