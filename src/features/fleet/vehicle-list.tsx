import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import { DueDocumentBadges } from './due-document-badges';

function VehicleRow({ vehicle }: { vehicle: Schemas['Vehicle'] }): ReactElement {
  const { fleet, common } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={vehicle.reg_no}
        subtitle={joinDetails(vehicle.type, common.seats(vehicle.seats), format.distance(vehicle.odometer_km))}
        icon="directions-car"
        tone={vehicle.active ? 'primary' : 'muted'}
        trailing={vehicle.active ? undefined : <Badge tone="muted" label={fleet.vehicles.inactive} />}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      >
        {vehicle.active && <DueDocumentBadges dates={vehicle} />}
      </Row>
    </RowGroup>
  );
}

export function VehicleList({ searchQuery, onAdd }: { searchQuery?: string; onAdd: () => void }): ReactElement {
  const labels = useText().fleet.vehicles;
  const list = usePagedList('/vehicles', { query: { q: searchQuery } });

  const emptyState = (
    <EmptyState
      icon="directions-car"
      title={labels.empty}
      message={labels.emptyMessage}
      action={{ label: labels.add, icon: 'add', onPress: onAdd }}
    />
  );
  return (
    <QueryList
      list={list}
      getKey={(vehicle) => vehicle.id}
      renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
      empty={searchQuery ? <NoMatchState /> : emptyState}
    />
  );
}
