import { screen } from '@testing-library/react-native';

import { addLine, fillRoute } from '@test/booking-form';
import { buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { installBookingDefaults } from '@test/fake-api/bookings';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { fillField, pickDate, pressButton } from '@test/user-actions';

const CUSTOMER = buildCustomer();
const INTERVAL = { start_at: '2099-01-20T04:30:00.000Z', end_at: '2099-01-20T08:30:00.000Z' };

function renderForm(pathSuffix: string, trip = buildTrip()) {
  const api = createFakeApi();
  installCustomers(api, [CUSTOMER]);
  installBookingDefaults(api);
  installTripStore(api, [trip]);
  api.on('post', '/trips', () => trip);
  api.on('patch', '/trips/{id}', ({ body }) => Object.assign(trip, body));
  return renderApp(`/trips/form${pathSuffix}`, { api });
}

function renderEditForm(trip) {
  return renderForm(`/${trip.id}`, trip);
}

async function fillBooking() {
  await pressButton(/Choose a customer/);
  await pressButton(/Lotus Holidays/);
  await fillRoute();
  await addLine('Airport transfer', '1', '1200');
}

it('books a trip and opens it', async () => {
  await renderForm('');
  await fillBooking();

  await pressButton('Book trip');

  expect(await screen.findByRole('heading', { name: 'T-0001' })).toBeOnTheScreen();
});

it('repeats the client_id after a lost response, so the trip is booked once', async () => {
  const { api } = await renderForm('');
  await fillBooking();
  api.loseNextResponse('post', '/trips');
  await pressButton('Book trip');
  await screen.findByText(/server|connection/i);

  await pressButton('Book trip');

  await screen.findByText('Booked as T-0001');
  const [first, second] = api.getRequests('post', '/trips');
  expect(second.body.client_id).toBe(first.body.client_id);
});

it('starts on the day that the schedule shows', async () => {
  await renderForm('?date=2099-01-20');

  expect(await screen.findByLabelText(/^Start date: .*20 Jan 2099/)).toBeOnTheScreen();
});

it('keeps the duration when a trip is rescheduled', async () => {
  const trip = buildTrip(INTERVAL);
  await renderEditForm(trip);

  await pickDate('Start date', '2099-01-25');
  await pressButton('Save changes');

  await screen.findByText('Trip updated');
  expect(trip).toMatchObject({ start_at: '2099-01-25T04:30:00.000Z', end_at: '2099-01-25T08:30:00.000Z' });
});

it('names the trip that a new time conflicts with', async () => {
  const { api } = await renderEditForm(buildTrip(INTERVAL));
  const params = { ...INTERVAL, resource: 'driver', name: 'Ramesh Yadav', trip_number: 'T-0009' };
  api.on('patch', '/trips/{id}', () => Promise.reject(createApiError(409, 'assignment_conflict', { params })));

  await pickDate('End time', '20:00');
  await pressButton('Save changes');

  expect(await screen.findByText(/Ramesh Yadav is already booked for T-0009/)).toBeOnTheScreen();
});

it('offers only the places and the end after the start', async () => {
  await renderEditForm(buildStartedTrip());

  expect(await screen.findByLabelText(/^End date/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Start date|^Passengers/)).toBeNull();
});

it('sends only the fields that changed', async () => {
  const { api } = await renderEditForm(buildTrip());

  await fillField('Drop', 'Bharatpur');
  await pressButton('Save changes');

  await screen.findByText('Trip updated');
  expect(api.getRequests('patch', '/trips/{id}')[0].body).toEqual({ drop: 'Bharatpur' });
});

it('moves a trip to another customer', async () => {
  const trip = buildTrip({ customer: buildCustomer({ name: 'Hotel Amber View' }) });
  const { api } = await renderEditForm(trip);

  await pressButton(/Hotel Amber View/);
  await pressButton(/Lotus Holidays/);
  await pressButton('Save changes');

  await screen.findByText('Trip updated');
  expect(api.getRequests('patch', '/trips/{id}')[0].body).toEqual({ customer_id: CUSTOMER.id });
});

it.each(['closed', 'cancelled'])('does not edit a %s trip', async (status) => {
  await renderEditForm(buildTrip({ status }));

  expect(await screen.findByText(`This trip is ${status}`)).toBeOnTheScreen();
});
