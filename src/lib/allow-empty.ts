import type { z } from 'zod';

import { allowBlank } from './field-schemas';

/** Makes `schema` optional for an API field that is unset as an empty string, not as null. */
export function allowEmpty(schema: z.ZodType<string, string>): z.ZodType<string, string> {
  return allowBlank(schema).transform((value) => value ?? '');
}
