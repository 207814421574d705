import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { useText } from '@/locales/use-text';
import { useOrganization } from '@/session/use-session';

/** Returns the formatter for the organization's currency and time zone, in the user's language. */
export function useFormat(): Formatter {
  const { currency, timezone } = useOrganization();
  const text = useText();
  return useMemo(() => createFormatter({ currency, timeZone: timezone, text }), [currency, timezone, text]);
}
