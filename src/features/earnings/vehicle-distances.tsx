import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/card';
import { MeterRow } from '@/components/ui/meter-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

const MAX_CARD_ROW_COUNT = 5;

type VehicleDistance = Schemas['VehicleDistance'];

/** `vehicles` is ordered by distance, longest first. */
export function VehicleDistances({ vehicles }: { vehicles: VehicleDistance[] }): ReactElement {
  const { common, earnings: text } = useText();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxDistanceKm = vehicles[0]?.distance_km || 1;
  const viewAll = { label: common.viewAll, onPress: () => setIsSheetOpen(true) };

  const renderVehicle = ({ vehicle_id, reg_no, distance_km }: VehicleDistance): ReactElement => (
    <MeterRow
      key={vehicle_id}
      label={reg_no}
      value={format.distance(distance_km)}
      fraction={distance_km / maxDistanceKm}
    />
  );

  return (
    <Card className="gap-2">
      <SectionHeader title={text.byVehicle} action={vehicles.length > MAX_CARD_ROW_COUNT ? viewAll : undefined} />
      {vehicles.slice(0, MAX_CARD_ROW_COUNT).map(renderVehicle)}
      {isSheetOpen && (
        <Sheet title={text.byVehicle} layout="list" onClose={() => setIsSheetOpen(false)}>
          <VirtualList
            data={vehicles}
            keyExtractor={(vehicle) => vehicle.vehicle_id}
            renderItem={({ item }) => <View className="px-4 py-2">{renderVehicle(item)}</View>}
          />
        </Sheet>
      )}
    </Card>
  );
}
