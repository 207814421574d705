import { useState, type ReactElement } from 'react';

import type { Member } from '@/api/types';
import { SwitchRow } from '@/components/ui/switch-row';
import { DeactivationSheet } from '@/features/fleet/deactivation-sheet';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';

import { useUpdateMember } from './use-update-member';

/** Makes an Owner or Admin assignable. Turning it off unassigns their trips, so it shows those first. */
export function CanDriveRow({ member }: { member: Member }): ReactElement {
  const { members } = useText();
  const { updateMember, isSaving } = useUpdateMember(member.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const saveCanDrive = (can_drive: boolean): void =>
    updateMember({ can_drive }, { successMessage: members.detail.saved, onSuccess: closeSheet });

  return (
    <>
      <SwitchRow
        icon="directions-car"
        title={members.canDrive}
        subtitle={members.canDriveDescription}
        value={member.can_drive}
        isDisabled={isSaving}
        onChange={(canDrive) => (canDrive ? saveCanDrive(true) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <DeactivationSheet
          title={members.stopDriving.title(getMemberName(member))}
          message={members.stopDriving.message}
          confirmLabel={members.stopDriving.confirm}
          tripFilter={{ driver_id: member.id }}
          isSaving={isSaving}
          onConfirm={() => saveCanDrive(false)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
