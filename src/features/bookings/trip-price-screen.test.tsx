import { screen } from '@testing-library/react-native';

import { addLine } from '@test/booking-form';
import { buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { PRICE } from '@test/fake-api/quotations';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function renderPrice(overrides = {}) {
  const api = createFakeApi();
  const trip = buildTrip({ price: PRICE, ...overrides });
  installTripStore(api, [trip]);
  api.on('patch', '/trips/{id}', () => trip);
  return renderApp(`/trips/${trip.id}/price`, { api });
}

it('sends every line with the added one, and no other field of the trip', async () => {
  const { api } = await renderPrice();

  await addLine('Extra km', '50', '12');
  await pressButton('Save price');

  await screen.findByText('Price updated');
  expect(api.getRequests('patch', '/trips/{id}')[0].body).toEqual({
    items: [
      { description: 'SUV with driver, per day', qty: '2', rate: '1500' },
      { description: 'Driver allowance', qty: '1', rate: '500' },
      { description: 'Extra km', qty: '50', rate: '12' },
    ],
    discount: '500',
    tax_pct: '5',
  });
});

it('does not reprice an invoiced trip', async () => {
  await renderPrice({ status: 'completed', invoice_id: 'invoice-1' });

  expect(await screen.findByText('This trip is invoiced')).toBeOnTheScreen();
});
