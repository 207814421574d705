import type { ReactElement } from 'react';

import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { useFullList } from '@/api/use-full-list';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';

import { isSameRate } from './saved-rates';

interface Line {
  description: string;
  rate: string;
}

/** Adds a parsed line to the saved rates. It is hidden when the line is already one of them. */
export function SaveRateButton({ line }: { line: Line }): ReactElement | null {
  const { rates } = useText();
  const showError = useErrorToast();
  const savedRates = useFullList('/saved-rates');
  const save = useApiMutation((api, { description, rate }: Line, clientId) =>
    api.post('/saved-rates', { body: { description, rate, client_id: clientId } }),
  );

  if (!savedRates.data || savedRates.data.some((savedRate) => isSameRate(line, savedRate))) return null;
  return (
    <Button
      variant="link"
      icon="bookmark-border"
      label={rates.saveLine}
      isLoading={save.isPending || (save.isSuccess && savedRates.isFetching)}
      onPress={() =>
        save.mutate(line, {
          onSuccess: () => showToast('success', rates.saved),
          onError: showError,
        })
      }
    />
  );
}
