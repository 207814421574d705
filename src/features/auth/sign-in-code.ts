import { normalizeDigits } from '@/lib/parse-decimal';

export const CODE_LENGTH = 6;

const RESEND_DELAY_MS = 30_000;

function extractDigits(input: string): string {
  const digitGroups: string[] = normalizeDigits(input).match(/\d+/g) ?? [];
  return digitGroups.find((group) => group.length === CODE_LENGTH) ?? digitGroups.join('').slice(0, CODE_LENGTH);
}

/**
 * Returns the code's digits in typed or pasted `input`, which may be a whole sentence of the e-mail.
 * A complete code that is pasted after `previousCode` replaces it.
 */
export function extractCode(input: string, previousCode: string): string {
  const appendedDigits = input.startsWith(previousCode) ? extractDigits(input.slice(previousCode.length)) : '';
  return appendedDigits.length === CODE_LENGTH ? appendedDigits : extractDigits(input);
}

/** Returns the seconds until a new code may be requested. A clock that was set back counts as elapsed time. */
export function getResendDelaySeconds(requestedAtMs: number, nowMs: number): number {
  const elapsedMs = Math.abs(nowMs - requestedAtMs);
  return Math.max(0, Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000));
}
