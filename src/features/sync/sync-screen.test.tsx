import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Trip } from '@/api/types';
import { getItemKey } from '@/outbox/outbox-storage';
import { buildTrip } from '@test/builders';
import { createFakeApi, RawResponse } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { buildPaymentItem, buildStartItem, storeOutboxItems } from '@test/outbox-builders';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function createDriverApi(overrides: Partial<Trip> = {}) {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildTrip({ driver_id: api.member.id, ...overrides });
  return { api, trip, server: installTripStore(api, [trip]) };
}

it('says that everything is synced when the outbox is empty', async () => {
  await renderApp('/sync', createDriverApi());

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('lists an item that waits for a connection', async () => {
  const { api, trip } = createDriverApi({ status: 'in_progress' });
  await storeOutboxItems(api.member, [buildPaymentItem(trip, '1500.00')]);
  setOnline(false);

  await renderApp('/sync', { api });

  expect(await screen.findByText('+₹1,500')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
});

it('sends the items as soon as the connection returns', async () => {
  const { api, trip, server } = createDriverApi({ status: 'in_progress' });
  await storeOutboxItems(api.member, [buildPaymentItem(trip)]);
  setOnline(false);
  await renderApp('/sync', { api });

  setOnline(true);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(server.entries).toHaveLength(1);
});

it('names a Wi-Fi portal as the cause of waiting', async () => {
  const { api, trip } = createDriverApi({ status: 'in_progress' });
  api.on('post', '/trips/{id}/entries', () => new RawResponse('text/html', '<h1>Hotel Wi-Fi</h1>'));
  await storeOutboxItems(api.member, [buildPaymentItem(trip)]);

  await renderApp('/sync', { api });

  expect(await screen.findByText(/it may need you to sign in/)).toBeOnTheScreen();
});

it('offers no Edit when the trip’s state caused the rejection', async () => {
  const { api, trip } = createDriverApi({ status: 'cancelled' });
  await storeOutboxItems(api.member, [buildStartItem(trip)]);

  await renderApp('/sync', { api });

  expect(await screen.findByText('The office has cancelled this trip.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('sends a start and the items behind it once its reading is edited', async () => {
  const { api, trip, server } = createDriverApi();
  await storeOutboxItems(api.member, [buildStartItem(trip, 39_990), buildPaymentItem(trip)]);
  await renderApp('/sync', { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  fireEvent.changeText(await screen.findByLabelText('Odometer'), '40,010');
  fireEvent.press(screen.getByRole('button', { name: 'Save and resend' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(server.entries).toMatchObject([{ odometer: 40_010 }, { type: 'payment' }]);
});

it('refuses an edited reading that is still below the vehicle’s, without sending it', async () => {
  const { api, trip } = createDriverApi();
  await storeOutboxItems(api.member, [buildStartItem(trip, 39_990)]);
  await renderApp('/sync', { api });

  await pressButton('Edit');
  await fillField('Odometer', '39995');
  await pressButton('Save and resend');

  expect(api.getRequests('post', '/trips/{id}/status')).toHaveLength(1);
});

it('discards a rejected item after confirmation', async () => {
  const { api, trip } = createDriverApi({ status: 'closed' });
  await storeOutboxItems(api.member, [buildPaymentItem(trip)]);
  await renderApp('/sync', { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByText('Discard this?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('reports an unreadable stored item without blocking the rest', async () => {
  const { api, trip, server } = createDriverApi({ status: 'in_progress' });
  await AsyncStorage.setItem(getItemKey(api.member.id, 'damaged'), '{"client_id":');
  await storeOutboxItems(api.member, [buildPaymentItem(trip)]);

  await renderApp('/sync', { api });

  expect(await screen.findByText('1 saved item cannot be read')).toBeOnTheScreen();
  expect(server.entries).toHaveLength(1);
});
