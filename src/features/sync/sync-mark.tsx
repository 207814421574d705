import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useText } from '@/locales/use-text';
import type { TimelineEntry } from '@/outbox/overlay-timeline';

export function SyncMark({ entry }: { entry: Pick<TimelineEntry, 'sync'> }): ReactElement | null {
  const { sync } = useText();
  if (entry.sync === 'synced') return null;

  const isPending = entry.sync === 'pending';
  return (
    <View accessible role="img" aria-label={isPending ? sync.pendingMark : sync.rejectedMark}>
      <Icon name={isPending ? 'schedule' : 'error-outline'} color={isPending ? 'warning' : 'error'} size={18} />
    </View>
  );
}
