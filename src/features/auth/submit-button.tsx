import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useText } from '@/locales/use-text';

const SLOW_REQUEST_MS = 5000;

interface SubmitButtonProps {
  label: string;
  request: { isPending: boolean; submittedAt: number };
  onSubmit: () => void;
}

/** Shows the progress of `request`, and offers to send it again once it has been pending for SLOW_REQUEST_MS. */
export function SubmitButton({ label, request, onSubmit }: SubmitButtonProps): ReactElement {
  const { auth, common } = useText();
  const isSlow = useDebouncedValue(request.submittedAt, SLOW_REQUEST_MS) === request.submittedAt && request.isPending;
  return (
    <View className="gap-3">
      <Button label={label} isLoading={request.isPending} onPress={onSubmit} />
      {isSlow && (
        <Banner
          tone="warning"
          icon="hourglass-top"
          title={auth.isSlow}
          action={{ label: common.retry, onPress: onSubmit }}
        />
      )}
    </View>
  );
}
