import Big from 'big.js';

import type { Organization } from '@/api/types';
import { usesGst } from '@/lib/gst';

/** Returns the link that pays `amount` to the organization, or null if there is nothing to pay or nowhere to pay it. */
export function buildUpiLink(organization: Organization, amount: string, note: string): string | null {
  if (!usesGst(organization.currency) || !organization.upi_address || Big(amount).lte(0)) return null;
  // "@" is valid in a URI query, and stays literal as in the links that UPI apps produce.
  const address = encodeURIComponent(organization.upi_address).replace('%40', '@');
  const name = encodeURIComponent(organization.name);
  return `upi://pay?pa=${address}&pn=${name}&am=${Big(amount).toFixed(2)}&cu=INR&tn=${encodeURIComponent(note)}`;
}
