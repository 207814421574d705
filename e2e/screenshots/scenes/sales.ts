import type { Scene } from '../scene';
import { fill, goOffline, holdToast, press, scrollDown, searchWithoutMatch, stallWrites } from '../steps';

export const SALES_SCENES: Scene[] = [
  {
    name: 'customers',
    path: '/customers',
    hasQuery: true,
    states: {
      loaded: [],
      'no-match': [searchWithoutMatch],
    },
  },
  { name: 'customers-empty', account: 'emptyOwner', path: '/customers' },
  {
    name: 'customer',
    path: '/customers/{customer}',
    hasQuery: true,
    states: {
      loaded: [],
      bookings: [press('Bookings')],
      archive: [press('Overview'), press('Archive customer')],
    },
  },
  {
    name: 'customer-form',
    path: '/customers/form',
    states: {
      loaded: [],
      invalid: [press('Save customer')],
      submitting: [fill('Name', 'Kavita Joshi'), fill('Phone', '+91 98110 27364'), stallWrites, press('Save customer')],
    },
  },
  {
    name: 'customer-edit',
    path: '/customers/form/{customer}',
    hasQuery: true,
    states: {
      done: [press('Save customer'), holdToast('Customer saved')],
    },
  },
  {
    name: 'quotations',
    path: '/quotations',
    hasQuery: true,
    states: {
      loaded: [],
      'no-match': [searchWithoutMatch],
    },
  },
  { name: 'quotations-empty', account: 'emptyOwner', path: '/quotations' },
  {
    name: 'quotation',
    path: '/quotations/{sentQuotation}',
    hasQuery: true,
    states: {
      sent: [],
      convert: [press('Convert to booking')],
      offline: [press('Cancel'), goOffline, scrollDown],
    },
  },
  { name: 'quotation-converted', path: '/quotations/{convertedQuotation}' },
  {
    name: 'quotation-form',
    path: '/quotations/form',
    states: {
      loaded: [],
      invalid: [press('Save draft')],
      'customer-picker': [press(/^Choose a customer/)],
      'new-customer': [press(/New customer/)],
    },
  },
  {
    name: 'quotation-edit',
    path: '/quotations/form/{draftQuotation}',
    states: {
      loaded: [],
      items: [scrollDown],
      'new-item': [press('Add item')],
    },
  },
  {
    name: 'rates',
    path: '/rates',
    hasQuery: true,
    states: {
      loaded: [],
      new: [press('New rate')],
      invalid: [press('Save rate')],
    },
  },
  { name: 'rates-empty', account: 'emptyOwner', path: '/rates' },
  { name: 'booking-form', path: '/trips/form', states: { loaded: [], invalid: [press('Book trip')] } },
  { name: 'trip-edit', path: '/trips/form/{liveTrip}' },
  { name: 'trip-edit-locked', path: '/trips/form/{closedTrip}' },
  { name: 'trip-price', path: '/trips/{unassignedTrip}/price', states: { loaded: [], rates: [press('All rates')] } },
];
