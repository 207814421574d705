import type { Schemas } from '@/api/types';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { isUndecided } from './quotation-status';

/** Returns a function that words the date which matters in a status: the last valid day, or else the creation. */
export function useValidityDescriber(): (quotation: Schemas['Quotation']) => string {
  const { quotations } = useText();
  const format = useFormat();
  return ({ status, valid_until, created_at }) => {
    if (isUndecided(status)) return quotations.validUntilDate(format.date(valid_until));
    if (status === 'expired') return quotations.expiredOn(format.date(valid_until));
    return quotations.createdOn(format.date(format.localDate(created_at)));
  };
}
