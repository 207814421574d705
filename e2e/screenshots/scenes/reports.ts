import type { Scene } from '../scene';
import { closeSheet, goOffline, press, scrollDown, searchWithoutMatch } from '../steps';

export const REPORT_SCENES: Scene[] = [
  {
    name: 'dashboard',
    path: '/dashboard',
    hasQuery: true,
    states: {
      loaded: [],
      documents: [press(/documents to renew/)],
      offline: [closeSheet, goOffline, scrollDown],
      'offline-uncached': [press(/Quotations/)],
    },
  },
  { name: 'dashboard-empty', account: 'emptyOwner', path: '/dashboard' },
  {
    name: 'earnings',
    path: '/earnings',
    hasQuery: true,
    states: {
      loaded: [],
      export: [press('Export as CSV')],
      custom: [closeSheet, press('Custom')],
      end: [closeSheet, scrollDown],
    },
  },
  { name: 'earnings-empty', account: 'emptyOwner', path: '/earnings' },
  { name: 'dues', path: '/dues', hasQuery: true },
  { name: 'dues-empty', account: 'emptyOwner', path: '/dues' },
  {
    name: 'customer-dues',
    path: '/dues/{dueCustomer}',
    hasQuery: true,
    states: {
      loaded: [],
      payment: [press(/^Record payment/)],
    },
  },
  { name: 'driver-cash', path: '/cash', hasQuery: true },
  { name: 'driver-cash-empty', account: 'emptyOwner', path: '/cash' },
  {
    name: 'ledger',
    path: '/cash/{driver}',
    hasQuery: true,
    states: {
      loaded: [],
      receive: [press('Receive cash')],
      advance: [closeSheet, press('Give advance')],
      adjust: [closeSheet, press('Adjust balance')],
      void: [closeSheet, press(/^Advance from office/)],
    },
  },
  { name: 'invoices', path: '/invoices', hasQuery: true, states: { loaded: [], 'no-match': [searchWithoutMatch] } },
  { name: 'invoices-empty', account: 'emptyOwner', path: '/invoices' },
  {
    name: 'invoice',
    path: '/invoices/{invoice}',
    hasQuery: true,
    states: {
      loaded: [],
      'credit-note': [press(/^Issue credit note/)],
    },
  },
  { name: 'invoice-credited', path: '/invoices/{creditedInvoice}' },
  {
    name: 'activity',
    path: '/activity',
    hasQuery: true,
    states: {
      loaded: [],
      'trip-picker': [press('Trip')],
      'no-match': [closeSheet, press('Rejected')],
    },
  },
];
