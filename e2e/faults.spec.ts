import { fetchAllPages } from '@/api/pages';
import type { Trip } from '@/api/types';
import type { NewOutboxItem } from '@/outbox/outbox-item';

import { generateTripActions, sumAmounts } from './faults/driver-actions';
import { startFaultyProxy } from './faults/faulty-proxy';
import { createRandom } from './faults/random';
import { test } from './faults/restartable-server';
import { createSimulatedPhone } from './faults/simulated-phone';
import { addEntry, addHours, createScheduledTrip, createStartedTrip, createVehicle, expect } from './support';
import type { Account } from '../dev/api/accounts';
import { waitUntil } from '../dev/backend/wait-until';

const SEED = 20_270_111;
const DRIVER_COUNT = 20;
const ACTIONS_PER_TRIP = 10;
const ACTION_COUNT = Number(process.env.OUTBOX_ACTION_COUNT ?? 400);
const TRIPS_PER_DRIVER = Math.ceil(ACTION_COUNT / DRIVER_COUNT / ACTIONS_PER_TRIP);
const RESTART_COUNT = Math.max(2, Math.round(ACTION_COUNT / 1000));
const TIMEOUT_MS = 180_000 + ACTION_COUNT * 100;

/** Books the driver's consecutive trips in one vehicle, and returns them with every action that the driver will make. */
async function planDriverWork(owner: Account, driver: Account, driverIndex: number) {
  const random = createRandom(SEED + driverIndex);
  const vehicle = await createVehicle(owner, { reg_no: `RJ 14 TA ${1000 + driverIndex}` });
  const trips: Trip[] = [];
  for (let index = 0; index < TRIPS_PER_DRIVER; index += 1) {
    const interval = { start_at: addHours(Date.now(), index), end_at: addHours(Date.now(), index + 0.5) };
    trips.push(await createScheduledTrip(owner, driver, { vehicle_id: vehicle.id, ...interval }));
  }
  return { trips, items: trips.flatMap((trip, index) => generateTripActions(trip, index, ACTIONS_PER_TRIP, random)) };
}

async function expectStoredOnceInOrder(owner: Account, trips: Trip[], items: NewOutboxItem[]) {
  const storedTimes: string[] = [];
  for (const { id } of trips) {
    const tripItems = items.filter((item) => item.trip.id === id);
    const entries = await fetchAllPages(owner.api, '/trips/{id}/entries', { path: { id } });
    const entriesByClientId = new Map(entries.map((entry) => [entry.client_id, entry]));

    expect(entries.map((entry) => [entry.client_id, entry.photo_key !== null]).sort()).toEqual(
      tripItems.flatMap((item) => (item.kind === 'void' ? [] : [[item.client_id, item.photo_file !== null]])).sort(),
    );
    expect(await owner.api.get('/trips/{id}', { path: { id } })).toMatchObject({
      status: 'completed',
      paid_amount: sumAmounts(tripItems, 'payment'),
      expense_amount: sumAmounts(tripItems, 'expense'),
    });
    for (const item of tripItems) {
      const storedAt =
        item.kind === 'void'
          ? entriesByClientId.get(item.payload.entry_client_id)?.voided_at
          : entriesByClientId.get(item.client_id)?.received_at;
      expect(storedAt).toBeTruthy();
      storedTimes.push(new Date(String(storedAt)).toISOString());
    }
  }
  expect(storedTimes).toEqual([...storedTimes].sort());
}

test(`stores each of ${ACTION_COUNT} actions once and in order, through network faults and restarts`, async ({
  server,
}) => {
  test.setTimeout(TIMEOUT_MS);
  const proxy = await startFaultyProxy(server.url, createRandom(SEED));

  const drivers = await test.step('book the trips', () =>
    Promise.all(
      Array.from({ length: DRIVER_COUNT }, async (_, index) => {
        const driver = await server.addDriver(`Driver ${index + 1}`);
        const phone = await createSimulatedPhone(driver, proxy.url);
        return { phone, ...(await planDriverWork(server.owner, driver, index)) };
      }),
    ));
  const listQueuedItems = () => drivers.flatMap(({ phone }) => phone.getItems());
  const waitForPendingCount = (count: number) =>
    waitUntil(
      `${count} pending items`,
      TIMEOUT_MS,
      async () => listQueuedItems().filter((item) => item.state === 'pending').length <= count,
    );

  await test.step('send the actions while the server and the apps are killed', async () => {
    for (const { phone, items } of drivers) await Promise.all(items.map(phone.enqueue));
    for (let remaining = RESTART_COUNT; remaining > 0; remaining -= 1) {
      await waitForPendingCount((ACTION_COUNT * remaining) / (RESTART_COUNT + 1));
      await server.restart();
      await waitForPendingCount((ACTION_COUNT * (remaining - 0.5)) / (RESTART_COUNT + 1));
      await Promise.all(drivers.map(({ phone }) => phone.restartApp()));
    }
    await waitForPendingCount(0);
    drivers.forEach(({ phone }) => phone.stopApp());
    await proxy.close();

    test.info().annotations.push({ type: 'faults', description: JSON.stringify(proxy.faultCounts) });
    expect(Object.values(proxy.faultCounts)).not.toContain(0);
    expect(listQueuedItems(), 'rejected items').toEqual([]);
    expect(proxy.serverErrors).toEqual([]);
  });

  await test.step('compare the server with what each driver did', async () => {
    for (const { trips, items } of drivers) await expectStoredOnceInOrder(server.owner, trips, items);
  });
});

test('reconnects the socket unaided after the server restarts', async ({ server, openPage }) => {
  const driver = await server.addDriver('Ramesh Gurjar');
  const trip = await createStartedTrip(server.owner, driver);
  const page = await openPage(server.owner, `/trips/${trip.id}`, { 'preview:api-url': server.url });
  await expect(page.getByText('Trip started')).toBeVisible();

  await test.step('an entry made before the reconnection appears', async () => {
    await server.restart();
    await addEntry(driver, trip, { type: 'checkpoint', place: 'Dausa' });
    await expect(page.getByText('Dausa')).toBeVisible({ timeout: 30_000 });
  });

  await test.step('the next entry arrives as an event', async () => {
    await addEntry(driver, trip, { type: 'checkpoint', place: 'Bharatpur' });
    await expect(page.getByText('Bharatpur')).toBeVisible();
  });
});
