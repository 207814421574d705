import Big from 'big.js';

import type { Entry, Trip } from '@/api/types';

import type { DocumentContext } from '../document-context';
import { SIGNATURE_VIEW_BOX } from '../signature-path';
import { listPaymentTotals } from '../totals';
import { html, type Html } from './html';
import { buildDocument, describeContact, describeOrganization, type PdfDocument } from './layout';
import { formatFullDateTime, renderJourney, renderSignature, renderTable, renderTotals } from './sections';

function formatKilometres({ format }: DocumentContext, kilometres: number | null): string {
  return kilometres === null ? '–' : format.distance(kilometres);
}

function renderCheckpoints(context: DocumentContext, entries: Entry[]): Html | null {
  const { documents } = context.text;
  return renderTable(
    [
      { heading: documents.time, className: 'compact' },
      { heading: documents.checkpoint },
      { heading: documents.odometer, className: 'numeric' },
    ],
    entries
      .filter(({ type }) => type === 'checkpoint')
      .map((entry) => [
        formatFullDateTime(context, entry.created_at),
        entry.place ?? '',
        formatKilometres(context, entry.odometer),
      ]),
  );
}

function renderPayments(context: DocumentContext, entries: Entry[]): Html | null {
  const { text, format } = context;
  const { documents } = text;
  const rows = entries.flatMap(({ type, method, amount, created_at }) => {
    // Only payments and refunds have a method.
    if (!method || !amount) return [];
    const methodName = text.entries.methods[method];
    const [description, signedAmount] =
      type === 'refund' ? [documents.refundBy(methodName), Big(amount).neg()] : [methodName, amount];
    return [[formatFullDateTime(context, created_at), description, format.money(signedAmount)]];
  });
  return renderTable(
    [
      { heading: documents.time, className: 'compact' },
      { heading: documents.payment },
      { heading: documents.amount, className: 'numeric' },
    ],
    rows,
  );
}

/** The customer's record of a trip. It prints no expense and no note, which are internal. */
export function buildTripSheetPdf(context: DocumentContext, trip: Trip, entries: Entry[]): PdfDocument {
  const { text, format, organization } = context;
  const { documents } = text;
  const validEntries = entries.filter(({ voided }) => !voided);
  const startedAt = trip.started_at ?? trip.start_at;
  const sections = [
    renderJourney(context, { ...trip, start_at: startedAt, end_at: trip.ended_at }, [
      { label: documents.startOdometer, value: formatKilometres(context, trip.start_odo) },
      { label: documents.endOdometer, value: formatKilometres(context, trip.end_odo) },
      { label: documents.distance, value: formatKilometres(context, trip.distance_km) },
    ]),
    renderCheckpoints(context, validEntries),
    renderPayments(context, validEntries),
    renderTotals(context, { total: trip.agreed_amount, rowsBelow: listPaymentTotals(context, trip) }),
  ];
  return buildDocument(context, {
    title: documents.tripSheet,
    number: trip.number,
    date: format.localDate(startedAt),
    supplier: describeOrganization(organization),
    customerHeading: documents.customer,
    customer: describeContact(trip.customer),
    details: [
      { label: documents.driver, value: trip.driver?.name ?? '' },
      { label: documents.vehicle, value: trip.vehicle?.reg_no ?? '' },
      { label: documents.passengers, value: format.number(trip.pax) },
    ],
    sections,
    signature: renderSignature({
      caption: documents.signature.label,
      drawing: trip.signature ? html`<svg viewBox="${SIGNATURE_VIEW_BOX}"><path d="${trip.signature}" /></svg>` : null,
    }),
  });
}
