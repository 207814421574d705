// The steps of a trip's life, from which the history and today's trips are composed.
import type { RequestBody, Schemas, Trip } from '@/api/types';

import { BUSINESS_PROFILE } from './operator';
import { pickItem, type DemoOrganization } from './organization';
import { buildLineItems } from './prices';
import type { Route } from './routes';
import type { Account } from '../api/accounts';
import { addEntry, addHours, changeStatus, type EntryInput } from '../api/trips';

const FUEL_COST_PER_KM: Record<string, number> = { Sedan: 5, SUV: 7, Van: 9, Coach: 16 };
const SIGNATURE =
  'M70 170L96 92L118 52L128 70L122 168L100 128L160 120L176 150L196 104L206 152L232 108L246 150L272 112L280 146L318 118L330 150L392 96L420 138L520 104M150 196L470 172';

export interface TripPlan {
  route: Route;
  startAt: string;
  customerIndex: number;
  /** The index of the vehicle, and of its usual driver. */
  fleetIndex: number;
}

/** A trip with the people and the route that its steps need. */
export interface PlannedTrip {
  trip: Trip;
  route: Route;
  driver: Account;
}

export function buildBooking(demo: DemoOrganization, plan: TripPlan): RequestBody<'post', '/trips'> {
  const { route, startAt, customerIndex } = plan;
  const vehicle = pickItem(demo.vehicles, plan.fleetIndex);
  return {
    customer_id: pickItem(demo.customers, customerIndex).id,
    pickup: route.pickup,
    drop: route.drop,
    start_at: startAt,
    end_at: addHours(startAt, route.durationHours),
    vehicle_type: vehicle.type,
    pax: vehicle.seats - (customerIndex % 3),
    items: buildLineItems(route, vehicle.type),
    discount: customerIndex % 5 === 0 ? '250' : '0',
    tax_pct: BUSINESS_PROFILE.default_tax_pct,
  };
}

export async function bookTrip(demo: DemoOrganization, plan: TripPlan): Promise<PlannedTrip> {
  const driver = pickItem(demo.drivers, plan.fleetIndex);
  const assignment = { driver_id: driver.member.id, vehicle_id: pickItem(demo.vehicles, plan.fleetIndex).id };
  const trip = await demo.admin.api.post('/trips', { body: { ...buildBooking(demo, plan), ...assignment } });
  return { trip, route: plan.route, driver };
}

function getStartOdometer({ trip }: PlannedTrip): number {
  return (trip.vehicle?.odometer_km ?? 0) + 8;
}

/** Starts the trip on time, and logs what its driver would in the first two hours. */
export async function driveTrip(planned: PlannedTrip): Promise<void> {
  const { trip, route, driver } = planned;
  const odometer = getStartOdometer(planned);
  const logEntry = (hourCount: number, entry: EntryInput): Promise<Schemas['Entry']> =>
    addEntry(driver, trip, { ...entry, created_at: addHours(trip.start_at, hourCount) });
  const fuelAmount = route.distanceKm * (FUEL_COST_PER_KM[trip.vehicle_type] ?? 0);

  await changeStatus(driver, trip, { status: 'in_progress', odometer, created_at: addHours(trip.start_at, 0.07) });
  await logEntry(0.6, { type: 'expense', category: 'fuel', amount: String(fuelAmount), cash_member_id: null });
  await logEntry(
    1.1,
    route.tollAmount
      ? { type: 'expense', category: 'toll', amount: String(route.tollAmount) }
      : { type: 'expense', category: 'parking', amount: '120' },
  );
  await logEntry(1.75, {
    type: 'checkpoint',
    place: route.checkpoint,
    odometer: odometer + Math.min(95, route.distanceKm / 2),
  });
  if (route.durationHours > 10) await logEntry(1.9, { type: 'expense', category: 'food', amount: '260' });
}

/** Ends the trip shortly before its planned end, with the guest's signature. */
export function endTrip(planned: PlannedTrip): Promise<Trip> {
  const { trip, route, driver } = planned;
  return changeStatus(driver, trip, {
    status: 'completed',
    odometer: getStartOdometer(planned) + route.distanceKm,
    signature: SIGNATURE,
    created_at: addHours(trip.end_at, -0.2),
  });
}

/** The driver collects the whole fare just before the end. */
export async function collectFare({ trip, driver }: PlannedTrip, method: EntryInput['method']): Promise<void> {
  await addEntry(driver, trip, {
    type: 'payment',
    method,
    amount: trip.agreed_amount,
    created_at: addHours(trip.end_at, -0.3),
  });
}
