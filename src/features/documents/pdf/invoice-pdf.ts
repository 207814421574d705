import type { Schemas } from '@/api/types';

import type { DocumentContext, LabeledValue } from '../document-context';
import { getInvoiceTitle, listGstDetails, listInvoiceItems } from '../invoice-content';
import { drawQrCode } from '../qr-code';
import { listInvoiceTotals, listPaymentTotals } from '../totals';
import { buildUpiLink } from '../upi-link';
import { html, type Html } from './html';
import { buildDocument, type PdfDocument } from './layout';
import { renderItems, renderJourney, renderSignature, renderTotals } from './sections';

type Invoice = Schemas['Invoice'];

/** What differs between an invoice and its credit note. */
interface Variant {
  title: string;
  number: string;
  date: string;
  references?: LabeledValue[];
  paymentRows?: LabeledValue[];
  aside: Html | null;
}

function renderUpiCode({ text, format, organization }: DocumentContext, invoice: Invoice): Html | null {
  const link = buildUpiLink(organization, invoice.balance_due, invoice.number);
  if (!link) return null;
  const { size, path } = drawQrCode(link);
  return html`<div class="upi">
    <svg viewBox="0 0 ${size} ${size}"><path d="${path}" /></svg>
    <div>
      <b>${text.documents.upi.scanToPay(format.money(invoice.balance_due))}</b>
      <div class="muted">${text.documents.upi.anyApp}</div>
      <div class="muted">${organization.upi_address}</div>
    </div>
  </div>`;
}

function renderNotice(heading: string, message: string): Html {
  return html`<h3>${heading}</h3>
    <div>${message}</div>`;
}

function buildBillingDocument(context: DocumentContext, invoice: Invoice, variant: Variant): PdfDocument {
  const { text, format } = context;
  const { documents } = text;
  const { journey, supplier } = invoice;
  const sections = [
    renderJourney(context, journey),
    renderItems(context, listInvoiceItems(text, invoice)),
    renderTotals(context, {
      rowsAbove: listInvoiceTotals(context, invoice),
      total: invoice.total,
      rowsBelow: variant.paymentRows,
      aside: variant.aside,
    }),
  ];
  return buildDocument(context, {
    title: variant.title,
    number: variant.number,
    date: variant.date,
    supplier,
    customerHeading: text.invoices.billTo,
    customer: invoice.customer,
    details: [
      ...(variant.references ?? []),
      { label: documents.trip, value: invoice.trip_number },
      { label: documents.vehicle, value: journey.vehicle_reg_no },
      { label: documents.distance, value: journey.distance_km === null ? '' : format.distance(journey.distance_km) },
      ...listGstDetails(text, invoice),
    ],
    sections,
    terms: invoice.terms,
    signature: renderSignature({ heading: documents.onBehalfOf(supplier.name), caption: documents.signatory }),
  });
}

/** A reversed invoice names its credit note and asks for no payment. */
export function buildInvoicePdf(context: DocumentContext, invoice: Invoice): PdfDocument {
  const { text, format } = context;
  const { credit_note: creditNote } = invoice;
  const heading = { title: getInvoiceTitle(text, invoice), number: invoice.number, date: invoice.issue_date };
  if (creditNote) {
    const message = text.invoices.creditedBy(creditNote.number, format.fullDate(creditNote.date));
    return buildBillingDocument(context, invoice, {
      ...heading,
      aside: renderNotice(text.invoices.creditNote, message),
    });
  }
  return buildBillingDocument(context, invoice, {
    ...heading,
    paymentRows: listPaymentTotals(context, invoice),
    aside: renderUpiCode(context, invoice),
  });
}

export function buildCreditNotePdf(
  context: DocumentContext,
  invoice: Invoice,
  creditNote: Schemas['CreditNote'],
): PdfDocument {
  const { text, format } = context;
  return buildBillingDocument(context, invoice, {
    title: text.invoices.creditNote,
    number: creditNote.number,
    date: creditNote.date,
    references: [
      { label: text.documents.againstInvoice, value: invoice.number },
      { label: text.documents.invoiceDate, value: format.fullDate(invoice.issue_date) },
    ],
    aside: renderNotice(text.documents.reason, creditNote.reason),
  });
}
