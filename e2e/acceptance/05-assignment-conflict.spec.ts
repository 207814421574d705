import { addHours, createScheduledTrip, createTrip, createVehicle, expect, test } from '../support';
import { openSheet } from '../support/trip-detail';

test('5. Assignment conflict: a driver on a trip from 10:00 to 18:00 cannot take one from 12:00 to 14:00', async ({
  owner,
  driver,
  openPage,
}) => {
  const date = addHours(Date.now(), 48).slice(0, 10);
  const buildInterval = (start: string, end: string) => ({
    start_at: `${date}T${start}:00+05:30`,
    end_at: `${date}T${end}:00+05:30`,
  });
  await createScheduledTrip(owner, driver, buildInterval('10:00', '18:00'));
  await createVehicle(owner, { reg_no: 'RJ 14 PC 0907' });
  const trip = await createTrip(owner, buildInterval('12:00', '14:00'));
  const page = await openPage(owner, `/trips/${trip.id}`);

  const sheet = await openSheet(page, 'Assign driver and vehicle', 'Assign T-0002');
  await sheet.getByRole('radio', { name: 'Ramesh Gurjar' }).click();

  await expect(sheet.getByRole('alert')).toContainText(/Ramesh Gurjar is already on T-0001, .*10:00\sam – 6:00\spm/);
  await expect(sheet.getByRole('button', { name: 'Assign', exact: true })).toBeDisabled();
  expect(await owner.api.get('/trips/{id}', { path: { id: trip.id } })).toMatchObject({ driver_id: null });
});
