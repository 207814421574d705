import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { installOrganization } from '@test/fake-api/account';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderSettings(organization) {
  const api = createFakeApi({ organization });
  installOrganization(api);
  return renderApp('/settings', { api });
}

it('sends only the changed name', async () => {
  const { api } = await renderSettings();

  await fillField('Organization name', 'Thar Tours');
  await pressButton('Save');

  expect(await screen.findByText('Settings saved')).toBeOnTheScreen();
  expect(api.getRequests('patch', '/organization')[0].body).toEqual({ name: 'Thar Tours' });
});

it('changes the time zone', async () => {
  const { api } = await renderSettings();

  await pressButton(/^Time zone: Kolkata/);
  await fillField('Search', 'dubai');
  await pressButton(/^Dubai/);
  await pressButton('Save');

  expect(api.organization.timezone).toBe('Asia/Dubai');
});

it('explains a locked currency instead of offering it', async () => {
  await renderSettings({ currency_locked: true });

  expect(await screen.findByText(/The currency is fixed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
});

it('asks before leaving unsaved changes', async () => {
  await renderSettings();
  await fillField('Organization name', 'Thar Tours');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
