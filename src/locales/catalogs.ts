import { en } from './en';

/** Every text that users see. A translation has the same type, so a missing key fails the type check. */
export type Catalog = typeof en;

export const catalogs = { en } satisfies Record<string, Catalog>;
