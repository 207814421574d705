import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useText } from '@/locales/use-text';
import { useOutboxSummary } from '@/outbox/use-outbox';

import { SYNCED_NOTICE_DURATION_MS, SyncedNotice } from './synced-notice';
import { useHasJustSynced } from './use-has-just-synced';

/** Counts what has not reached the server, and opens the sync screen. */
export function PendingSyncChip(): ReactElement | null {
  const { sync } = useText();
  const navigation = useNavigation();
  const { pendingCount, rejectedCount, totalCount } = useOutboxSummary();
  const hasJustSynced = useHasJustSynced(SYNCED_NOTICE_DURATION_MS);
  if (totalCount === 0) return hasJustSynced ? <SyncedNotice /> : null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Sync')}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-2 self-center active:opacity-60"
    >
      {pendingCount > 0 && <Badge tone="warning" icon="cloud-off" label={sync.pendingChip(pendingCount)} />}
      {rejectedCount > 0 && <Badge tone="error" icon="error-outline" label={sync.rejectedChip(rejectedCount)} />}
    </Pressable>
  );
}
