// Each builder creates its record through the API, with whatever else the record needs. Overrides use the API's field names.
import { randomInt, randomUUID } from 'node:crypto';

import type { Member, RequestBody, Trip } from '@/api/types';

import { backend } from './environment';
import { inviteAndSignIn, signIn, type Account } from '../../dev/api/accounts';
import { addHours, changeStatus } from '../../dev/api/trips';
import { getInboxDirectory } from '../../dev/backend/backend';
import { captureSignInCode, readMessages } from '../../dev/backend/inbox';

type Overrides<Path extends '/customers' | '/vehicles' | '/quotations' | '/trips'> = Partial<RequestBody<'post', Path>>;

/** Returns an address that no other test uses, so that tests share no user and no rate limit. */
export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Returns a signed-in user who belongs to no organization. */
export function createUser(email = createEmail()) {
  return signIn(backend, email);
}

export function addMember(owner: Account, role: Member['role'], name: string) {
  return inviteAndSignIn(backend, owner, role, { email: createEmail(), name, phone: '+91 94140 22817' });
}

/** Runs `requestCode`, such as a click, and returns the sign-in code that it causes to be mailed. */
export function readSignInCode(email: string, requestCode: () => Promise<unknown>) {
  return captureSignInCode(getInboxDirectory(backend), email, requestCode);
}

export function readMail(email: string) {
  return readMessages(getInboxDirectory(backend), email);
}

export function createCustomer({ api }: Account, overrides: Overrides<'/customers'> = {}) {
  return api.post('/customers', { body: { name: 'Lotus Holidays', phone: '+91 98765 43210', ...overrides } });
}

export function createVehicle({ api }: Account, overrides: Overrides<'/vehicles'> = {}) {
  const body = { reg_no: `RJ 14 TA ${randomInt(1000, 10_000)}`, type: 'SUV', seats: 7, odometer_km: 40_000 };
  return api.post('/vehicles', { body: { ...body, ...overrides } });
}

/** A journey that starts now and lasts four hours, priced at 3150.00. */
async function buildBooking(office: Account, customerId?: string) {
  return {
    customer_id: customerId ?? (await createCustomer(office)).id,
    pickup: 'Jaipur Airport',
    drop: 'Taj East Gate, Agra',
    start_at: addHours(Date.now(), 0),
    end_at: addHours(Date.now(), 4),
    vehicle_type: 'SUV',
    pax: 4,
    items: [
      { description: 'SUV with driver, per day', qty: '2', rate: '1500' },
      { description: 'Driver allowance', qty: '1', rate: '500' },
    ],
    discount: '500',
    tax_pct: '5',
  };
}

export async function createQuotation(office: Account, overrides: Overrides<'/quotations'> = {}) {
  const booking = await buildBooking(office, overrides.customer_id);
  const validUntil = addHours(Date.now(), 7 * 24).slice(0, 10);
  return office.api.post('/quotations', { body: { ...booking, valid_until: validUntil, ...overrides } });
}

/** Creates an unassigned trip, unless `overrides` names a driver and a vehicle. */
export async function createTrip(office: Account, overrides: Overrides<'/trips'> = {}): Promise<Trip> {
  return office.api.post('/trips', { body: { ...(await buildBooking(office, overrides.customer_id)), ...overrides } });
}

/** Assigns `driver` and, by default, a new vehicle whose odometer reads 40000. */
export async function createScheduledTrip(office: Account, driver: Account, overrides: Overrides<'/trips'> = {}) {
  const vehicleId = overrides.vehicle_id ?? (await createVehicle(office)).id;
  return createTrip(office, { driver_id: driver.member.id, vehicle_id: vehicleId, ...overrides });
}

/** The driver starts it at 40010. */
export async function createStartedTrip(office: Account, driver: Account, overrides: Overrides<'/trips'> = {}) {
  const trip = await createScheduledTrip(office, driver, overrides);
  return changeStatus(driver, trip, { status: 'in_progress', odometer: 40_010 });
}

/** The driver ends it at 40310, with nothing paid. */
export async function createCompletedTrip(office: Account, driver: Account, overrides: Overrides<'/trips'> = {}) {
  const trip = await createStartedTrip(office, driver, overrides);
  return changeStatus(driver, trip, { status: 'completed', odometer: 40_310 });
}
