import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { installDashboard } from '@test/fake-api/dashboard';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';

const MINUTE_MS = 60_000;

async function renderDashboard(overrides: Parameters<typeof installDashboard>[1] = {}, api = createFakeApi()) {
  const dashboard = installDashboard(api, overrides);
  await renderApp('/dashboard', { api });
  await screen.findByText('Active trips');
  return { api, dashboard };
}

function buildHeadline(minutesUntilStart: number) {
  const start_at = new Date(Date.now() + minutesUntilStart * MINUTE_MS).toISOString();
  return { ...buildTrip({ number: 'T-0148', status: 'unassigned', start_at }), has_driver: false };
}

describe('Dashboard', () => {
  it('shows zeros and the first steps to a new organization', async () => {
    await renderDashboard();

    for (const name of ['0 Unassigned', '0 Scheduled', '0 In progress', '0 Completed']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(screen.getByText('₹0')).toBeOnTheScreen();
    expect(screen.getByText('0 open quotations')).toBeOnTheScreen();
    expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
  });

  it('drops the first steps once all are done', async () => {
    await renderDashboard({
      first_steps: { has_vehicle: true, has_driver: true, has_customer: true, has_booking: true },
    });

    expect(screen.queryByText('First steps')).toBeNull();
  });

  it('does not ask an Admin to add a driver', async () => {
    await renderDashboard({}, createFakeApi({ role: 'admin' }));

    expect(screen.getByText('Add a vehicle')).toBeOnTheScreen();
    expect(screen.queryByText('Add a driver')).toBeNull();
  });

  it('shows the net earnings of the month', async () => {
    await renderDashboard({ date: '2027-01-11', month: { net: '284350.00' } });

    expect(screen.getByText('Net earnings in January')).toBeOnTheScreen();
    expect(screen.getByText('₹2,84,350')).toBeOnTheScreen();
  });

  it('opens the trips behind a count', async () => {
    const { api } = await renderDashboard({ today: { scheduled: 4 } });

    fireEvent.press(screen.getByRole('button', { name: '4 Scheduled' }));

    await waitFor(() =>
      expect(api.getRequests('get', '/trips').at(-1)?.query).toMatchObject({ view: 'today', status: 'scheduled' }),
    );
  });

  it('names the only unassigned trip and opens it', async () => {
    const first = buildHeadline(120.9);
    const api = createFakeApi();
    installTripStore(api, [first]);
    await renderDashboard({ attention: { unassigned: { trip_count: 1, first } } }, api);
    expect(screen.getByText('Starts in 2 h · Jaipur Airport')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('T-0148 needs a driver'));

    expect(await screen.findByText(first.drop)).toBeOnTheScreen();
  });

  it('opens the list of several unassigned trips, up to tomorrow', async () => {
    const { api } = await renderDashboard({
      date: '2027-01-31',
      attention: { unassigned: { trip_count: 3, first: buildHeadline(-20) } },
    });
    expect(screen.getByText('Due to start 20 min ago · Jaipur Airport')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('3 trips need a driver or vehicle'));

    await waitFor(() =>
      expect(api.getRequests('get', '/trips').at(-1)?.query).toMatchObject({ status: 'unassigned', to: '2027-02-01' }),
    );
  });

  it('opens the rejected entries in Activity', async () => {
    const { api } = await renderDashboard({ attention: { rejected_count: 2 } });

    fireEvent.press(screen.getByText('2 driver entries were rejected'));

    await waitFor(() => expect(api.getRequests('get', '/activity')[0]?.query).toMatchObject({ action: 'reject' }));
  });

  it('lists expired and expiring documents in a sheet', async () => {
    const expiring_documents = [
      { kind: 'permit' as const, holder_id: 'vehicle', holder_name: 'RJ 14 TA 4821', expiry_date: '2020-01-10' },
      { kind: 'licence' as const, holder_id: 'driver', holder_name: 'Ramesh', expiry_date: '2020-01-11' },
    ];
    await renderDashboard({ date: '2020-01-11', attention: { expiring_documents } });

    fireEvent.press(screen.getByText('2 documents to renew'));

    expect(await screen.findByRole('button', { name: /Permit of RJ 14 TA 4821/ })).toHaveTextContent(
      /Expired on 10 Jan/,
    );
    expect(screen.getByRole('button', { name: /Licence of Ramesh/ })).toHaveTextContent(/Expires on 11 Jan/);
  });

  it('shows a trip that starts, without a refresh', async () => {
    const api = createFakeApi();
    const { trips } = installTripStore(api);
    const { dashboard } = await renderDashboard({}, api);
    const trip = buildStartedTrip();

    trips.push(trip);
    dashboard.today.in_progress = 1;
    await api.emitter.emit('trip:status', trip);

    expect(await screen.findByText('Taj East Gate, Agra')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 In progress' })).toBeOnTheScreen();
  });

  it('offers Retry instead of zeros when loading fails', async () => {
    const api = createFakeApi();
    api.on('get', '/dashboard', () => Promise.reject(createApiError(422, 'validation_failed')));
    await renderApp('/dashboard', { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('₹0')).toBeNull();

    installDashboard(api);
    fireEvent.press(retryButton);

    expect(await screen.findByText('₹0')).toBeOnTheScreen();
  });
});
