import type { RecordIds } from './records';

/** A deep link, then the names of the controls to press in turn. The page is checked after each. */
export type Visit = [path: string, ...controlNames: (string | RegExp)[]];

export function listTripVisits(ids: RecordIds): Visit[] {
  return [
    ['/dashboard'],
    ['/trips', 'Status'],
    ['/trips?view=schedule'],
    ['/trips/search?scope=due'],
    ['/live-map'],
    ['/trips/form', 'Book trip'],
    [`/trips/${ids.unassignedTrip}`, 'Assign driver and vehicle'],
    [`/trips/${ids.unassignedTrip}/price`],
    [`/trips/${ids.scheduledTrip}`, 'Trip actions', 'Cancel trip'],
    [`/trips/${ids.liveTrip}`, 'Map'],
    [`/trips/${ids.completedTrip}?tab=money`, 'Close trip'],
    ['/quotations'],
    [`/quotations/${ids.quotation}`],
    ['/quotations/form', /^Choose a customer/],
    ['/rates', 'New rate'],
  ];
}

export function listMenuVisits(ids: RecordIds): Visit[] {
  return [
    ['/more'],
    ['/customers'],
    [`/customers/${ids.customer}`],
    ['/customers/form'],
    ['/fleet'],
    [`/vehicles/${ids.vehicle}`],
    ['/vehicles/form'],
    [`/drivers/${ids.driver}`],
    ['/earnings', 'Export as CSV'],
    ['/dues'],
    [`/dues/${ids.customer}`],
    ['/cash'],
    [`/cash/${ids.driver}`, 'Receive cash'],
    ['/invoices'],
    [`/invoices/${ids.invoice}`],
    ['/activity'],
    ['/members'],
    [`/members/${ids.driver}`],
    ['/members/form'],
    ['/settings'],
    ['/settings/business'],
  ];
}

export function listDriverVisits(ids: RecordIds): Visit[] {
  return [
    ['/my-trips'],
    [`/trips/${ids.liveTrip}`, 'Add expense', 'Close', 'Record payment', 'Close', 'End trip', 'Close', /^Toll/],
    ['/my-cash'],
    ['/sync'],
    ['/customers'],
    ['/delete-account'],
    ['/profile', 'Sign out'],
  ];
}

export const ONBOARDING_VISITS: Visit[] = [['/welcome'], ['/waiting-for-invite'], ['/create-organization']];
