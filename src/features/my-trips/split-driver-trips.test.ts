import { buildTrip } from '@test/builders';

import { splitDriverTrips } from './split-driver-trips';

// 01:30 on 11 January in Asia/Kolkata, and still 10 January in UTC.
const NOW_MS = Date.parse('2027-01-10T20:00:00Z');

function splitTrips(...trips) {
  return splitDriverTrips(trips, NOW_MS, 'Asia/Kolkata');
}

it('takes today from the organization’s time zone', () => {
  const trip = buildTrip({ start_at: '2027-01-11T10:00:00Z', end_at: '2027-01-11T12:00:00Z' });

  expect(splitTrips(trip)).toEqual({ today: [trip], upcoming: [], past: [] });
});

it('lists a trip that starts after local midnight as upcoming', () => {
  const trip = buildTrip({ start_at: '2027-01-11T18:30:00Z', end_at: '2027-01-11T20:00:00Z' });

  expect(splitTrips(trip)).toEqual({ today: [], upcoming: [trip], past: [] });
});

it('keeps a trip in progress in today after its end has passed', () => {
  const trip = buildTrip({ status: 'in_progress', start_at: '2027-01-08T10:00:00Z', end_at: '2027-01-08T12:00:00Z' });

  expect(splitTrips(trip).today).toEqual([trip]);
});

it('lists finished trips after those still to drive', () => {
  const interval = { start_at: '2027-01-10T19:00:00Z', end_at: '2027-01-11T02:00:00Z' };
  const finished = buildTrip({ ...interval, status: 'completed' });
  const scheduled = buildTrip(interval);

  expect(splitTrips(finished, scheduled).today).toEqual([scheduled, finished]);
});
