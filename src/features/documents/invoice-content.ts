// The parts of an invoice that its screen and its PDF both show.
import type { Schemas } from '@/api/types';
import { createGstinSchema, getStateName } from '@/lib/gst';
import type { Catalog } from '@/locales/catalogs';

import type { LabeledValue } from './document-context';

type Invoice = Schemas['InvoiceContent'];

function formatState(text: Catalog, stateCode: string): string {
  const name = getStateName(text, stateCode);
  return name ? `${name} (${stateCode})` : stateCode;
}

export function getInvoiceTitle({ invoices }: Catalog, invoice: Invoice): string {
  return invoice.tax_scheme === 'plain' ? invoices.invoice : invoices.taxInvoice;
}

export function listInvoiceItems({ invoices }: Catalog, invoice: Invoice): Schemas['LineItem'][] {
  if (!invoice.journey.cancelled) return invoice.items;
  return [{ description: invoices.cancellationFee, qty: '1', rate: invoice.amounts.subtotal }];
}

export function listGstDetails(text: Catalog, invoice: Invoice): LabeledValue[] {
  const { invoices } = text;
  if (invoice.tax_scheme === 'plain') return [];
  return [
    { label: invoices.placeOfSupply, value: formatState(text, invoice.place_of_supply) },
    { label: invoices.sac, value: invoice.sac },
    { label: invoices.reverseCharge, value: invoice.reverse_charge ? invoices.yes : invoices.no },
  ];
}

/** Returns the lines under a party's name. Without `hasGstWording` they hold no GST wording. */
export function listPartyLines(text: Catalog, party: Schemas['InvoiceParty'], hasGstWording: boolean): string[] {
  // A foreign customer's tax ID is not a GSTIN.
  const isGstin = hasGstWording && createGstinSchema(text).safeParse(party.tax_id).success;
  const taxIdLabel = isGstin ? text.invoices.gstin : text.invoices.taxId;
  const addressParts = [...party.address.split(/[\s,]*\n\s*/), hasGstWording && formatState(text, party.state_code)];
  return [addressParts.filter(Boolean).join(', '), party.phone, party.tax_id && `${taxIdLabel} ${party.tax_id}`].filter(
    Boolean,
  );
}
