import type { Catalog } from '@/locales/catalogs';

/** Returns the states as select options, sorted by name. Each value is a GST state code. */
export function listStateOptions(text: Catalog): { value: string; label: string }[] {
  return Object.entries(text.invoices.states)
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** Returns the state's name with its code, such as "Rajasthan (08)". A retired code has no name. */
export function formatState(text: Catalog, stateCode: string): string {
  const names: Record<string, string> = text.invoices.states;
  return stateCode in names ? `${names[stateCode]} (${stateCode})` : stateCode;
}
