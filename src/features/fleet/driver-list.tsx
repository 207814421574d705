import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { MemberRow } from '@/features/members/member-row';
import { useText } from '@/locales/use-text';

import { DueDocumentBadges } from './due-document-badges';

/** Lists the members who drive. `onAdd` is absent for an Admin, who cannot add members. */
export function DriverList({ searchQuery, onAdd }: { searchQuery?: string; onAdd?: () => void }): ReactElement {
  const labels = useText().fleet.drivers;
  const navigation = useNavigation();
  const list = usePagedList('/members', { query: { q: searchQuery, can_drive: true } });

  const emptyState = (
    <EmptyState
      icon="badge"
      title={onAdd ? labels.empty : labels.emptyForAdmin}
      message={onAdd ? labels.emptyMessage : labels.emptyForAdminMessage}
      action={onAdd && { label: labels.add, icon: 'add', onPress: onAdd }}
    />
  );
  return (
    <QueryList
      list={list}
      getKey={(driver) => driver.id}
      renderItem={(driver) => (
        <MemberRow
          member={driver}
          subtitle={driver.licence_no ? labels.licenceSummary(driver.licence_no) : labels.noLicence}
          onPress={() => navigation.navigate('DriverDetail', { memberId: driver.id })}
        >
          {driver.status !== 'deactivated' && <DueDocumentBadges dates={driver} />}
        </MemberRow>
      )}
      empty={searchQuery ? <NoMatchState /> : emptyState}
    />
  );
}
