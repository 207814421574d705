import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { seedExtremeOrganization } from './extreme-data';
import { createOwner } from '../../dev/api/accounts';
import { ORGANIZATION } from '../../dev/demo/operator';
import { pickItem, type DemoOrganization } from '../../dev/demo/organization';
import { seedDemoData } from '../../dev/demo/seed';
import { addMember, createEmail, createUser } from '../support/builders';
import { backend } from '../support/environment';

export type SceneData = Awaited<ReturnType<typeof createSceneData>>;

const SCENE_DATA_PATH = path.join(backend.stateDirectory, 'scene-data.json');

function createEmptyOrganization(name: string) {
  const person = { email: createEmail(), name: 'Arjun Rao', phone: '+91 98290 41122' };
  return createOwner(backend, person, { ...ORGANIZATION, name });
}

async function getFirstId(page: Promise<{ items: { id: string }[] }>) {
  return pickItem((await page).items, 0).id;
}

async function findDemoIds({ owner: { api }, admin, drivers, vehicles, customers }: DemoOrganization) {
  const driverId = pickItem(drivers, 0).member.id;
  const { items: dueCustomers } = await api.get('/dues/customers');
  return {
    admin: admin.member.id,
    driver: driverId,
    vehicle: pickItem(vehicles, 0).id,
    customer: pickItem(customers, 0).id,
    dueCustomer: pickItem(dueCustomers, 0).customer_id,
    invoice: await getFirstId(api.get('/invoices')),
    creditedInvoice: await getFirstId(api.get('/invoices', { query: { status: 'credited' } })),
    draftQuotation: await getFirstId(api.get('/quotations', { query: { status: ['draft'] } })),
    sentQuotation: await getFirstId(api.get('/quotations', { query: { status: ['sent'] } })),
    convertedQuotation: await getFirstId(api.get('/quotations', { query: { status: ['converted'] } })),
    unassignedTrip: await getFirstId(api.get('/trips', { query: { status: ['unassigned'] } })),
    liveTrip: await getFirstId(api.get('/trips', { query: { status: ['in_progress'], driver_id: driverId } })),
    completedTrip: await getFirstId(api.get('/trips', { query: { status: ['completed'] } })),
    closedTrip: await getFirstId(api.get('/trips', { query: { status: ['closed'] } })),
    cancelledTrip: await getFirstId(api.get('/trips', { query: { status: ['cancelled'] } })),
  };
}

async function createSceneData() {
  const [demo, extreme, emptyOwner, sharedOwner] = await Promise.all([
    seedDemoData(backend),
    seedExtremeOrganization(),
    createEmptyOrganization('Aravalli Tours'),
    createEmptyOrganization('Thar Safaris'),
  ]);
  await extreme.owner.api.post('/members', { body: { email: sharedOwner.email, role: 'admin' } });
  const invitedMember = await extreme.owner.api.post('/members', { body: { email: createEmail(), role: 'driver' } });

  return {
    tokens: {
      owner: demo.owner.token,
      /** Has a trip in progress. */
      driver: pickItem(demo.drivers, 0).token,
      /** Has a trip to start. */
      scheduledDriver: pickItem(demo.drivers, 3).token,
      emptyOwner: emptyOwner.token,
      emptyDriver: (await addMember(extreme.owner, 'driver', 'Mohan Lal')).token,
      extremeOwner: extreme.owner.token,
      extremeDriver: extreme.driver.token,
      newUser: (await createUser()).token,
      /** Belongs to two organizations and has not chosen one. */
      multiOrganizationUser: (await createUser(sharedOwner.email)).token,
      signedOut: undefined,
    },
    ids: {
      ...(await findDemoIds(demo)),
      invitedMember: invitedMember.id,
      extremeCustomer: extreme.customer.id,
      extremeVehicle: extreme.vehicle.id,
      extremeQuotation: extreme.quotation.id,
      extremeDueTrip: extreme.dueTrip.id,
      extremeLiveTrip: extreme.liveTrip.id,
    },
  };
}

export function readSceneData(): SceneData {
  return JSON.parse(readFileSync(SCENE_DATA_PATH, 'utf8')) as SceneData;
}

/** Playwright's global setup. The workers are other processes, so they read the result from a file. */
export default async function seedScenes() {
  writeFileSync(SCENE_DATA_PATH, JSON.stringify(await createSceneData()));
}
