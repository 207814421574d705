import Big from 'big.js';

import type { Schemas, Trip } from '@/api/types';
import { calculateTotals } from '@/lib/pricing';

import type { DocumentContext, LabeledValue } from './document-context';

type Invoice = Schemas['InvoiceContent'];
type Payments = Pick<Trip, 'paid_amount' | 'written_off_amount' | 'balance_due'>;

function createRow({ format }: DocumentContext, label: string, amount: Big.BigSource): LabeledValue {
  return { label, value: format.money(amount) };
}

function createRowIfNonZero(context: DocumentContext, label: string, amount: Big.BigSource): LabeledValue[] {
  return Big(amount).eq(0) ? [] : [createRow(context, label, amount)];
}

/** Returns the rows between a quotation's line items and its total. */
export function listQuotationTotals(context: DocumentContext, quotation: Schemas['Quotation']): LabeledValue[] {
  const { pricing } = context.text;
  return [
    createRow(context, pricing.subtotal, quotation.subtotal),
    ...createRowIfNonZero(context, pricing.discount, Big(quotation.discount).neg()),
    ...createRowIfNonZero(context, pricing.taxAt(quotation.tax_pct), calculateTotals(quotation).tax),
  ];
}

function listTaxRows(context: DocumentContext, { tax_scheme, amounts }: Invoice): LabeledValue[] {
  const { invoices, pricing } = context.text;
  if (tax_scheme === 'plain') return createRowIfNonZero(context, pricing.taxAt(amounts.tax_pct), amounts.tax_amount);
  const taxableRow = createRow(context, invoices.taxableValue, amounts.taxable_value);
  if (tax_scheme === 'igst') return [taxableRow, createRow(context, invoices.igst(amounts.tax_pct), amounts.igst)];
  const halfRate = Big(amounts.tax_pct).div(2).toString();
  return [
    taxableRow,
    createRow(context, invoices.cgst(halfRate), amounts.cgst),
    createRow(context, invoices.sgst(halfRate), amounts.sgst),
  ];
}

/** Returns the rows between an invoice's line items and its total. */
export function listInvoiceTotals(context: DocumentContext, invoice: Invoice): LabeledValue[] {
  const { invoices, pricing } = context.text;
  const { subtotal, discount, round_off } = invoice.amounts;
  const repeatsTaxableValue = invoice.tax_scheme !== 'plain' && Big(discount).eq(0);
  return [
    ...(repeatsTaxableValue ? [] : [createRow(context, pricing.subtotal, subtotal)]),
    ...createRowIfNonZero(context, pricing.discount, Big(discount).neg()),
    ...listTaxRows(context, invoice),
    ...createRowIfNonZero(context, invoices.roundOff, round_off),
  ];
}

/** Returns the rows that follow a total: what was paid or written off, and what remains. */
export function listPaymentTotals(context: DocumentContext, payments: Payments): LabeledValue[] {
  const { documents } = context.text;
  const balance = Big(payments.balance_due);
  return [
    ...createRowIfNonZero(context, documents.paid, payments.paid_amount),
    ...createRowIfNonZero(context, documents.writtenOff, payments.written_off_amount),
    createRow(context, balance.lt(0) ? documents.credit : documents.balanceDue, balance.abs()),
  ];
}
