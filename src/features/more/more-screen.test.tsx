import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { installVehicles } from '@test/fake-api/vehicles';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

it('offers Members and Org Settings to the Owner', async () => {
  await renderApp('/more');

  expect(await screen.findByText('Members')).toBeOnTheScreen();
  expect(screen.getByText('Org Settings')).toBeOnTheScreen();
});

it('hides the rows that an Admin may not open', async () => {
  await renderApp('/more', { api: createFakeApi({ role: 'admin' }) });

  expect(await screen.findByText('Activity')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Members|Org Settings|My Trips)$/)).toBeNull();
});

it('offers My Trips to an Admin who drives', async () => {
  await renderApp('/more', { api: createFakeApi({ role: 'admin', member: { can_drive: true } }) });

  expect(await screen.findByText('My Trips')).toBeOnTheScreen();
});

it('opens the screen of a row', async () => {
  const api = createFakeApi();
  installVehicles(api);
  await renderApp('/more', { api });

  await pressButton(/^Fleet/);

  expect(await screen.findByText('No vehicles yet – add one')).toBeOnTheScreen();
});
