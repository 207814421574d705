import { toInstant } from '@/lib/time-zone';

import { ORGANIZATION } from './operator';
import { getDateInDays, pickItem, type DemoOrganization } from './organization';
import { AGRA_ROUTE, AIRPORT_ROUTE, AMER_ROUTE, ROUTES, UDAIPUR_ROUTE, type Route } from './routes';
import { bookTrip, buildBooking, collectFare, driveTrip, endTrip, type PlannedTrip, type TripPlan } from './trip-steps';
import { addEntry, addHours } from '../api/trips';

const QUARTER_HOUR_MS = 900_000;

function planFromNow(route: Route, hourCount: number, fleetIndex: number): TripPlan {
  const lastQuarterHourMs = Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return { route, startAt: addHours(lastQuarterHourMs, hourCount), fleetIndex, customerIndex: fleetIndex * 2 };
}

/** Spreads the route's waypoints between the trip's start and `lastFixMinutesAgo`. */
async function sendTrail({ trip, route, driver }: PlannedTrip, lastFixMinutesAgo: number): Promise<void> {
  const { waypoints = [] } = route;
  const firstFixMs = Date.parse(addHours(trip.start_at, 0.1));
  const intervalMs = (Date.now() - lastFixMinutesAgo * 60_000 - firstFixMs) / (waypoints.length - 1);
  const pings = waypoints.map(([lat, lng], index) => ({
    lat,
    lng,
    speed_kmh: 62,
    recorded_at: new Date(firstFixMs + index * intervalMs).toISOString(),
  }));
  await driver.api.post('/trips/{id}/pings', { path: { id: trip.id }, body: { pings } });
}

async function startTrip(demo: DemoOrganization, plan: TripPlan): Promise<PlannedTrip> {
  const planned = await bookTrip(demo, plan);
  await driveTrip(planned);
  return planned;
}

/** One trip with a fresh position, one with a stale position, and one without any. */
async function seedLiveTrips(demo: DemoOrganization): Promise<void> {
  await sendTrail(await startTrip(demo, planFromNow(UDAIPUR_ROUTE, -26, 1)), 25);
  await startTrip(demo, planFromNow(AMER_ROUTE, -2, 2));

  const planned = await startTrip(demo, planFromNow(AGRA_ROUTE, -3, 0));
  const { trip, driver } = planned;
  await addEntry(driver, trip, {
    type: 'payment',
    method: 'cash',
    amount: '2000',
    created_at: addHours(trip.start_at, 2.2),
  });
  await addEntry(driver, trip, {
    type: 'note',
    text: 'Guests asked to stop at Fatehpur Sikri for an hour.',
    created_at: addHours(trip.start_at, 2.6),
  });
  await sendTrail(planned, 1);
}

async function seedUpcomingTrips(demo: DemoOrganization): Promise<void> {
  await bookTrip(demo, { ...planFromNow(AMER_ROUTE, 1, 3), customerIndex: 4 });
  await bookTrip(demo, { ...planFromNow(AIRPORT_ROUTE, 7, 0), customerIndex: 10 });
  await demo.admin.api.post('/trips', {
    body: buildBooking(demo, { ...planFromNow(AIRPORT_ROUTE, 2, 5), customerIndex: 1 }),
  });
  for (let index = 0; index < 7; index += 1) {
    const startAt = toInstant(getDateInDays(index + 2), '08:00', ORGANIZATION.timezone);
    const plan = {
      route: pickItem(ROUTES, index),
      startAt,
      fleetIndex: (index + 3) % demo.drivers.length,
      customerIndex: 11 + index,
    };
    if (index < 5) await bookTrip(demo, plan);
    else await demo.admin.api.post('/trips', { body: buildBooking(demo, plan) });
  }
}

export async function seedToday(demo: DemoOrganization): Promise<void> {
  await seedLiveTrips(demo);
  const finished = await startTrip(demo, planFromNow(AIRPORT_ROUTE, -4, 3));
  await collectFare(finished, 'upi');
  await endTrip(finished);
  await seedUpcomingTrips(demo);
}
