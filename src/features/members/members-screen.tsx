import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { Banner } from '@/components/ui/banner';
import { ChipGroup } from '@/components/ui/chips';
import { NoMatchState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { MemberRow } from './member-row';

const STATUSES = ['active', 'invited', 'deactivated'] as const;

export function MembersScreen({ navigation }: ScreenPropsOf<'Members'>): ReactElement {
  const { members, common } = useText();
  const [statusFilter, setStatusFilter] = useState<Member['status'] | 'all'>('all');
  const { field: searchField, query: q } = useSearch();
  const status = statusFilter === 'all' ? undefined : statusFilter;
  const list = usePagedList('/members', { query: { q, status } });
  const isOnlyMember = !q && !status && list.items.length === 1;
  const addMember = (): void => navigation.navigate('MemberForm');

  const describeMember = ({ role, name, email }: Member): string =>
    // Without a name, the e-mail address is already the title.
    joinDetails(common.roles[role], name && (email ?? members.noEmail));

  return (
    <Screen
      title={members.title}
      headerContent={<SearchField label={members.search} {...searchField} />}
      actions={<IconButton icon="add" variant="accent" label={members.add} onPress={addMember} />}
    >
      <View className="px-4 pt-3">
        <ChipGroup
          layout="scroll"
          label={members.statusFilter}
          options={[
            { value: 'all', label: common.all },
            ...STATUSES.map((value) => ({ value, label: members.statuses[value] })),
          ]}
          value={statusFilter}
          onChange={setStatusFilter}
        />
      </View>
      <QueryList
        list={list}
        header={
          isOnlyMember ? (
            <Banner
              tone="info"
              icon="group-add"
              {...members.alone}
              action={{ label: common.add, onPress: addMember }}
            />
          ) : undefined
        }
        getKey={(member) => member.id}
        renderItem={(member) => (
          <MemberRow
            member={member}
            subtitle={describeMember(member)}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        )}
        empty={<NoMatchState />}
      />
    </Screen>
  );
}
