import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hasStatus } from '@/api/errors';
import { useErrorMessage } from '@/api/use-error-message';
import { useIsOnline } from '@/api/use-is-online';
import { useText } from '@/locales/use-text';

import { EmptyState } from './ui/empty-state';

/** The state of a record or screen that retrying cannot open. */
export function UnavailableState({ reason }: { reason: 'notPermitted' | 'notFound' }): ReactElement {
  const { common } = useText();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={reason === 'notPermitted' ? 'lock-outline' : 'search-off'}
      tone="muted"
      {...common[reason]}
      action={{ label: common.goHome, onPress: () => navigation.navigate('Tabs', undefined, { pop: true }) }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { common } = useText();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const action = { label: common.retry, icon: 'refresh', onPress: onRetry } as const;

  if (hasStatus(error, 403)) return <UnavailableState reason="notPermitted" />;
  if (hasStatus(error, 404)) return <UnavailableState reason="notFound" />;
  if (!isOnline) return <EmptyState icon="cloud-off" tone="muted" {...common.offline} action={action} />;
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={common.loadFailed}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
