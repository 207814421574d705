import type { Schemas } from '@/api/types';

import type { DocumentContext } from '../document-context';
import { listQuotationTotals } from '../totals';
import { buildDocument, describeContact, describeOrganization, type PdfDocument } from './layout';
import { renderItems, renderJourney, renderTotals } from './sections';

export function buildQuotationPdf(context: DocumentContext, quotation: Schemas['Quotation']): PdfDocument {
  const { text, format, organization } = context;
  const { documents } = text;
  const sections = [
    renderJourney(context, quotation),
    renderItems(context, quotation.items),
    renderTotals(context, { rowsAbove: listQuotationTotals(context, quotation), total: quotation.total }),
  ];
  return buildDocument(context, {
    title: documents.quotation,
    number: quotation.number,
    date: format.localDate(quotation.created_at),
    supplier: describeOrganization(organization),
    customerHeading: documents.preparedFor,
    customer: describeContact(quotation.customer),
    details: [
      { label: documents.validUntil, value: format.fullDate(quotation.valid_until) },
      { label: documents.vehicle, value: quotation.vehicle_type },
      { label: documents.passengers, value: format.number(quotation.pax) },
    ],
    sections,
    terms: organization.terms,
  });
}
