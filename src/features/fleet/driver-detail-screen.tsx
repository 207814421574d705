import { useState, type ReactElement } from 'react';

import { useApiQuery } from '@/api/use-api-query';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { MemberPhoneRow } from '@/features/members/member-phone-row';
import { joinDetails } from '@/lib/join-details';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember } from '@/session/use-session';

import { DocumentRow } from './document-row';
import { LicenceSheet } from './licence-sheet';
import { RecentTrips } from './recent-trips';

export function DriverDetailScreen({ route, navigation }: ScreenPropsOf<'DriverDetail'>): ReactElement {
  const { memberId } = route.params;
  const { fleet, members, common } = useText();
  const labels = fleet.drivers;
  const isOwner = hasAccess(useMember(), 'owner');
  const query = useApiQuery('/members/{id}', { path: { id: memberId } });
  const [isEditingLicence, setIsEditingLicence] = useState(false);
  const editLicence = (): void => setIsEditingLicence(true);

  return (
    <Screen
      title={query.data ? getMemberName(query.data) : labels.title}
      subtitle={query.data && joinDetails(common.roles[query.data.role], members.statuses[query.data.status])}
    >
      <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
        {(driver) => (
          <ScrollPage onRefresh={query.refetch}>
            {driver.status === 'invited' && (
              <Banner
                tone="warning"
                icon="schedule-send"
                title={members.invitation.pending}
                message={labels.invitedMessage}
              />
            )}
            <RowGroup>
              <MemberPhoneRow member={driver} />
              <Row
                icon="payments"
                title={labels.cash}
                subtitle={labels.cashDescription}
                onPress={() => navigation.navigate('CashLedger', { memberId })}
              />
              {isOwner && (
                <Row
                  icon="manage-accounts"
                  title={labels.membership}
                  subtitle={labels.membershipDescription}
                  onPress={() => navigation.navigate('MemberDetail', { memberId }, { pop: true })}
                />
              )}
            </RowGroup>
            <SectionHeader title={labels.licence} action={{ label: common.edit, onPress: editLicence }} />
            <RowGroup>
              <DocumentRow
                field="licence_expiry"
                title={driver.licence_no ?? labels.noLicence}
                expiryDate={driver.licence_expiry}
                onPress={editLicence}
              />
            </RowGroup>
            <RecentTrips driverId={memberId} />
            {isEditingLicence && <LicenceSheet driver={driver} onClose={() => setIsEditingLicence(false)} />}
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
