import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildTrip } from '@test/builders';
import { createPage } from '@test/fake-api';
import { buildCustomer } from '@test/fake-api/customers';
import { setOnline } from '@test/network';
import { restartApp } from '@test/render-app';
import { renderTrip } from '@test/render-trip';
import { fillField, pressButton } from '@test/user-actions';

it('counts a payment that was made elsewhere since the trip was last opened', async () => {
  const customer = buildCustomer();
  const trip = buildTrip({ customer, status: 'completed', ended_at: new Date().toISOString() });
  const { store, ...app } = await renderTrip(trip);
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain('/trips/{id}/entries'));
  store.entries.push(buildEntry({ trip_id: trip.id, type: 'payment', method: 'cash', amount: '1000.00' }));
  Object.assign(trip, { paid_amount: '1000.00', balance_due: '2150.00' });
  app.api.on('get', '/trips', () => createPage([trip]));
  app.api.on('get', '/customers/{id}', () => customer);
  await restartApp(`/dues/${customer.id}`, app);
  await pressButton('Record payment for T-0001');
  await fillField('Amount (₹)', '500');
  setOnline(false);

  await pressButton('Save payment');

  expect(screen.getByText('₹1,500 paid of ₹3,150')).toBeOnTheScreen();
});
