import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createPage, type FakeApi } from '.';
import { getRecord } from './customers';

type SavedRate = Schemas['SavedRate'];

export function buildSavedRate(overrides: Partial<SavedRate> = {}): SavedRate {
  return { id: randomUUID(), description: 'Airport transfer', rate: '1200.00', vehicle_type: null, ...overrides };
}

export function installSavedRates(api: FakeApi, savedRates: SavedRate[] = []) {
  api.on('get', '/saved-rates', () => createPage(savedRates));
  api.on('put', '/saved-rates/{id}', ({ path, body }) => Object.assign(getRecord(savedRates, path.id), body));
  api.on('delete', '/saved-rates/{id}', ({ path }) => {
    savedRates.splice(savedRates.indexOf(getRecord(savedRates, path.id)), 1);
  });
  api.on('post', '/saved-rates', ({ body }) => {
    const savedRate = buildSavedRate(body);
    savedRates.push(savedRate);
    return savedRate;
  });
}

export function installBookingDefaults(api: FakeApi, overrides: Partial<Schemas['BookingDefaults']> = {}) {
  api.on('get', '/booking-defaults', () => ({ tax_pct: '0', recent_places: [], vehicle_types: [], ...overrides }));
}
