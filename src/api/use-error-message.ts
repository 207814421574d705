import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createFormatter } from '@/lib/formatter';
import { useText } from '@/locales/use-text';
import { useSession } from '@/session/use-session';

import { ApiError, ConnectionError, StorageError } from './errors';

/** No error that occurs before an organization is open contains an amount or a time. */
const NO_ORGANIZATION = { currency: 'INR', timezone: 'UTC' };

/** Returns the function that puts any error into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const text = useText();
  const session = useSession();
  const { currency, timezone } = session.status === 'active' ? session.organization : NO_ORGANIZATION;

  return useCallback(
    (error) => {
      const { errors } = text;
      if (error instanceof StorageError) return errors.storage;
      if (error instanceof ConnectionError) {
        return onlineManager.isOnline() ? errors.connection[error.failure] : errors.offline;
      }
      if (!(error instanceof ApiError)) return errors.unknown;

      // A newer server may send a code that this build does not know.
      const message = errors.codes[error.code] ?? errors.unknown;
      if (typeof message === 'string') return message;
      return message(error.problem.params as never, createFormatter({ currency, timeZone: timezone, text }));
    },
    [text, currency, timezone],
  );
}
