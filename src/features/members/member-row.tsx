import type { PropsWithChildren, ReactElement } from 'react';

import type { Member } from '@/api/types';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

const STATUS_TONES = { invited: 'warning', active: 'success', deactivated: 'muted' } as const;

function MemberStatusBadge({ status }: Pick<Member, 'status'>): ReactElement {
  return <Badge tone={STATUS_TONES[status]} label={useText().members.statuses[status]} />;
}

interface MemberRowProps extends PropsWithChildren {
  member: Member;
  subtitle: string;
  onPress: () => void;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { members } = useText();
  const name = getMemberName(member);
  const isSelf = useMember().id === member.id;
  return (
    <RowGroup>
      <Row
        title={isSelf ? members.you(name) : name}
        leading={<Avatar name={name} />}
        trailing={member.status === 'active' ? undefined : <MemberStatusBadge status={member.status} />}
        {...rowProps}
      />
    </RowGroup>
  );
}
