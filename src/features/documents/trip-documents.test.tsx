import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Member, Trip } from '@/api/types';
import { buildEntry, buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { buildPaymentItem, storeOutboxItems } from '@test/outbox-builders';
import { flushEffects, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const TITLES = ['Share trip details', 'Trip sheet', 'Issue invoice', 'Open invoice'];

async function openMoneyTab(role: Member['role'], overrides: Partial<Trip>) {
  const api = createFakeApi({ role });
  const trip = buildTrip({ driver_id: api.member.id, ...overrides });
  installTripStore(api, [trip], [buildEntry({ trip_id: trip.id, type: 'checkpoint', place: 'Fatehpur Sikri' })]);
  const app = await renderApp(`/trips/${trip.id}?tab=money`, { api });
  await screen.findByText(trip.number);
  await flushEffects();
  return app.device.sharing;
}

it.each<[Member['role'], Partial<Trip>, string[]]>([
  ['owner', { status: 'unassigned' }, []],
  ['owner', { status: 'scheduled' }, ['Share trip details']],
  ['owner', { status: 'completed' }, ['Trip sheet', 'Issue invoice']],
  ['owner', { status: 'closed', invoice_id: 'invoice' }, ['Trip sheet', 'Open invoice']],
  ['owner', { status: 'cancelled' }, []],
  ['owner', { status: 'cancelled', cancellation_fee: '300.00' }, ['Issue invoice']],
  ['driver', { status: 'completed' }, ['Trip sheet']],
])('offers the %s of a trip with %j: %j', async (role, overrides, expected) => {
  await openMoneyTab(role, overrides);

  expect(TITLES.filter((title) => screen.queryByText(title))).toEqual(expected);
});

it('shares the trip details as text', async () => {
  const sharing = await openMoneyTab('owner', { status: 'scheduled' });

  fireEvent.press(screen.getByText('Share trip details'));

  await waitFor(() => expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('RJ 14 TA 4821')));
});

it('shares the trip sheet without a connection', async () => {
  const sharing = await openMoneyTab('driver', { status: 'completed' });
  setOnline(false);

  fireEvent.press(screen.getByText('Trip sheet'));

  await waitFor(() =>
    expect(sharing.sharePdf).toHaveBeenCalledWith({
      fileName: 'Trip-sheet-T-0001.pdf',
      html: expect.stringContaining('Fatehpur Sikri'),
    }),
  );
});

it('prints a payment on the trip sheet when only its photo was rejected', async () => {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildTrip({ driver_id: api.member.id, status: 'completed' });
  installTripStore(api, [trip]);
  await storeOutboxItems(api.member, [{ ...buildPaymentItem(trip), photo_file: 'missing.jpg' }]);
  const { device } = await renderApp(`/trips/${trip.id}?tab=money`, { api });
  await screen.findByRole('button', { name: 'Discard' });

  await pressButton(/Trip sheet/);

  expect(device.sharing.sharePdf.mock.calls[0][0].html).toMatch(/<td[^>]*>₹500\.00<\/td>/);
});

it('says so when sharing fails', async () => {
  const sharing = await openMoneyTab('owner', { status: 'completed' });
  sharing.sharePdf.mockRejectedValue(new Error('No space left on device'));

  fireEvent.press(screen.getByText('Trip sheet'));

  expect(await screen.findByText('Could not share this. Try again.')).toBeOnTheScreen();
});
