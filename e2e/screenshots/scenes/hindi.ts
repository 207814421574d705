import { hi } from '@/locales/hi';

import type { Scene } from '../scene';
import { press } from '../steps';

const storage = { preferences: JSON.stringify({ state: { theme: 'system', language: 'hi' }, version: 0 }) };

const SCENES: Scene[] = [
  { name: 'dashboard', path: '/dashboard' },
  { name: 'schedule', path: '/trips?view=schedule' },
  { name: 'quotation', path: '/quotations/{sentQuotation}' },
  { name: 'trip-edit', path: '/trips/form/{unassignedTrip}' },
  {
    name: 'earnings',
    path: '/earnings',
    states: {
      month: [],
      year: [press(hi.earnings.units.year), press(hi.earnings.previousPeriod)],
      custom: [press(hi.earnings.units.custom)],
    },
  },
  { name: 'my-trips', account: 'scheduledDriver', path: '/my-trips' },
  {
    name: 'trip',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: { timeline: [], expense: [press(hi.entries.actions.expense.title)] },
  },
];

/** The screens whose dates and labels have the least room, in Hindi. */
export const HINDI_SCENES = SCENES.map((scene): Scene => ({ ...scene, storage }));
