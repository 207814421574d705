import type { Account } from '../../dev/api/accounts';
import {
  addEntry,
  addHours,
  createCompletedTrip,
  createCustomer,
  createQuotation,
  createScheduledTrip,
  createStartedTrip,
  createTrip,
  createVehicle,
} from '../support';

export type RecordIds = Awaited<ReturnType<typeof createRecords>>;

function buildInterval(startHourOffset: number) {
  return { start_at: addHours(Date.now(), startHourOffset), end_at: addHours(Date.now(), startHourOffset + 1) };
}

/** Creates a record of every kind, so that no screen is checked empty. */
export async function createRecords(owner: Account, driver: Account) {
  const customer = await createCustomer(owner);
  const vehicle = await createVehicle(owner);
  const booking = { customer_id: customer.id };

  const completedTrip = await createCompletedTrip(owner, driver, { ...booking, ...buildInterval(-2) });
  const invoice = await owner.api.post('/invoices', { body: { trip_id: completedTrip.id } });
  const liveTrip = await createStartedTrip(owner, driver, { ...booking, vehicle_id: vehicle.id });
  await addEntry(driver, liveTrip, { type: 'expense', category: 'toll', amount: '200' });
  await addEntry(driver, liveTrip, { type: 'payment', method: 'cash', amount: '1000' });
  const scheduledTrip = await createScheduledTrip(owner, driver, { ...booking, ...buildInterval(30) });
  const unassignedTrip = await createTrip(owner, booking);
  const quotation = await createQuotation(owner, booking);
  await owner.api.post('/saved-rates', { body: { description: 'Airport transfer', rate: '1200' } });

  return {
    customer: customer.id,
    vehicle: vehicle.id,
    driver: driver.member.id,
    quotation: quotation.id,
    invoice: invoice.id,
    unassignedTrip: unassignedTrip.id,
    scheduledTrip: scheduledTrip.id,
    liveTrip: liveTrip.id,
    completedTrip: completedTrip.id,
  };
}
