import { createFormatter } from '@/lib/formatter';
import { catalogs } from '@/locales/catalogs';
import { useOrganization } from '@/session/use-session';

import type { DocumentContext } from './document-context';

/** PDFs are English in every app language: GST wording is statutory, and the reader is the customer, not the user. */
export function usePdfContext(): DocumentContext {
  const organization = useOrganization();
  const text = catalogs.en;
  const format = createFormatter({ currency: organization.currency, timeZone: organization.timezone, text });
  return { text, format, organization };
}
