import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { renderApp } from '@test/render-app';

it('says that everything is synced when the outbox is empty', async () => {
  await renderApp('/sync', { api: createFakeApi({ role: 'driver' }) });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
