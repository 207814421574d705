import { createEmail } from '../../support/builders';
import type { Scene } from '../scene';
import { closeSheet, fill, goOffline, holdToast, press, scrollDown, stallWrites } from '../steps';

export const ACCOUNT_SCENES: Scene[] = [
  {
    name: 'sign-in',
    account: 'signedOut',
    path: '/sign-in',
    states: {
      loaded: [],
      invalid: [press('Sign in with e-mail')],
      code: [fill('E-mail', createEmail()), press('Sign in with e-mail'), fill('6-digit code', '481')],
      'code-invalid': [press('Sign in')],
      submitting: [stallWrites, fill('6-digit code', '481902')],
    },
  },
  {
    name: 'welcome',
    account: 'newUser',
    path: '/welcome',
    states: {
      loaded: [],
      waiting: [press(/^Waiting for invite/)],
    },
  },
  {
    name: 'create-organization',
    account: 'newUser',
    path: '/create-organization',
    states: {
      loaded: [],
      invalid: [press('Create')],
      'time-zone': [press(/^Time zone/)],
      submitting: [closeSheet, fill('Organization name', 'Aravalli Tours'), stallWrites, press('Create')],
    },
  },
  {
    name: 'organization-chooser',
    account: 'multiOrganizationUser',
    path: '/welcome',
    states: {
      loaded: [],
      switch: [press(/Thar Safaris/), press('Open profile'), press(/^Switch organization/)],
    },
  },
  { name: 'more', path: '/more', states: { loaded: [], end: [scrollDown] } },
  {
    name: 'profile',
    account: 'driver',
    path: '/profile',
    states: {
      loaded: [],
      edit: [press(/Ramesh Gurjar/)],
      theme: [closeSheet, press(/^Theme/)],
      language: [closeSheet, press(/^Language/)],
      'sign-out': [closeSheet, press('Sign out')],
    },
  },
  {
    name: 'delete-account',
    account: 'emptyOwner',
    path: '/delete-account',
    hasQuery: true,
    states: {
      loaded: [],
      confirm: [press('Delete account')],
    },
  },
  {
    name: 'org-settings',
    path: '/settings',
    states: {
      loaded: [],
      invalid: [fill('Organization name', ''), press('Save')],
      offline: [fill('Organization name', 'Thar Tours'), goOffline, press('Save'), holdToast(/connect/i)],
    },
  },
  {
    name: 'business-profile',
    path: '/settings/business',
    states: {
      loaded: [],
      end: [scrollDown],
      invalid: [fill('GSTIN', '08AAK'), press('Save')],
      discard: [press('Back')],
    },
  },
  { name: 'not-permitted', account: 'driver', path: '/customers' },
];
