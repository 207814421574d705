import { useState, type ReactElement } from 'react';

import type { Member } from '@/api/types';
import { Button } from '@/components/ui/button';
import { DeactivationSheet } from '@/features/fleet/deactivation-sheet';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';

import { useUpdateMember } from './use-update-member';

export function MemberActivationButton({ member }: { member: Member }): ReactElement {
  const { members, fleet } = useText();
  const labels = members.deactivation;
  const { updateMember, isSaving } = useUpdateMember(member.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const signedInMessage = member.can_drive ? labels.driverMessage : labels.message;

  return (
    <>
      {member.status === 'deactivated' ? (
        <Button
          label={labels.reactivate}
          isLoading={isSaving}
          onPress={() => updateMember({ status: 'active' }, { successMessage: labels.reactivated })}
        />
      ) : (
        <Button variant="destructive" label={labels.action} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <DeactivationSheet
          title={fleet.deactivation.title(getMemberName(member))}
          message={member.user_id ? signedInMessage : labels.nameOnlyMessage}
          confirmLabel={fleet.deactivation.confirm}
          tripFilter={{ driver_id: member.id }}
          isSaving={isSaving}
          onConfirm={() =>
            updateMember({ status: 'deactivated' }, { successMessage: labels.done, onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
