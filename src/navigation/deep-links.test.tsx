import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

import { SCREENS } from './screens';

function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(() => listener({ url: `tourmile://${path}` }));
}

it('closes a trip’s sheet when a link opens another trip', async () => {
  const api = createFakeApi();
  const trips = [buildTrip({ number: 'T-0001' }), buildTrip({ number: 'T-0002' })];
  installTripStore(api, trips);
  await renderApp(`/trips/${trips[0].id}`, { api });
  await pressButton('Start trip');
  await screen.findByLabelText('Start odometer (km)');

  await openLink(`trips/${trips[1].id}`);

  await screen.findByText('T-0002');
  await waitFor(() => expect(screen.queryByLabelText('Start odometer (km)')).toBeNull());
});

it('gives every screen a link of its own', () => {
  const paths = Object.values(SCREENS).map(({ path }) => path);

  expect(new Set(paths).size).toBe(paths.length);
});
