import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useErrorToast } from '@/api/use-error-toast';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';
import type { OutboxItem } from '@/outbox/outbox-item';
import type { EntryItem } from '@/outbox/overlay-timeline';
import { useOutbox } from '@/outbox/use-outbox';

import { EditItemSheet, isEditable } from './edit-item-sheet';
import { useRejectionReason } from './use-rejection-reason';

/** The reason that an item was rejected, with Retry, Edit and Discard. It stays until the member acts on it. */
export function RejectionNotice({ item }: { item: OutboxItem | null }): ReactElement | null {
  return item?.state === 'rejected' ? <RejectedItem key={item.client_id} item={item} /> : null;
}

function RejectedItem({ item }: { item: OutboxItem }): ReactElement {
  const { common, sync } = useText();
  const outbox = useOutbox();
  const reason = useRejectionReason(item);
  const showError = useErrorToast();
  const [editedItem, setEditedItem] = useState<EntryItem | null>(null);

  async function confirmDiscard(): Promise<void> {
    const { title, message, action, done } = sync.discard;
    if (!(await confirmAction({ title, message, confirmLabel: action, isDestructive: true }))) return;
    await outbox.discard(item);
    showToast('success', done);
  }

  return (
    <View className="mt-2 rounded-xl bg-error-tint px-3 pt-2.5">
      <Text role="alert" variant="label" color="error">
        {reason}
      </Text>
      <View className="flex-row flex-wrap gap-x-5">
        {isEditable(item) && (
          <Button variant="link" icon="edit" label={common.edit} onPress={() => setEditedItem(item)} />
        )}
        <Button
          variant="link"
          icon="refresh"
          label={common.retry}
          onPress={() => outbox.retry(item).catch(showError)}
        />
        <Button
          variant="link"
          icon="delete-outline"
          label={sync.discard.action}
          onPress={() => confirmDiscard().catch(showError)}
        />
      </View>
      {editedItem && <EditItemSheet item={editedItem} reason={reason} onClose={() => setEditedItem(null)} />}
    </View>
  );
}
