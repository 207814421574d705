import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Tabs } from '@/components/ui/tabs';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useMember } from '@/session/use-session';

import { DriverList } from './driver-list';
import { VehicleList } from './vehicle-list';

const TAB_NAMES = ['vehicles', 'drivers'] as const;

export function FleetScreen({ route, navigation }: ScreenPropsOf<'Fleet'>): ReactElement {
  const { fleet } = useText();
  const isOwner = hasAccess(useMember(), 'owner');
  const search = useSearch();
  const tab = route.params?.tab === 'drivers' ? 'drivers' : 'vehicles';

  const addVehicle = (): void => navigation.navigate('VehicleForm');
  const addDriver = isOwner ? (): void => navigation.navigate('MemberForm', { role: 'driver' }) : undefined;
  const addRecord = tab === 'vehicles' ? addVehicle : addDriver;

  return (
    <Screen
      title={fleet.title}
      headerContent={<SearchField label={fleet[tab].search} {...search.field} />}
      actions={addRecord && <IconButton icon="add" variant="accent" label={fleet[tab].add} onPress={addRecord} />}
    >
      <Tabs
        options={TAB_NAMES.map((name) => ({ value: name, label: fleet.tabs[name] }))}
        value={tab}
        onChange={(name) => {
          search.field.onChange('');
          navigation.setParams({ tab: name });
        }}
      />
      {tab === 'vehicles' ? (
        <VehicleList searchQuery={search.query} onAdd={addVehicle} />
      ) : (
        <DriverList searchQuery={search.query} onAdd={addDriver} />
      )}
    </Screen>
  );
}
