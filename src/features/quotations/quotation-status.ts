import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/use-colors';

export type QuotationStatus = Schemas['Quotation']['status'];

export const QUOTATION_STATUS_STYLES: Record<QuotationStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'muted', icon: 'edit' },
  sent: { tone: 'info', icon: 'send' },
  accepted: { tone: 'success', icon: 'check' },
  converted: { tone: 'primary', icon: 'event-available' },
  rejected: { tone: 'error', icon: 'close' },
  expired: { tone: 'muted', icon: 'hourglass-bottom' },
};

export const QUOTATION_STATUSES = Object.keys(QUOTATION_STATUS_STYLES) as QuotationStatus[];

export const OPEN_STATUSES: QuotationStatus[] = ['draft', 'sent', 'accepted'];

/** Draft and sent quotations can be edited, and are the only ones that expire. */
export function isUndecided(status: QuotationStatus): boolean {
  return status === 'draft' || status === 'sent';
}
