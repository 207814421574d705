import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { HeaderFigure } from '@/components/header-figure';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember } from '@/session/use-session';

const MAX_DRIVERS_WITHOUT_SEARCH = 8;

function BalanceRow({ member, onPress }: { member: Schemas['CashBalance']; onPress: () => void }): ReactElement {
  const text = useText().cash;
  const format = useFormat();
  const balance = Big(member.balance);
  const unsettledState = balance.gt(0) ? text.holds : text.owed;

  return (
    <RowGroup>
      <Row
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={joinDetails(
          balance.eq(0) ? text.settled : unsettledState,
          member.status === 'deactivated' && text.deactivated,
        )}
        trailing={
          <Text variant="rowTitle" color={balance.lt(0) ? 'warning' : 'foreground'}>
            {format.shortMoney(balance)}
          </Text>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function DriverCashScreen({ navigation }: ScreenPropsOf<'DriverCash'>): ReactElement {
  const text = useText().cash;
  const format = useFormat();
  const isOwner = hasAccess(useMember(), 'owner');
  const [searchText, setSearchText] = useState('');
  const { data: summary, error, refetch } = useApiQuery('/cash', {});
  const members = summary?.members.filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()));
  const addDriver = {
    label: text.addDriver,
    icon: 'add' as const,
    onPress: () => navigation.navigate('MemberForm', { role: 'driver' }),
  };

  return (
    <Screen
      title={text.title}
      headerContent={
        <View>
          <HeaderFigure
            label={text.heldByDrivers}
            value={summary && format.money(summary.held_amount)}
            hasError={Boolean(error)}
          />
          {summary && Big(summary.owed_amount).gt(0) && (
            <Text variant="caption" color="on-header-muted">
              {text.owedToDrivers(format.money(summary.owed_amount))}
            </Text>
          )}
        </View>
      }
    >
      {summary && summary.members.length > MAX_DRIVERS_WITHOUT_SEARCH && (
        <View className="px-4 pt-4">
          <SearchField label={text.searchDrivers} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <QueryList
        list={{ data: members, error, refetch }}
        getKey={(member) => member.member_id}
        renderItem={(member) => (
          <BalanceRow
            member={member}
            onPress={() => navigation.navigate('CashLedger', { memberId: member.member_id })}
          />
        )}
        empty={
          searchText ? (
            <NoMatchState />
          ) : (
            <EmptyState icon="account-balance-wallet" {...text.noDrivers} action={isOwner ? addDriver : undefined} />
          )
        }
      />
    </Screen>
  );
}
