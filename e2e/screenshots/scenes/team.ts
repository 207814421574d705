import type { Scene } from '../scene';
import { closeSheet, press, searchWithoutMatch } from '../steps';

export const TEAM_SCENES: Scene[] = [
  {
    name: 'fleet',
    path: '/fleet',
    hasQuery: true,
    states: {
      vehicles: [],
      drivers: [press('Drivers')],
      'no-match': [searchWithoutMatch],
    },
  },
  { name: 'fleet-empty', account: 'emptyOwner', path: '/fleet', states: { vehicles: [], drivers: [press('Drivers')] } },
  {
    name: 'vehicle',
    path: '/vehicles/{vehicle}',
    hasQuery: true,
    states: {
      loaded: [],
      deactivate: [press('Deactivate vehicle')],
    },
  },
  { name: 'vehicle-form', path: '/vehicles/form', states: { loaded: [], invalid: [press('Save vehicle')] } },
  { name: 'driver', path: '/drivers/{driver}', hasQuery: true, states: { loaded: [], licence: [press(/^Edit/)] } },
  { name: 'members', path: '/members', hasQuery: true, states: { loaded: [], 'no-match': [searchWithoutMatch] } },
  { name: 'members-empty', account: 'emptyOwner', path: '/members' },
  {
    name: 'member',
    path: '/members/{admin}',
    hasQuery: true,
    states: {
      loaded: [],
      edit: [press('Edit details')],
      role: [closeSheet, press(/^Role/)],
      deactivate: [closeSheet, press('Deactivate member')],
    },
  },
  { name: 'member-invited', account: 'extremeOwner', path: '/members/{invitedMember}' },
  { name: 'member-form', path: '/members/form', states: { loaded: [], invalid: [press('Send invitation')] } },
];
