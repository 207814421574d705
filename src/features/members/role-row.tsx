import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Member } from '@/api/types';
import { confirmAction } from '@/components/ui/dialog';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';
import { useColors } from '@/theme/use-colors';

import { ROLE_ICONS, ROLES } from './member-fields';
import { useUpdateMember } from './use-update-member';

export function RoleRow({ member }: { member: Member }): ReactElement {
  const { members, common } = useText();
  const labels = members.roleChange;
  const colors = useColors();
  const isSelf = useMember().id === member.id;
  const { updateMember, isSaving } = useUpdateMember(member.id);
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = { icon: ROLE_ICONS[member.role], title: members.role };

  const wasAddedByName = member.user_id === null && member.status !== 'invited';
  if (wasAddedByName) return <Row {...rowProps} subtitle={labels.needsSignIn} />;

  const changeRole = async (role: Member['role']): Promise<void> => {
    if (role === member.role) return;
    const isConfirmed = await confirmAction({
      title: isSelf ? labels.ownTitle(common.roles[role]) : labels.title(getMemberName(member), common.roles[role]),
      message: isSelf ? labels.ownMessage : members.roleDescriptions[role],
      confirmLabel: labels.confirm,
      isDestructive: isSelf,
    });
    if (isConfirmed) updateMember({ role }, { successMessage: labels.changed });
  };

  return (
    <>
      <Row
        {...rowProps}
        subtitle={common.roles[member.role]}
        trailing={isSaving ? <ActivityIndicator aria-label={common.loading} color={colors.muted} /> : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={members.role}
          options={ROLES.map((role) => ({
            value: role,
            label: common.roles[role],
            description: members.roleDescriptions[role],
            icon: ROLE_ICONS[role],
          }))}
          value={member.role}
          onSelect={changeRole}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
