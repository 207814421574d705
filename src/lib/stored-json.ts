import type { ZodType } from 'zod';

/** Parses a stored value. Returns null if it is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(json: string | null, schema: ZodType<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
