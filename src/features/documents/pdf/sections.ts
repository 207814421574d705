import type { Schemas } from '@/api/types';
import { calculateLineAmount } from '@/lib/pricing';

import type { DocumentContext, LabeledValue } from '../document-context';
import { html, type Html } from './html';

interface Journey {
  pickup: string;
  drop: string;
  start_at: string;
  end_at: string | null;
}

interface Column {
  heading: string;
  className?: 'compact' | 'numeric';
}

/** Always includes the year, because a document outlives it. */
export function formatFullDateTime({ format }: DocumentContext, instant: string): string {
  return `${format.fullDate(format.localDate(instant))}, ${format.time(instant)}`;
}

export function renderLines(lines: string[]): Html[] {
  return lines.map((line) => html`<div>${line}</div>`);
}

/** A row without a value is omitted. */
export function renderValueRows(rows: LabeledValue[], className = ''): Html[] {
  return rows
    .filter(({ value }) => value)
    .map(({ label, value }) => html`<div class="value-row ${className}"><span>${label}</span><b>${value}</b></div>`);
}

/** Pickup and drop with their times, above an optional row of `figures`. */
export function renderJourney(context: DocumentContext, journey: Journey, figures: LabeledValue[] = []): Html {
  const { documents } = context.text;
  const renderCell = ({ label, value }: LabeledValue, instant?: string | null): Html =>
    html`<div>
      <h3>${label}</h3>
      <div class="name">${value}</div>
      <div class="muted">${instant && formatFullDateTime(context, instant)}</div>
    </div>`;
  return html`<section class="panel">
    <div class="columns">
      ${renderCell({ label: documents.pickup, value: journey.pickup }, journey.start_at)}
      ${renderCell({ label: documents.drop, value: journey.drop }, journey.end_at)}
    </div>
    ${figures.length > 0 && html`<div class="columns">${figures.map((figure) => renderCell(figure))}</div>`}
  </section>`;
}

/** A table whose headings repeat on every page. Without rows it is omitted. */
export function renderTable(columns: Column[], rows: string[][]): Html | null {
  if (rows.length === 0) return null;
  const renderRow = (cells: string[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${columns[index]?.className}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ heading, className }) => html`<th class="${className}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderItems({ text, format }: DocumentContext, items: Schemas['LineItem'][]): Html | null {
  const { documents, pricing } = text;
  return renderTable(
    [
      { heading: '#', className: 'compact' },
      { heading: pricing.description },
      { heading: pricing.qty, className: 'numeric' },
      { heading: pricing.rate, className: 'numeric' },
      { heading: documents.amount, className: 'numeric' },
    ],
    items.map(({ description, qty, rate }, index) => [
      String(index + 1),
      description,
      format.number(qty),
      format.money(rate),
      format.money(calculateLineAmount({ qty, rate })),
    ]),
  );
}

interface Totals {
  rowsAbove?: LabeledValue[];
  total: string;
  rowsBelow?: LabeledValue[];
  /** Fills the space to the left of the figures. */
  aside?: Html | null;
}

export function renderTotals({ text, format }: DocumentContext, totals: Totals): Html {
  const { rowsAbove = [], rowsBelow = [] } = totals;
  return html`<section class="columns">
    <div>${totals.aside}</div>
    <div class="narrow totals">
      ${renderValueRows(rowsAbove)}
      ${renderValueRows([{ label: text.pricing.total, value: format.money(totals.total) }], 'total')}
      ${renderValueRows(rowsBelow)}
    </div>
  </section>`;
}

/** A line to sign on, with `drawing` on it if the signature was captured. */
export function renderSignature(signature: { heading?: string; caption: string; drawing?: Html | null }): Html {
  return html`<div class="signature">
    <b>${signature.heading}</b>
    <div class="area">${signature.drawing}</div>
    <div class="muted">${signature.caption}</div>
  </div>`;
}
