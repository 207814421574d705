import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Member } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { joinDetails } from '@/lib/join-details';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember } from '@/session/use-session';

import { CanDriveRow } from './can-drive-row';
import { InvitationCard } from './invitation-card';
import { MemberActivationButton } from './member-activation-button';
import { MemberDetailsSheet } from './member-details-sheet';
import { MemberPhoneRow } from './member-phone-row';
import { RoleRow } from './role-row';

function MemberSections({ member }: { member: Member }): ReactElement {
  const { members } = useText();
  const labels = members.detail;
  const navigation = useNavigation();
  const isSelf = useMember().id === member.id;
  const memberId = member.id;

  return (
    <>
      {member.status === 'deactivated' && (
        <Banner tone="muted" icon="block" title={labels.deactivatedTitle} message={labels.deactivatedMessage} />
      )}
      <InvitationCard member={member} />
      <RowGroup>
        <Row
          icon="mail"
          tone={member.email ? 'primary' : 'muted'}
          title={member.email ?? members.noEmail}
          subtitle={members.email}
        />
        <MemberPhoneRow member={member} />
      </RowGroup>
      <SectionHeader title={labels.access} />
      <RowGroup>
        <RoleRow member={member} />
        {member.role !== 'driver' && <CanDriveRow member={member} />}
      </RowGroup>
      {member.status !== 'invited' && (
        <>
          <SectionHeader title={labels.records} />
          <RowGroup>
            {member.can_drive && (
              <Row
                icon="badge"
                title={labels.driverRecord}
                onPress={() => navigation.navigate('DriverDetail', { memberId }, { pop: true })}
              />
            )}
            <Row icon="history" title={labels.activity} onPress={() => navigation.navigate('Activity', { memberId })} />
          </RowGroup>
          {!isSelf && <MemberActivationButton member={member} />}
        </>
      )}
    </>
  );
}

export function MemberDetailScreen({ route }: ScreenPropsOf<'MemberDetail'>): ReactElement {
  const { members, common } = useText();
  const query = useApiQuery('/members/{id}', { path: { id: route.params.memberId } });
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen
      title={query.data ? getMemberName(query.data) : members.detail.title}
      subtitle={query.data && joinDetails(common.roles[query.data.role], members.statuses[query.data.status])}
      actions={
        query.data && (
          <IconButton icon="edit" variant="header" label={members.detail.edit} onPress={() => setIsEditing(true)} />
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
        {(member) => (
          <ScrollPage onRefresh={query.refetch}>
            <MemberSections member={member} />
            {isEditing && <MemberDetailsSheet member={member} onClose={() => setIsEditing(false)} />}
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
