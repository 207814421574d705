import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enqueuePings } from '@/tracking/ping-queue';
import { buildFix, buildMember, buildStartedTrip } from '@test/builders';
import { createFakeApi, createNetworkError } from '@test/fake-api';
import { closeOrganization } from '@test/fake-api/account';
import { createFakeDevice } from '@test/fake-device';
import { buildEntryItem, storeOutboxItems } from '@test/outbox-builders';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function createApi(outcome) {
  const api = createFakeApi();
  const departure = { org_id: api.organization.id, org_name: api.organization.name, member_id: api.member.id, outcome };
  api.on('get', '/me/deletion', () => ({ organizations: outcome ? [departure] : [] }));
  api.on('delete', '/me', () => undefined);
  return api;
}

it('deletes the account after confirmation', async () => {
  const { api } = await renderApp('/delete-account', { api: createApi('leave') });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(api.getRequests('delete', '/me')).toHaveLength(1);
});

it('erases the account’s unsent items, photos and pings from the phone, and no other member’s', async () => {
  const api = createApi('leave');
  const device = createFakeDevice();
  const trip = buildStartedTrip();
  const otherMember = buildMember();
  api.on('post', '/trips/{id}/entries', () => Promise.reject(createNetworkError()));
  api.on('post', '/trips/{id}/pings', () => Promise.reject(createNetworkError()));
  device.state.photoFiles = new Set(['own.jpg', 'other.jpg']);
  await storeOutboxItems(api.member, [{ ...buildEntryItem(trip), photo_file: 'own.jpg' }]);
  await storeOutboxItems(otherMember, [{ ...buildEntryItem(trip), photo_file: 'other.jpg' }]);
  await enqueuePings({ memberId: api.member.id, tripId: trip.id }, [buildFix()]);
  await renderApp('/delete-account', { api, device });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(api.member.id));
  expect([...device.state.photoFiles]).toEqual(['other.jpg']);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { api } = await renderApp('/delete-account', { api: createApi('leave') });

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(api.getRequests('delete', '/me')).toEqual([]);
});

it('names an organization that is deleted with the account', async () => {
  await renderApp('/delete-account', { api: createApi('delete') });

  await pressButton('Delete account');

  expect(await screen.findByText(/Desert Trail Tours and all its records will be deleted/)).toBeOnTheScreen();
});

it('makes the sole Owner hand over first', async () => {
  await renderApp('/delete-account', { api: createApi('blocked') });

  expect(await screen.findByText(/Make another member an Owner first/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('deletes an account that has no organization', async () => {
  const api = createApi();
  closeOrganization(api);
  await renderApp('/delete-account', { api });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
