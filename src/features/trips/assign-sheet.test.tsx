import { screen } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createApiError } from '@test/fake-api';
import { buildDriverOption, buildVehicleOption, installAssignment } from '@test/fake-api/trips';
import { chooseTripAction, renderTrip } from '@test/render-trip';
import { pressButton } from '@test/user-actions';

const CONFLICT = {
  trip_id: 'other-trip',
  trip_number: 'T-0007',
  start_at: '2026-03-02T04:30:00Z',
  end_at: '2026-03-02T12:30:00Z',
};

async function openAssignSheet(availability = {}, tripOverrides = {}) {
  const { api, store } = await renderTrip(buildTrip({ status: 'unassigned', ...tripOverrides }));
  installAssignment(api, store, availability);
  await pressButton('Assign driver and vehicle');
  return { api, store };
}

it('assigns the chosen driver with a free vehicle of the booked type', async () => {
  const vehicles = [
    buildVehicleOption({ id: 'sedan', type: 'Sedan' }),
    buildVehicleOption({ id: 'busy', conflict: CONFLICT }),
    buildVehicleOption({ id: 'free' }),
  ];
  const { store } = await openAssignSheet({ vehicles });

  await pressButton(/Ramesh Yadav/, 'radio');
  await pressButton('Assign');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(store.trips[0]).toMatchObject({ driver_id: 'driver-1', vehicle_id: 'free' });
});

it('suggests the smallest vehicle when any type will do', async () => {
  const vehicles = [
    buildVehicleOption({ id: 'coach', reg_no: 'RJ 14 PD 1188', type: 'Coach', seats: 27 }),
    buildVehicleOption({ id: 'sedan', reg_no: 'RJ 45 TB 3310', type: 'Sedan', seats: 4 }),
  ];

  await openAssignSheet({ vehicles }, { vehicle_type: '' });

  expect(await screen.findByRole('tab', { name: /RJ 45 TB 3310/ })).toBeOnTheScreen();
});

it('does not assign the suggested vehicle before anything is chosen', async () => {
  await openAssignSheet();

  await screen.findByText('RJ 14 TA 4821');

  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

it('blocks a busy driver, naming the other trip and its times', async () => {
  await openAssignSheet({ drivers: [buildDriverOption({ conflict: CONFLICT })] });

  await pressButton(/Ramesh Yadav/, 'radio');

  expect(screen.getByText(/Ramesh Yadav is already on T-0007, 2 Mar.*10:00 am – 6:00 pm/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

it('warns of an expiring licence without blocking', async () => {
  const warnings = [{ code: 'licence_expires', expiry_date: '2026-03-01' } as const];
  await openAssignSheet({ drivers: [buildDriverOption({ warnings })] });

  await pressButton(/Ramesh Yadav/, 'radio');

  expect(screen.getByText('Licence valid only until 1 Mar 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeEnabled();
});

it('shows a conflict that arose after the sheet opened', async () => {
  const { api, store } = await openAssignSheet();
  await pressButton(/Ramesh Yadav/, 'radio');
  installAssignment(api, store, { drivers: [buildDriverOption({ conflict: CONFLICT })] });
  api.on('put', '/trips/{id}/assignment', () => {
    throw createApiError(409, 'assignment_conflict', {
      params: { ...CONFLICT, resource: 'driver', name: 'Ramesh Yadav' },
    });
  });

  await pressButton('Assign');

  expect(await screen.findByText('Schedule conflict')).toBeOnTheScreen();
});

it('returns the trip to unassigned when its driver is removed', async () => {
  const { api, store } = await renderTrip(buildTrip({ driver_id: 'driver-1', vehicle_id: 'vehicle-1' }));
  installAssignment(api, store);

  await chooseTripAction('Change driver or vehicle');
  await pressButton('No driver for now', 'radio');
  await pressButton('Save');

  expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
});

it('leads to the member form when there is no driver', async () => {
  await openAssignSheet({ drivers: [] });

  await pressButton('Add driver');

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeOnTheScreen();
});

it('leads to the vehicle form when there is no vehicle', async () => {
  await openAssignSheet({ vehicles: [] });
  await pressButton(/Ramesh Yadav/, 'radio');

  await pressButton('Add vehicle');

  expect(await screen.findByRole('button', { name: 'Save vehicle' })).toBeOnTheScreen();
});
