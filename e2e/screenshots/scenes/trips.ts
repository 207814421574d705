import type { Scene } from '../scene';
import { closeSheet, goOffline, press, scrollDown, searchWithoutMatch, stallWrites } from '../steps';

const openMenu = press('Trip actions');

export const TRIP_SCENES: Scene[] = [
  {
    name: 'list',
    path: '/trips',
    hasQuery: true,
    states: {
      loaded: [],
      'status-filter': [press('Status')],
      'date-range': [closeSheet, press('Today onwards'), press('Choose dates')],
      'no-match': [closeSheet, searchWithoutMatch],
    },
  },
  { name: 'list-filtered', path: '/trips/search?scope=due' },
  { name: 'list-empty', account: 'emptyOwner', path: '/trips', states: { loaded: [], schedule: [press('Schedule')] } },
  {
    name: 'schedule',
    path: '/trips?view=schedule',
    hasQuery: true,
    states: {
      vehicles: [],
      drivers: [press(/Switch to drivers/)],
    },
  },
  {
    name: 'unassigned',
    path: '/trips/{unassignedTrip}',
    hasQuery: true,
    states: {
      loaded: [],
      menu: [openMenu],
      cancel: [press('Cancel trip')],
      assign: [closeSheet, press('Assign driver and vehicle')],
      'assign-vehicle': [press(/Gopal Saini/)],
    },
  },
  {
    name: 'in-progress',
    path: '/trips/{liveTrip}',
    states: {
      timeline: [],
      entry: [press(/^Toll/)],
      void: [press('Void entry')],
      money: [closeSheet, press('Money')],
      'money-end': [scrollDown],
      map: [press('Map')],
      expense: [press('Add expense')],
    },
  },
  {
    name: 'completed',
    path: '/trips/{completedTrip}',
    states: {
      timeline: [],
      correction: [openMenu, press('Correct odometer')],
      refund: [closeSheet, openMenu, press('Record refund')],
      invoice: [closeSheet, press('Money'), press(/^Issue invoice/)],
      close: [closeSheet, press('Close trip')],
      submitting: [stallWrites, press('Close trip')],
    },
  },
  { name: 'assignment', path: '/trips?view=schedule', states: { busy: [press(/^Assign T-/)] } },
  { name: 'no-route', path: '/trips/{unassignedTrip}?tab=map' },
  { name: 'not-found', path: '/trips/00000000-0000-4000-8000-000000000000' },
  { name: 'closed', path: '/trips/{closedTrip}' },
  {
    name: 'cancelled',
    path: '/trips/{cancelledTrip}',
    states: {
      timeline: [],
      money: [press('Money')],
      fee: [openMenu, press('Change cancellation fee')],
    },
  },
  { name: 'live-map', path: '/live-map', hasQuery: true, states: { loaded: [], offline: [goOffline] } },
  { name: 'live-map-empty', account: 'emptyOwner', path: '/live-map' },
];
