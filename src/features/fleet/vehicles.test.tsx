import { screen } from '@testing-library/react-native';

import { addDays, getLocalDate } from '@/lib/time-zone';
import { buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { buildVehicle, installVehicles } from '@test/fake-api/vehicles';
import { renderApp } from '@test/render-app';
import { fillField, pickDate, pressButton } from '@test/user-actions';

const getDateIn = (dayCount) => addDays(getLocalDate(Date.now(), 'Asia/Kolkata'), dayCount);

function renderFleet(path, vehicles = [], trips = []) {
  const api = createFakeApi({ role: 'admin' });
  installVehicles(api, vehicles);
  installTripStore(api, trips);
  return renderApp(path, { api });
}

async function fillRequiredFields() {
  await fillField('Registration no.', 'RJ 14 TA 4821');
  await pressButton('SUV', 'radio');
  await fillField('Passenger seats', '7');
  await fillField('Current odometer', '1,40,000');
}

describe('the vehicle list', () => {
  it('marks an expired document', async () => {
    await renderFleet('/fleet', [buildVehicle({ permit_expiry: getDateIn(-1) })]);

    expect(await screen.findByText('Permit expired')).toBeOnTheScreen();
  });

  it('says when a search matches nothing', async () => {
    await renderFleet('/fleet', [buildVehicle()]);

    await fillField('Search registration no. or type', 'MH');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  it('shows a failure as an error, not as an empty fleet', async () => {
    const api = createFakeApi();
    api.on('get', '/vehicles', () => {
      throw createApiError(503, 'unavailable');
    });

    await renderApp('/fleet', { api });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No vehicles yet – add one')).toBeNull();
  });
});

describe('the vehicle form', () => {
  it('adds a vehicle to the list', async () => {
    await renderFleet('/fleet');

    await pressButton('Add vehicle');
    await fillRequiredFields();
    await pressButton('Save vehicle');

    expect(await screen.findByText('SUV · 7 seats · 1,40,000 km')).toBeOnTheScreen();
  });

  it('names each missing field', async () => {
    await renderFleet('/vehicles/form');

    await pressButton('Save vehicle');

    expect(await screen.findAllByText(/^(Registration no\.|Type|Seats|Odometer) required$/)).toHaveLength(4);
  });

  it('reports a duplicate registration number', async () => {
    await renderFleet('/vehicles/form', [buildVehicle()]);

    await fillRequiredFields();
    await pressButton('Save vehicle');

    expect(await screen.findByRole('button', { name: 'Save vehicle' })).toBeOnTheScreen();
    expect(screen.getByText(/already in your fleet/)).toBeOnTheScreen();
  });

  it('keeps an odometer reading that a trip saved while the form was open', async () => {
    const vehicle = buildVehicle();
    await renderFleet(`/vehicles/form/${vehicle.id}`, [vehicle]);
    await pickDate('Insurance', '2030-03-31');
    vehicle.odometer_km = 40_310;

    await pressButton('Save vehicle');

    expect(vehicle).toMatchObject({ insurance_expiry: '2030-03-31', odometer_km: 40_310 });
  });

  it('shows the open trips before it saves the vehicle as inactive', async () => {
    const vehicle = buildVehicle();
    await renderFleet(`/vehicles/form/${vehicle.id}`, [vehicle], [buildTrip({ vehicle_id: vehicle.id })]);

    await pressButton('Active', 'switch');
    await pressButton('Save vehicle');

    expect(await screen.findByText('1 trip will need a new assignment')).toBeOnTheScreen();
    expect(vehicle.active).toBe(true);
  });
});

describe('the vehicle detail', () => {
  it('counts the days left on an expiring document', async () => {
    const vehicle = buildVehicle({ insurance_expiry: getDateIn(12) });

    await renderFleet(`/vehicles/${vehicle.id}`, [vehicle]);

    expect(await screen.findByText('12 days left')).toBeOnTheScreen();
  });

  it('lists only this vehicle’s trips', async () => {
    const vehicle = buildVehicle();
    const trips = [buildTrip({ vehicle_id: vehicle.id, drop: 'Amer Fort' }), buildTrip({ drop: 'Pushkar' })];

    await renderFleet(`/vehicles/${vehicle.id}`, [vehicle], trips);

    expect(await screen.findByText('Amer Fort')).toBeOnTheScreen();
    expect(screen.queryByText('Pushkar')).toBeNull();
  });

  it('deactivates after confirmation', async () => {
    const vehicle = buildVehicle();
    await renderFleet(`/vehicles/${vehicle.id}`, [vehicle]);

    await pressButton('Deactivate vehicle');
    await pressButton('Deactivate');

    expect(await screen.findByText('This vehicle is inactive')).toBeOnTheScreen();
  });

  it('reactivates', async () => {
    const vehicle = buildVehicle({ active: false });
    await renderFleet(`/vehicles/${vehicle.id}`, [vehicle]);

    await pressButton('Reactivate vehicle');

    expect(vehicle.active).toBe(true);
  });
});
