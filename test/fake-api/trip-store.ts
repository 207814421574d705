import type { Entry, RequestBody, Schemas, Trip } from '@/api/types';
import { applyTotals, calculateEntryTotals } from '@/outbox/entry-totals';

import { createApiError, createPage, type FakeApi } from '.';
import { buildEntry } from '../builders';

export type TripStore = ReturnType<typeof installTripStore>;

/**
 * Serves trips, entries, status changes, pings and photos from memory. It honours `client_id` and refuses what the
 * server refuses of a driver. The trips are changed in place, so a test can read or alter them at any time.
 */
export function installTripStore(api: FakeApi, trips: Trip[] = [], entries: Entry[] = []) {
  const pings: Schemas['TripLocation'][] = [];
  const isVisible = (trip: Trip) => api.member.role !== 'driver' || trip.driver_id === api.member.id;
  const listEntries = (tripId: string) => entries.filter((entry) => entry.trip_id === tripId);
  const findEntry = (clientId: unknown) => entries.find((entry) => entry.client_id === clientId);

  function getTrip(id: string) {
    const trip = trips.find((candidate) => candidate.id === id);
    if (!trip) throw createApiError(404, 'not_found');
    if (!isVisible(trip)) throw createApiError(403, 'forbidden');
    return trip;
  }

  function getOpenTrip(id: string) {
    if (trips.some((trip) => trip.id === id && !isVisible(trip))) throw createApiError(403, 'trip_reassigned');
    const trip = getTrip(id);
    if (trip.status === 'closed') throw createApiError(409, 'trip_closed');
    if (trip.status === 'cancelled' && api.member.role === 'driver') throw createApiError(409, 'trip_cancelled');
    return trip;
  }

  function addEntry(trip: Trip, fields: Partial<Entry>) {
    const entry = buildEntry({ trip_id: trip.id, author_id: api.member.id, author_name: api.member.name, ...fields });
    entries.push(entry);
    Object.assign(trip, applyTotals(trip, calculateEntryTotals([entry], trip)));
    return entry;
  }

  api.on('get', '/trips', ({ query }) =>
    createPage(trips.filter((trip) => isVisible(trip) && matchesQuery(trip, query))),
  );
  api.on('get', '/trips/{id}', ({ path }) => getTrip(path.id));
  api.on('get', '/trips/{id}/entries', ({ path }) => createPage(listEntries(getTrip(path.id).id)));

  api.on(
    'post',
    '/trips/{id}/entries',
    ({ path, body }) => findEntry(body.client_id) ?? addEntry(getOpenTrip(path.id), body),
  );

  api.on('post', '/trips/{id}/entries/{client_id}/void', ({ path, body }) => {
    const trip = getOpenTrip(path.id);
    const entry = findEntry(path.client_id);
    if (!entry) throw createApiError(404, 'not_found');
    Object.assign(entry, { voided: true, void_reason: body.reason, voided_at: new Date().toISOString() });
    Object.assign(trip, applyTotals(trip, calculateEntryTotals(listEntries(trip.id))));
    return entry;
  });

  api.on('post', '/trips/{id}/status', ({ path, body }) => {
    if (findEntry(body.client_id)) return getTrip(path.id);
    const trip = getOpenTrip(path.id);
    const { client_id, status, odometer = null, text = null, created_at = new Date().toISOString() } = body;
    Object.assign(trip, getStatusChanges(trip, trips, { ...body, created_at }));
    addEntry(trip, { type: 'status', client_id, status, odometer, text, created_at });
    return trip;
  });

  api.on('get', '/trips/{id}/pings', ({ path }) => ({ pings: pings.filter((ping) => ping.trip_id === path.id) }));
  api.on('post', '/trips/{id}/pings', ({ path, body }) => {
    const trip = getTrip(path.id);
    pings.push(...body.pings.map((ping) => ({ ...ping, trip_id: trip.id })));
    return { stored_count: body.pings.length, trip_status: trip.status };
  });

  api.on('post', '/media', ({ body }) => {
    const entry = findEntry(body.get('client_id'));
    if (!entry) throw createApiError(404, 'not_found');
    entry.photo_key = `${entry.client_id}.jpg`;
    return { photo_key: entry.photo_key };
  });

  return { trips, entries, pings, getTrip };
}

function matchesQuery(trip: Trip, { status, view, ...query }: Record<string, string | undefined>) {
  const isUpcoming = Date.parse(trip.start_at) > Date.now() + 24 * 3_600_000;
  const isPast = Date.parse(trip.end_at) < Date.now() && trip.status !== 'in_progress';
  const viewMatches: Record<string, boolean> = {
    current: !isPast,
    today: !isUpcoming && !isPast,
    upcoming: isUpcoming,
    past: isPast,
  };
  return (
    (!status || status.split(',').includes(trip.status)) &&
    (!view || viewMatches[view]) &&
    (['driver_id', 'vehicle_id', 'customer_id'] as const).every(
      (field) => !query[field] || query[field] === trip[field],
    )
  );
}

function getStatusChanges(trip: Trip, trips: Trip[], body: RequestBody<'post', '/trips/{id}/status'>): Partial<Trip> {
  const { status, odometer = 0, created_at, signature } = body;
  switch (status) {
    case 'in_progress': {
      const minimum = trip.vehicle?.odometer_km ?? 0;
      if (odometer < minimum) {
        throw createApiError(409, 'odometer_below_vehicle', { params: { limit_km: minimum } });
      }
      const other = trips.find(({ status, driver_id }) => status === 'in_progress' && driver_id === trip.driver_id);
      if (other)
        throw createApiError(409, 'other_trip_in_progress', {
          params: { resource: 'driver', trip_number: other.number },
        });
      return { status, start_odo: odometer, started_at: created_at };
    }
    case 'completed':
      for (const { vehicle } of trips) {
        if (vehicle?.id === trip.vehicle_id) vehicle.odometer_km = odometer;
      }
      return {
        status,
        end_odo: odometer,
        distance_km: odometer - (trip.start_odo ?? 0),
        ended_at: created_at,
        signature,
      };
    case 'closed':
      return { status, closed_at: created_at };
    default:
      return { status, cancelled_at: created_at };
  }
}
