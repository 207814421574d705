import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { confirmAction } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';

/** Resends or revokes the member's pending invitation. It renders nothing when there is none. */
export function InvitationCard({ member }: { member: Member }): ReactElement | null {
  const labels = useText().members.invitation;
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { id, email, user_id, status } = member;
  const resend = useApiMutation((api) => api.post('/members/{id}/invitation', { path: { id } }));
  const revoke = useApiMutation((api) => api.delete('/members/{id}/invitation', { path: { id } }));
  if (!email || user_id || status === 'deactivated') return null;

  const resendInvitation = (): void =>
    resend.mutate(undefined, { onSuccess: () => showToast('success', labels.resent), onError: showError });

  const revokeInvitation = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: labels.revokeTitle,
      message: labels.revokeMessage(email),
      confirmLabel: labels.revokeConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revoke.mutate(undefined, {
      onSuccess: () => {
        showToast('success', labels.revoked);
        // An invited member is deleted. A driver who was added by name only loses the address.
        if (status === 'invited') navigation.goBack();
      },
      onError: showError,
    });
  };

  return (
    <RowGroup>
      <Row icon="schedule-send" tone="warning" title={labels.pending} subtitle={labels.pendingMessage(email)} />
      <View className="flex-row gap-2.5 p-3.5">
        <Button
          className="flex-1"
          variant="destructive"
          label={labels.revoke}
          isLoading={revoke.isPending}
          onPress={revokeInvitation}
        />
        <Button
          className="flex-1"
          variant="secondary"
          label={labels.resend}
          isLoading={resend.isPending}
          onPress={resendInvitation}
        />
      </View>
    </RowGroup>
  );
}
