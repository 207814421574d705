import type { ReactElement } from 'react';

import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useText } from '@/locales/use-text';
import { findBlockingItem } from '@/outbox/outbox-item';
import { useOutbox, useOutboxState, useOutboxSummary } from '@/outbox/use-outbox';

import { OutboxItemCard } from './outbox-item-card';

/** Lists what has not reached the server, and why. */
export function SyncScreen(): ReactElement {
  const { sync } = useText();
  const outbox = useOutbox();
  const { items, unreadableKeys } = useOutboxState();
  const { pendingCount } = useOutboxSummary();
  const hasUnreadableItems = unreadableKeys.length > 0;

  const header = (
    <>
      {hasUnreadableItems && (
        <Banner
          tone="error"
          icon="error-outline"
          title={sync.unreadable.title(unreadableKeys.length)}
          message={sync.unreadable.message}
          action={{ label: sync.discard.action, onPress: outbox.discardUnreadable }}
        />
      )}
      {pendingCount > 0 && <Banner tone="info" icon="smartphone" {...sync.intro} />}
    </>
  );

  return (
    <Screen
      title={sync.title}
      footer={pendingCount > 0 && <Button icon="sync" label={sync.syncNow} onPress={outbox.flush} />}
    >
      <QueryList
        list={{ data: items, error: null, refetch: outbox.flush }}
        getKey={(item) => item.client_id}
        renderItem={(item) => <OutboxItemCard item={item} isBlocked={findBlockingItem(items, item) !== undefined} />}
        header={hasUnreadableItems || pendingCount > 0 ? header : undefined}
        empty={hasUnreadableItems ? <></> : <EmptyState icon="cloud-done" tone="success" {...sync.empty} />}
      />
    </Screen>
  );
}
