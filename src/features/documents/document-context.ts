import type { Organization } from '@/api/types';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';

/** What every document needs besides its own record. */
export interface DocumentContext {
  text: Catalog;
  format: Formatter;
  organization: Organization;
}

export interface LabeledValue {
  label: string;
  value: string;
}
