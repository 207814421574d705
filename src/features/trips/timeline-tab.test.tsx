import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { buildCompletedTrip } from '@test/fake-api/trips';
import { renderApp } from '@test/render-app';
import { findEntryRow, renderTrip } from '@test/render-trip';
import { pressButton } from '@test/user-actions';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => jest.requireActual('@test/list-layout'));

async function countMountedRows(entryCount) {
  const entries = Array.from({ length: entryCount }, (_, index) => buildEntry({ text: `Note ${index}` }));
  await renderTrip(buildCompletedTrip(), { entries });
  await screen.findByText('Note 0');
  const rowCount = screen.getAllByTestId('entry-row').length;
  screen.unmount();
  return rowCount;
}

it('mounts no more rows for 1,000 entries than for 200', async () => {
  const rowCountFor200 = await countMountedRows(200);
  const rowCountFor1000 = await countMountedRows(1000);

  expect(rowCountFor200).toBeLessThan(50);
  expect(rowCountFor1000).toBe(rowCountFor200);
});

it('says that nothing is logged yet', async () => {
  await renderTrip(buildTrip());

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('shows a failure to load instead of an empty timeline', async () => {
  const api = createFakeApi();
  const trip = buildTrip();
  installTripStore(api, [trip]);
  api.on('get', '/trips/{id}/entries', () => {
    throw createApiError(422, 'validation_failed');
  });

  await renderApp(`/trips/${trip.id}`, { api });

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
});

it('heads the entries of each day', async () => {
  const yesterday = new Date(Date.now() - 86_400_000).toISOString();
  await renderTrip(buildStartedTrip(), { entries: [buildEntry({ created_at: yesterday }), buildEntry()] });

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('marks a trip in progress past its end as overdue', async () => {
  await renderTrip(buildStartedTrip({ end_at: new Date(Date.now() - 30 * 60_000).toISOString() }));

  expect(await screen.findByText('Overdue by 30 min')).toBeOnTheScreen();
});

describe('voiding', () => {
  const toll = buildEntry({ type: 'expense', category: 'toll', amount: '1200.00' });

  it('keeps the entry on the timeline with its reason', async () => {
    const { store } = await renderTrip(buildStartedTrip({ expense_amount: '1200.00' }), { entries: [toll] });

    await pressButton(/Toll/);
    await pressButton('Void entry');
    await pressButton('Wrong amount', 'radio');
    await pressButton('Void entry');

    await waitFor(() => expect(store.entries[0]?.voided).toBe(true));
    expect((await findEntryRow('Toll')).getByText(/Voided: Wrong amount/)).toBeOnTheScreen();
  });

  it('is blocked for a payment that was partly refunded', async () => {
    const entries = [
      buildEntry({ type: 'payment', method: 'upi', amount: '1000.00' }),
      buildEntry({ type: 'refund', method: 'cash', amount: '700.00' }),
    ];
    await renderTrip(buildTrip({ paid_amount: '300.00' }), { entries });

    await pressButton(/Payment by UPI/);

    expect(await screen.findByText(/Void the refund first/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Void entry' })).toBeDisabled();
  });
});
