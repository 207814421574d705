import type { ErrorMessages } from '@/api/error-messages';

const codes: ErrorMessages = {
  forbidden: 'Not permitted',
  internal: 'Something went wrong on the server. Try again.',
  malformed_request: 'The server could not read this. Update the app and try again.',
  not_found: 'This record no longer exists.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  too_large: 'This is too large to send.',
  unauthenticated: 'You have been signed out. Sign in again.',
  unavailable: 'The server is unavailable right now. Try again in a moment.',
  validation_failed: 'Some details were not accepted. Check them and try again.',

  code_expired: 'This code no longer works. Ask for a new one.',
  code_limit_reached: ({ retry_after_seconds }) =>
    retry_after_seconds > 3600
      ? 'You have asked for too many codes today. Try again tomorrow.'
      : `You have asked for too many codes. Try again in ${Math.ceil(retry_after_seconds / 60)} min.`,
  code_wrong: 'That code is not right. Check it, or ask for a new one.',
  currency_locked: 'The currency cannot be changed once you have a quotation or trip.',
  duplicate_member_email: 'A member with this e-mail address already exists.',
  email_undeliverable: 'Mail cannot be delivered to this address. Check it for typing mistakes.',
  gstin_state_mismatch: 'This is not the state that the GSTIN belongs to.',
  invalid_organization_gstin: 'This GSTIN is not valid. Check it for typing mistakes.',
  last_owner: ({ organization_name }) => `${organization_name} needs an Owner. Make someone else an Owner first.`,
  member_already_joined: 'This member has already signed in, so their e-mail address cannot be changed.',
  member_deactivated: 'Your access to this organization has been turned off. Ask its Owner.',
  member_not_joined: 'This member has to sign in first.',
  no_organization: 'Choose or create an organization first.',
  no_pending_invitation: 'This invitation is no longer pending.',

  assignment_conflict: (conflict, format) =>
    `${conflict.name} is already booked for ${conflict.trip_number}, ${format.dateTime(conflict.start_at)} to ${format.dateTime(conflict.end_at)}.`,
  client_id_in_use: 'This could not be saved. Discard it and enter it again.',
  customer_archived: 'This customer is archived. Restore them, or choose another.',
  driver_unavailable: 'This driver is no longer available. Choose another.',
  duplicate_reg_no: 'A vehicle with this registration number is already in your fleet.',
  entry_not_voidable: 'This kind of entry cannot be voided.',
  invoice_exists: 'This trip already has an invoice.',
  invalid_quotation_status: ({ status }) =>
    ({
      draft: 'This quotation is still a draft. Mark it sent first.',
      sent: 'This quotation has already been sent.',
      accepted: 'This quotation has already been accepted.',
      rejected: 'This quotation was rejected. Duplicate it to quote again.',
      expired: 'This quotation has expired. Duplicate it to quote again.',
      converted: 'This quotation is already a booking.',
    })[status],
  odometer_below_start: ({ limit_km }, format) =>
    `The end reading cannot be below the start reading, ${format.distance(limit_km)}.`,
  odometer_below_vehicle: ({ limit_km }, format) =>
    `The reading cannot be below the vehicle’s last one, ${format.distance(limit_km)}.`,
  odometer_too_high: ({ limit_km }, format) =>
    `A trip covers 3,000 km at most, so the end reading cannot be above ${format.distance(limit_km)}.`,
  other_trip_in_progress: ({ resource, trip_number }) =>
    resource === 'driver'
      ? `The driver is still on ${trip_number}. End that trip first.`
      : `The vehicle is still on ${trip_number}. That trip has to end first.`,
  payment_refunded: 'This payment has been refunded in part or in full. Void the refund first.',
  quotation_unaccepted: 'The customer has not accepted this quotation yet.',
  refund_exceeds_paid: ({ paid_amount }, format) =>
    `A refund cannot be more than the ${format.money(paid_amount)} paid.`,
  trip_cancelled: 'The office has cancelled this trip.',
  trip_closed: 'The office has closed this trip, so it cannot be changed.',
  trip_ended: 'This trip has already ended.',
  trip_in_progress: 'This trip has already started.',
  trip_invoiced: 'This trip has an invoice. Issue a credit note first.',
  trip_not_billable: 'Only a completed trip, or a cancelled one with a fee, can be invoiced.',
  trip_not_started: 'This trip has not started yet.',
  trip_reassigned: 'This trip is no longer assigned to you.',
  trip_unassigned: 'This trip needs both a driver and a vehicle.',
  vehicle_changed: 'The office changed this trip’s vehicle. Tell them which one you drove, then retry.',
  vehicle_inactive: 'This vehicle is inactive. Choose another.',
  write_off_unconfirmed: ({ balance_due }, format) =>
    `${format.money(balance_due)} is still due. Record the payment, or confirm writing it off.`,
};

export const errors = {
  codes,
  offline: 'You are offline. This needs a connection.',
  connection: {
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    timeout: 'The server is taking too long. Try again.',
    unexpected_response: 'This network is not reaching the server. If it is Wi-Fi, it may need you to sign in.',
  },
  invalidField: 'This value was not accepted',
  unknown: 'Something went wrong. Try again.',
  storage: 'Could not save on this phone. Free up some storage and try again.',
};
