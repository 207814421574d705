import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fake-api';
import { buildSavedRate, installBookingDefaults, installSavedRates } from '@test/fake-api/bookings';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

function renderRates(savedRates = []) {
  const api = createFakeApi();
  installSavedRates(api, savedRates);
  installBookingDefaults(api, { vehicle_types: ['SUV'] });
  return renderApp('/rates', { api });
}

it('adds a rate for a vehicle type', async () => {
  const savedRates = [buildSavedRate()];
  await renderRates(savedRates);

  await pressButton('New rate');
  await fillField('Description', 'Full day');
  await fillField('Rate', '3,200');
  await pressButton('SUV');
  await pressButton('Save rate');

  expect(await screen.findByText('₹3,200')).toBeOnTheScreen();
  expect(savedRates[1]).toMatchObject({ description: 'Full day', rate: '3200', vehicle_type: 'SUV' });
});

it('refuses a rate of zero', async () => {
  await renderRates([buildSavedRate()]);

  await pressButton(/Airport transfer/);
  await fillField('Rate', '0');
  await pressButton('Save rate');

  expect(await screen.findByText('Enter more than 0')).toBeOnTheScreen();
});

it('changes a rate', async () => {
  await renderRates([buildSavedRate()]);

  await pressButton(/Airport transfer/);
  await fillField('Rate', '1350');
  await pressButton('Save rate');

  expect(await screen.findByText('₹1,350')).toBeOnTheScreen();
});

it('deletes a rate after confirmation', async () => {
  await renderRates([buildSavedRate()]);

  await pressButton(/Airport transfer/);
  await pressButton('Delete rate');
  await pressButton('Delete');

  expect(await screen.findByText('No saved rates yet')).toBeOnTheScreen();
});
