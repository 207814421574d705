import type { ReactElement } from 'react';

import type { Member } from '@/api/types';
import { CallButton } from '@/components/call-button';
import { Row } from '@/components/ui/row';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';

export function MemberPhoneRow({ member }: { member: Member }): ReactElement {
  const { members } = useText();
  if (!member.phone) return <Row icon="smartphone" tone="muted" title={members.noPhone} subtitle={members.phone} />;
  return (
    <Row
      icon="smartphone"
      title={member.phone}
      subtitle={members.phone}
      trailing={<CallButton name={getMemberName(member)} phone={member.phone} />}
    />
  );
}
