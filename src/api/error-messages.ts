import type { Formatter } from '@/lib/formatter';

import type { ErrorCode, Schemas } from './types';

/** The user's text for every error code of the API. A code without text fails the type check. */
export type ErrorMessages = {
  [Code in ErrorCode]: string | ((params: Schemas['ErrorParams'][Code], format: Formatter) => string);
};
