import { randomUUID } from 'node:crypto';

import type { Entry, Member, Organization, Trip } from '@/api/types';
import type { LocationFix } from '@/device/types';

const ORGANIZATION_ID = randomUUID();
const CREATED_AT = '2026-01-05T04:30:00.000Z';
const HOUR_MS = 3_600_000;
const MEMBER_NAMES = { owner: 'Meera Shah', admin: 'Anil Gupta', driver: 'Ramesh Yadav' };

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: ORGANIZATION_ID,
    name: 'Desert Trail Tours',
    currency: 'INR',
    timezone: 'Asia/Kolkata',
    address: '',
    phone: '',
    gstin: '',
    state_code: '',
    sac_code: '996601',
    upi_address: '',
    default_tax_pct: '0',
    terms: '',
    currency_locked: false,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const role = overrides.role ?? 'driver';
  return {
    id: randomUUID(),
    org_id: ORGANIZATION_ID,
    user_id: randomUUID(),
    email: `${role}@example.com`,
    name: MEMBER_NAMES[role],
    phone: '+91 98290 11111',
    role,
    status: 'active',
    can_drive: role === 'driver',
    location_sharing: true,
    licence_no: null,
    licence_expiry: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}

/** A scheduled trip of 3150.00 that is due now, in a vehicle at 40,000 km. Pass `driver` to assign a given member. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const customer = overrides.customer ?? { id: randomUUID(), name: 'Lotus Holidays', phone: '+91 98765 43210' };
  const isAssigned = overrides.status !== 'unassigned';
  const driver = isAssigned
    ? { id: overrides.driver_id ?? randomUUID(), name: MEMBER_NAMES.driver, phone: '+91 98290 11111' }
    : undefined;
  const vehicle = isAssigned
    ? { id: overrides.vehicle_id ?? randomUUID(), reg_no: 'RJ 14 TA 4821', type: 'SUV', seats: 7, odometer_km: 40_000 }
    : undefined;
  return {
    id: randomUUID(),
    number: 'T-0001',
    status: 'scheduled',
    customer,
    customer_id: customer.id,
    pickup: 'Jaipur Airport',
    drop: 'Taj East Gate, Agra',
    start_at: new Date().toISOString(),
    end_at: new Date(Date.now() + 8 * HOUR_MS).toISOString(),
    vehicle_type: 'SUV',
    pax: 5,
    driver,
    driver_id: (overrides.driver ?? driver)?.id ?? null,
    vehicle,
    vehicle_id: (overrides.vehicle ?? vehicle)?.id ?? null,
    agreed_amount: '3150.00',
    cancellation_fee: '0.00',
    paid_amount: '0.00',
    expense_amount: '0.00',
    written_off_amount: '0.00',
    balance_due: '3150.00',
    start_odo: null,
    end_odo: null,
    distance_km: null,
    started_at: null,
    ended_at: null,
    closed_at: null,
    cancelled_at: null,
    location_shared: true,
    last_lat: null,
    last_lng: null,
    last_loc_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

/** A trip that started an hour ago at 40,010 km. */
export function buildStartedTrip(overrides: Partial<Trip> = {}): Trip {
  const startedAt = new Date(Date.now() - HOUR_MS).toISOString();
  return buildTrip({
    status: 'in_progress',
    start_odo: 40_010,
    start_at: startedAt,
    started_at: startedAt,
    ...overrides,
  });
}

/** A note without text. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    trip_id: randomUUID(),
    client_id: randomUUID(),
    author_id: randomUUID(),
    author_name: MEMBER_NAMES.driver,
    type: 'note',
    status: null,
    amount: null,
    previous_amount: null,
    category: null,
    method: null,
    cash_member_id: null,
    odometer: null,
    previous_odometer: null,
    reading: null,
    place: null,
    text: null,
    photo_key: null,
    lat: null,
    lng: null,
    created_at: now,
    received_at: now,
    voided: false,
    void_reason: null,
    voided_at: null,
    ...overrides,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { lat: 26.9124, lng: 75.7873, speedKmh: 40, timestampMs: Date.now(), ...overrides };
}
