import type { Schemas } from '@/api/types';

export type Activity = Schemas['Activity'];

/** Returns the new value of a text field, or an empty string if the row has none. */
export function getNewText({ diff }: Activity, field: string): string {
  const value = diff[field]?.after;
  return typeof value === 'string' ? value : '';
}

/** Looks up a logged value, which the API does not type, in a table keyed by an enum. */
export function findByKey<Table extends object>(table: Table, key: unknown): Table[keyof Table] | undefined {
  return Object.entries(table).find(([candidate]) => candidate === key)?.[1];
}
