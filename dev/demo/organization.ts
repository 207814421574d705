import type { Schemas } from '@/api/types';
import { addDays, getLocalDate } from '@/lib/time-zone';

import { CUSTOMERS } from './customers';
import { ADMIN, BUSINESS_PROFILE, DRIVERS, ORGANIZATION, OWNER, VEHICLES } from './operator';
import { buildSavedRates } from './prices';
import { createOwner, inviteAndSignIn, type Account } from '../api/accounts';
import type { Backend } from '../backend/backend';

export interface DemoOrganization {
  owner: Account;
  admin: Account;
  drivers: Account[];
  vehicles: Schemas['Vehicle'][];
  customers: Schemas['Customer'][];
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns the organization's calendar date `dayCount` days from today. */
export function getDateInDays(dayCount: number): string {
  return addDays(getLocalDate(Date.now(), ORGANIZATION.timezone), dayCount);
}

async function addDriver(backend: Backend, owner: Account, index: number): Promise<Account> {
  const { licenceDaysLeft, ...person } = pickItem(DRIVERS, index);
  const driver = await inviteAndSignIn(backend, owner, 'driver', person);
  await owner.api.patch('/members/{id}', {
    path: { id: driver.member.id },
    body: { licence_no: `RJ14 201${index}00${48213 + index * 3917}`, licence_expiry: getDateInDays(licenceDaysLeft) },
  });
  return driver;
}

function addVehicle({ api }: Account, index: number): Promise<Schemas['Vehicle']> {
  const expiryDates = {
    insurance_expiry: getDateInDays(120 + index * 35),
    permit_expiry: getDateInDays(400 + index * 90),
    fitness_expiry: getDateInDays(310 - index * 40),
    // The first vehicle's certificate needs attention.
    pollution_expiry: getDateInDays(12 + index * 30),
  };
  return api.post('/vehicles', { body: { ...pickItem(VEHICLES, index), ...expiryDates } });
}

export async function seedOrganization(backend: Backend): Promise<DemoOrganization> {
  const owner = await createOwner(backend, OWNER, ORGANIZATION);
  await owner.api.patch('/organization', { body: BUSINESS_PROFILE });
  const admin = await inviteAndSignIn(backend, owner, 'admin', ADMIN);
  await Promise.all(buildSavedRates().map((body) => admin.api.post('/saved-rates', { body })));
  return {
    owner,
    admin,
    drivers: await Promise.all(DRIVERS.map((_, index) => addDriver(backend, owner, index))),
    vehicles: await Promise.all(VEHICLES.map((_, index) => addVehicle(owner, index))),
    customers: await Promise.all(CUSTOMERS.map((body) => admin.api.post('/customers', { body }))),
  };
}
