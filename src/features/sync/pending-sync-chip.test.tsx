import { screen, waitFor } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { setOnline } from '@test/network';
import { renderDriverTrip } from '@test/render-trip';
import { pressButton } from '@test/user-actions';

async function recordPayment({ isOnline }: { isOnline: boolean }) {
  const { store } = await renderDriverTrip(buildTrip({ status: 'in_progress' }));
  setOnline(isOnline);
  await pressButton('Record payment');
  await pressButton('Save payment');
  return store;
}

it('briefly confirms the sync of an entry that waited for a connection', async () => {
  await recordPayment({ isOnline: false });
  await screen.findByText('Pending sync (1)');

  setOnline(true);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Everything is synced')).toBeNull(), { timeout: 10_000 });
});

it('adds no confirmation to an entry that is sent at once', async () => {
  const store = await recordPayment({ isOnline: true });

  await waitFor(() => expect(store.entries).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText(/Pending sync/)).toBeNull());

  expect(screen.queryByText('Everything is synced')).toBeNull();
});
