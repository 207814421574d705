import type { Entry, ErrorCode, Trip } from '@/api/types';
import { buildEntry, buildMember, buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError } from '@test/fake-api';
import { buildEndItem, buildPaymentItem, buildStartItem, buildVoidItem } from '@test/outbox-builders';

import type { OutboxItem } from './outbox-item';
import { overlayTrip } from './overlay-trip';

function applyItems(trip: Trip, items: OutboxItem[], cachedEntries?: Entry[]) {
  return overlayTrip(trip, { items, cachedEntries, author: buildMember() });
}

function rejectItem(item: OutboxItem, code: ErrorCode): OutboxItem {
  return { ...item, state: 'rejected', last_error: createApiError(409, code).problem };
}

it('completes a trip that was started and ended offline', () => {
  const trip = buildTrip();

  const overlaid = applyItems(trip, [buildStartItem(trip, 40_010), buildEndItem(trip, 40_310)]);

  expect(overlaid).toMatchObject({ status: 'completed', start_odo: 40_010, end_odo: 40_310, distance_km: 300 });
});

it('advances the odometer of the next trip in the same vehicle', () => {
  const first = buildStartedTrip();
  const next = buildTrip({ vehicle: first.vehicle });

  expect(applyItems(next, [buildEndItem(first, 40_310)]).vehicle?.odometer_km).toBe(40_310);
});

it('lets the server’s cancellation win over a pending start', () => {
  const trip = buildTrip({ status: 'cancelled' });

  expect(applyItems(trip, [buildStartItem(trip)]).status).toBe('cancelled');
});

it('keeps a trip in progress while its start awaits a corrected reading', () => {
  const trip = buildTrip();

  expect(applyItems(trip, [rejectItem(buildStartItem(trip), 'odometer_below_vehicle')]).status).toBe('in_progress');
});

it('takes a pending payment off the balance', () => {
  const trip = buildStartedTrip({ paid_amount: '1000.00', balance_due: '2150.00' });

  const overlaid = applyItems(trip, [buildPaymentItem(trip, '500.10')]);

  expect(overlaid).toMatchObject({ paid_amount: '1500.10', balance_due: '1649.90' });
});

it('counts a payment once when the server already has it', () => {
  const trip = buildStartedTrip({ paid_amount: '500.00', balance_due: '2650.00' });
  const item = buildPaymentItem(trip, '500.00');
  const stored = buildEntry({ client_id: item.client_id, type: 'payment', amount: '500.00' });

  expect(applyItems(trip, [item], [stored]).balance_due).toBe('2650.00');
});

it('restores the balance for a pending void', () => {
  const trip = buildStartedTrip({ paid_amount: '500.00', balance_due: '2650.00' });
  const stored = buildEntry({ type: 'payment', amount: '500.00' });

  expect(applyItems(trip, [buildVoidItem(trip, stored)], [stored]).balance_due).toBe('3150.00');
});

it('does not count a rejected payment', () => {
  const trip = buildStartedTrip();

  expect(applyItems(trip, [rejectItem(buildPaymentItem(trip), 'trip_closed')], []).balance_due).toBe('3150.00');
});
