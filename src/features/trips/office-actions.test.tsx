import { screen, waitFor } from '@testing-library/react-native';

import { buildStartedTrip, buildTrip } from '@test/builders';
import { buildCompletedTrip } from '@test/fake-api/trips';
import { setOnline } from '@test/network';
import { chooseTripAction, renderDriverTrip, renderTrip } from '@test/render-trip';
import { fillField, pressButton } from '@test/user-actions';

const PAID = { paid_amount: '3150.00', balance_due: '0.00' };

async function waitForRequestBody(api, method, path) {
  await waitFor(() => expect(api.getRequests(method, path)).toHaveLength(1));
  return api.getRequests(method, path)[0].body;
}

it('offers a driver none of the office’s actions', async () => {
  await renderDriverTrip(buildCompletedTrip());

  expect(screen.queryByRole('button', { name: /Trip actions|Close trip|Record payment/ })).toBeNull();
});

describe('Cancel trip', () => {
  it('requires a reason', async () => {
    await renderTrip(buildTrip());

    await chooseTripAction('Cancel trip');
    await screen.findByText('Cancel T-0001?');
    await pressButton('Cancel trip');

    expect(await screen.findByText('Reason required')).toBeOnTheScreen();
  });

  it('shows what a fee leaves to refund, and sends the fee', async () => {
    const { api } = await renderTrip(buildTrip({ paid_amount: '1000.00' }));

    await chooseTripAction('Cancel trip');
    await pressButton('No-show', 'radio');
    await fillField('Cancellation fee (optional)', '300');
    expect(screen.getByText('₹700.00')).toBeOnTheScreen();
    await pressButton('Cancel trip');

    const body = await waitForRequestBody(api, 'post', '/trips/{id}/status');
    expect(body).toMatchObject({ status: 'cancelled', text: 'No-show', cancellation_fee: '300' });
  });

  it('asks for a credit note on an invoiced trip', async () => {
    await renderTrip(buildCompletedTrip({ invoice_id: 'invoice-1' }));

    await chooseTripAction('Cancel trip');

    expect(await screen.findByText(/issue a credit note first/)).toBeOnTheScreen();
  });

  it('is not offered during the trip', async () => {
    await renderTrip(buildStartedTrip());

    await pressButton('Trip actions');

    await screen.findByText('Edit trip');
    expect(screen.queryByText('Cancel trip')).toBeNull();
  });
});

it('changes the fee of a cancelled trip', async () => {
  const trip = buildTrip({ status: 'cancelled' });
  const { api } = await renderTrip(trip);
  api.on('patch', '/trips/{id}', () => trip);

  await chooseTripAction('Change cancellation fee');
  await fillField('Amount (₹)', '450');
  await pressButton('Save');

  expect(await waitForRequestBody(api, 'patch', '/trips/{id}')).toEqual({ cancellation_fee: '450' });
});

describe('Close trip', () => {
  async function openCloseSheet() {
    await pressButton('Close trip');
    await screen.findByText('Close T-0001?');
  }

  it('makes a paid trip read-only', async () => {
    await renderTrip(buildCompletedTrip(PAID));

    await openCloseSheet();
    await pressButton('Close trip');

    expect(await screen.findByText('This trip is closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  it('frees the driver and vehicle of a trip that ended early', async () => {
    const { api } = await renderTrip(buildCompletedTrip(PAID));

    await openCloseSheet();
    await pressButton('Close trip');

    const body = await waitForRequestBody(api, 'post', '/trips/{id}/status');
    expect(body).toMatchObject({ shorten_end_at: true, confirm_write_off: false });
  });

  it('names the amount that it writes off', async () => {
    const { api } = await renderTrip(buildCompletedTrip());

    await openCloseSheet();
    await pressButton('Write off ₹3,150 and close');

    expect(await waitForRequestBody(api, 'post', '/trips/{id}/status')).toMatchObject({ confirm_write_off: true });
  });

  it('says that it needs a connection', async () => {
    await renderTrip(buildCompletedTrip(PAID));
    setOnline(false);

    await openCloseSheet();
    await pressButton('Close trip');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('waits for a payment that is not yet sent', async () => {
    await renderTrip(buildCompletedTrip());
    setOnline(false);
    await pressButton('Record payment');
    await pressButton('Save payment');
    await screen.findByText('Pending sync (1)');

    await openCloseSheet();

    expect(screen.getAllByRole('button', { name: 'Close trip' }).at(-1)).toBeDisabled();
  });
});

it('corrects the end reading with a reason, showing the new distance', async () => {
  const trip = buildCompletedTrip({ end_odo: 41_310, distance_km: 1300 });
  const { api } = await renderTrip(trip);
  api.on('post', '/trips/{id}/odometer-corrections', () => trip);

  await chooseTripAction('Correct odometer');
  await fillField('End reading (km)', '40310');
  await pressButton('Typing mistake', 'radio');
  expect(screen.getByText('300 km')).toBeOnTheScreen();
  await pressButton('Save correction');

  const body = await waitForRequestBody(api, 'post', '/trips/{id}/odometer-corrections');
  expect(body).toEqual({ client_id: expect.any(String), end_odo: 40_310, reason: 'Typing mistake' });
});
