import { buildTrip } from '@test/builders';
import { buildDocumentContext } from '@test/documents';

import { buildTripMessage } from './trip-message';

const trip = buildTrip({ start_at: '2099-01-20T02:00:00.000Z' });

it('names the pickup time, driver and vehicle', () => {
  const message = buildTripMessage(buildDocumentContext({ phone: '+91 141 236 4410' }), trip);

  expect(message.split('\n')).toEqual([
    'Your trip T-0001 with Desert Trail Tours',
    '',
    'Pickup time: 20 Jan 2099, 7:30\u00A0am',
    'Pickup: Jaipur Airport',
    'Drop: Taj East Gate, Agra',
    'Driver: Ramesh Yadav, +91 98290 11111',
    'Vehicle: RJ 14 TA 4821, SUV',
    'Office: +91 141 236 4410',
  ]);
});

it('omits phone numbers that are not set', () => {
  const message = buildTripMessage(buildDocumentContext(), { ...trip, driver: { ...trip.driver!, phone: '' } });

  expect(message).toMatch(/Driver: Ramesh Yadav\nVehicle: RJ 14 TA 4821, SUV$/);
});
