import type { Organization, Schemas } from '@/api/types';

import type { DocumentContext, LabeledValue } from '../document-context';
import { listPartyLines } from '../invoice-content';
import { html, type Html } from './html';
import { renderLines, renderValueRows } from './sections';
import { STYLESHEET } from './stylesheet';

type Party = Schemas['InvoiceParty'];

export interface PdfDocument {
  fileName: string;
  html: string;
}

interface DocumentLayout {
  title: string;
  number: string;
  /** YYYY-MM-DD */
  date: string;
  supplier: Party;
  customerHeading: string;
  customer: Party;
  details: LabeledValue[];
  sections: (Html | null)[];
  terms?: string;
  signature?: Html;
}

export function describeOrganization({ name, address, phone, gstin, state_code }: Organization): Party {
  return { name, address, phone, tax_id: gstin, state_code };
}

export function describeContact({ name, phone }: { name: string; phone: string }): Party {
  return { name, phone, address: '', tax_id: '', state_code: '' };
}

/** Puts a document on the stationery that all PDFs share. */
export function buildDocument({ text, format }: DocumentContext, layout: DocumentLayout): PdfDocument {
  const { title, number, supplier, customer, terms } = layout;
  const hasGstWording = supplier.tax_id !== '';
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title} ${number}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <div>
            <h2>${supplier.name}</h2>
            ${renderLines(listPartyLines(text, supplier, hasGstWording))}
          </div>
          <div class="title">
            <h1>${title}</h1>
            <div class="number">${number}</div>
            <div>${format.fullDate(layout.date)}</div>
          </div>
        </header>
        <section class="columns">
          <div>
            <h3>${layout.customerHeading}</h3>
            <div class="name">${customer.name}</div>
            <div class="muted">${renderLines(listPartyLines(text, customer, hasGstWording))}</div>
          </div>
          <div class="narrow">
            <h3>${text.documents.details}</h3>
            ${renderValueRows(layout.details)}
          </div>
        </section>
        ${layout.sections}
        <footer>
          <div class="terms muted">
            ${
              terms &&
              html`<h3>${text.documents.terms}</h3>
                ${renderLines(terms.split('\n'))}`
            }
          </div>
          ${layout.signature}
        </footer>
      </body>
    </html>`;
  return { fileName: `${title} ${number}.pdf`.replace(/[\s/]+/g, '-'), html: page.markup };
}
