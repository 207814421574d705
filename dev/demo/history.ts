import { randomUUID } from 'node:crypto';

import { toInstant } from '@/lib/time-zone';

import { ORGANIZATION } from './operator';
import { getDateInDays, pickItem, type DemoOrganization } from './organization';
import { ROUTES } from './routes';
import { bookTrip, collectFare, driveTrip, endTrip, type PlannedTrip, type TripPlan } from './trip-steps';
import { addEntry, addHours, changeStatus } from '../api/trips';

const HISTORY_DAY_COUNT = 62;
/** Today's trips reach this far back, so the history ends before it. */
const HISTORY_END_HOURS_AGO = 30;
const START_TIMES = ['06:30', '07:00', '08:15', '09:00', '10:30', '05:45', '14:00'];

/** Plans up to two trips a day, and leaves out those whose driver is still away. */
function planHistory(driverCount: number): TripPlan[] {
  const historyEnd = addHours(Date.now(), -HISTORY_END_HOURS_AGO);
  const returnTimes = new Map<number, string>();
  const plans: TripPlan[] = [];
  for (let index = 0; index < HISTORY_DAY_COUNT * 2; index += 1) {
    const date = getDateInDays(Math.floor(index / 2) - HISTORY_DAY_COUNT);
    const startAt = toInstant(date, pickItem(START_TIMES, index), ORGANIZATION.timezone);
    const route = pickItem(ROUTES, index * 4 + Math.floor(index / 9));
    const fleetIndex = index % driverCount;
    const endAt = addHours(startAt, route.durationHours);
    if (index % 11 === 10 || endAt > historyEnd || startAt <= (returnTimes.get(fleetIndex) ?? '')) continue;
    returnTimes.set(fleetIndex, endAt);
    plans.push({ route, startAt, fleetIndex, customerIndex: index * 7 + Math.floor(index / 20) });
  }
  return plans;
}

async function cancelWithRefund({ admin }: DemoOrganization, { trip }: PlannedTrip): Promise<void> {
  await addEntry(admin, trip, {
    type: 'payment',
    method: 'upi',
    amount: '1000',
    created_at: addHours(trip.start_at, -48),
  });
  await changeStatus(admin, trip, {
    status: 'cancelled',
    text: 'Guest’s flight was cancelled',
    cancellation_fee: '300',
    created_at: addHours(trip.start_at, -12),
  });
  await addEntry(admin, trip, {
    type: 'refund',
    method: 'upi',
    amount: '700',
    created_at: addHours(trip.start_at, -10),
  });
}

/** Most trips are paid and closed. Every eighth stays due, so that Dues shows every age. */
async function completeTrip(demo: DemoOrganization, planned: PlannedTrip, index: number): Promise<void> {
  const { admin, customers } = demo;
  const { trip } = planned;
  const isOnCredit = index % 8 === 3;
  await driveTrip(planned);
  if (!isOnCredit)
    await collectFare(planned, pickItem(['upi', 'bank', 'upi', 'cash', 'card', 'upi', 'bank'] as const, index));
  if (index % 16 === 3) {
    await addEntry(admin, trip, {
      type: 'payment',
      method: 'bank',
      amount: '1000',
      created_at: addHours(trip.start_at, -24),
    });
  }
  await endTrip(planned);

  const isBusiness = customers.some(({ id, tax_id }) => id === trip.customer_id && tax_id);
  if (isBusiness) await admin.api.post('/invoices', { body: { trip_id: trip.id, client_id: randomUUID() } });
  if (!isOnCredit) await changeStatus(admin, trip, { status: 'closed', created_at: addHours(trip.end_at, 3) });
}

async function reissueOneInvoice({ admin: { api } }: DemoOrganization): Promise<void> {
  const { items } = await api.get('/invoices');
  const { id, trip_id } = pickItem(items, 3);
  await api.post('/invoices/{id}/credit-note', {
    path: { id },
    body: { reason: 'The billing address was out of date' },
  });
  await api.post('/invoices', { body: { trip_id, client_id: randomUUID() } });
}

export async function seedHistory(demo: DemoOrganization): Promise<void> {
  for (const [index, plan] of planHistory(demo.drivers.length).entries()) {
    const planned = await bookTrip(demo, plan);
    if (index % 24 === 14) await cancelWithRefund(demo, planned);
    else await completeTrip(demo, planned, index);
  }
  await reissueOneInvoice(demo);
}
