import type { Scene } from '../scene';
import { attachPhoto, closeSheet, fill, goOffline, holdToast, press, rejectQueuedEntry, scrollDown } from '../steps';

const queuePayment = [goOffline, press('Record payment'), press('Save payment')];

export const DRIVER_SCENES: Scene[] = [
  {
    name: 'my-trips',
    account: 'scheduledDriver',
    path: '/my-trips',
    hasQuery: true,
    states: {
      today: [],
      past: [press('Past')],
      start: [press('Today'), press('Start trip')],
      'start-invalid': [fill('Start odometer (km)', '100'), press('Start trip')],
    },
  },
  {
    name: 'my-trips-empty',
    account: 'emptyDriver',
    path: '/my-trips',
    states: {
      loaded: [],
      cash: [press(/Cash/)],
    },
  },
  {
    name: 'location',
    account: 'driver',
    path: '/my-trips',
    storage: { 'preview:location-access': 'undetermined' },
    states: {
      disclosure: [],
      banner: [press('Not now')],
    },
  },
  {
    name: 'trip',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: {
      timeline: [],
      checkpoint: [press('Add checkpoint')],
      note: [closeSheet, press('Add note')],
      payment: [closeSheet, press('Record payment')],
      upi: [press('UPI')],
    },
  },
  {
    name: 'end-trip',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: {
      loaded: [press('End trip')],
      invalid: [press('End trip')],
      signature: [press(/signature/)],
    },
  },
  {
    name: 'outbox',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: {
      'expense-invalid': [goOffline, press('Add expense'), press('Save expense')],
      'expense-photo': [fill('Amount (₹)', '2000'), attachPhoto('Receipt')],
      pending: [press('Save expense'), scrollDown],
      'photo-viewer': [press('View photo')],
      'sync-pending': [closeSheet, press(/Pending sync/)],
    },
  },
  {
    name: 'rejection',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: {
      timeline: [...queuePayment, rejectQueuedEntry('validation_failed'), scrollDown],
      sync: [press('Not synced (1)')],
      edit: [press('Edit')],
      discard: [closeSheet, press('Discard')],
    },
  },
  {
    name: 'payment',
    account: 'driver',
    path: '/trips/{liveTrip}',
    states: { done: [...queuePayment, holdToast('Payment recorded')] },
  },
  {
    name: 'camera',
    account: 'driver',
    path: '/trips/{liveTrip}',
    storage: { 'preview:camera-access': 'denied' },
    states: { denied: [press('Add expense'), press('Receipt'), holdToast(/camera is blocked/)] },
  },
  { name: 'sync-empty', account: 'driver', path: '/sync' },
  { name: 'cash', account: 'driver', path: '/my-cash', hasQuery: true },
];
