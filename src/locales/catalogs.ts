import { en } from './en';
import { hi } from './hi';

/** Every text that users see. A translation has the same type, so a missing key fails the type check. */
export type Catalog = typeof en;

export const catalogs = { en, hi };

export type Language = keyof typeof catalogs;

/** Each name is in its own language, so that a user who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };
