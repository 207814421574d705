import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { MemberRow } from '@/features/members/member-row';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';

import { DueDocumentBadges } from './due-document-badges';

/** Lists the members who drive. `onAdd` is absent for an Admin, who cannot add members. */
export function DriverList({ onAdd }: { onAdd?: () => void }): ReactElement {
  const labels = useText().fleet.drivers;
  const navigation = useNavigation();
  const { field: searchField, query: q } = useSearch();
  const list = usePagedList('/members', { query: { q, can_drive: true } });

  const emptyState = (
    <EmptyState
      icon="badge"
      title={onAdd ? labels.empty : labels.emptyForAdmin}
      message={onAdd ? labels.emptyMessage : labels.emptyForAdminMessage}
      action={onAdd && { label: labels.add, icon: 'add', onPress: onAdd }}
    />
  );
  return (
    <>
      <View className="px-4 pt-3">
        <SearchField label={labels.search} {...searchField} />
      </View>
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
        empty={q ? <NoMatchState /> : emptyState}
      />
    </>
  );
}
