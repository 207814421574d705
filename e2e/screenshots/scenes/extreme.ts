import type { Scene } from '../scene';
import { press, scrollDown } from '../steps';

const OWNER_SCENES: Scene[] = [
  {
    name: 'dashboard',
    path: '/dashboard',
    states: {
      loaded: [],
      quotations: [press(/^Quotations/)],
      trips: [press(/^Trips/)],
      schedule: [press('Schedule')],
      'live-map': [press(/^Live Map/)],
      more: [press(/^More/)],
    },
  },
  { name: 'customer', path: '/customers/{extremeCustomer}' },
  { name: 'quotation', path: '/quotations/{extremeQuotation}' },
  { name: 'quotation-edit', path: '/quotations/form/{extremeQuotation}', states: { items: [scrollDown] } },
  { name: 'trip', path: '/trips/{extremeLiveTrip}', states: { timeline: [], money: [press('Money')] } },
  { name: 'write-off', path: '/trips/{extremeDueTrip}', states: { loaded: [press('Close trip')] } },
  { name: 'vehicle', path: '/vehicles/{extremeVehicle}' },
  { name: 'earnings', path: '/earnings', states: { loaded: [], end: [scrollDown] } },
  { name: 'dues', path: '/dues', states: { loaded: [], customer: [press(/^Rajasthan State/)] } },
  { name: 'driver-cash', path: '/cash', states: { loaded: [], ledger: [press(/Thiruvenkatam/)] } },
  { name: 'invoices', path: '/invoices', states: { loaded: [], invoice: [press(/Rajasthan State/)] } },
  { name: 'members', path: '/members' },
  { name: 'activity', path: '/activity' },
];

/** Long names and amounts in crores. */
export const EXTREME_SCENES: Scene[] = [
  ...OWNER_SCENES.map((scene): Scene => ({ ...scene, account: 'extremeOwner' })),
  {
    name: 'my-trips',
    account: 'extremeDriver',
    path: '/my-trips',
    states: {
      loaded: [],
      payment: [press('Open trip'), press('Record payment')],
    },
  },
];
