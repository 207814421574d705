import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { closeOrganization } from '@test/fake-api/account';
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

it('deletes nothing when the confirmation is cancelled', async () => {
  const { api } = await renderApp('/delete-account', { api: createApi('leave') });

  await pressButton('Delete account');
  await pressButton('Cancel');

  expect(api.getRequests('delete', '/me')).toEqual([]);
});

it('names an organization that is deleted with the account', async () => {
  await renderApp('/delete-account', { api: createApi('delete') });

  await pressButton('Delete account');

  expect(await screen.findByText(/Desert Trail Tours and all its records are deleted/)).toBeOnTheScreen();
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
