import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import { ChipRow } from '@/components/ui/chip-row';
import { Chip } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import { selectRatesForVehicle } from './saved-rates';

const MAX_SHORTCUT_COUNT = 6;

interface RateShortcutsProps {
  vehicleType: string;
  onSelect: (savedRate: Schemas['SavedRate']) => void;
}

/** The saved rates that suit `vehicleType`, one tap each. The others are in a sheet. */
export function RateShortcuts({ vehicleType, onSelect }: RateShortcutsProps): ReactElement | null {
  const { rates } = useText();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedRates = useFullList('/saved-rates').data ?? [];
  if (savedRates.length === 0) return null;

  const shortcuts = selectRatesForVehicle(savedRates, vehicleType).slice(0, MAX_SHORTCUT_COUNT);
  const selectRateById = (rateId: string): void => {
    const savedRate = savedRates.find(({ id }) => id === rateId);
    if (savedRate) onSelect(savedRate);
  };

  return (
    <View className="gap-1">
      <Text variant="label">{rates.title}</Text>
      <ChipRow>
        {savedRates.length > shortcuts.length && (
          <Chip icon="search" label={rates.allRates} onPress={() => setIsSheetOpen(true)} />
        )}
        {shortcuts.map((savedRate) => (
          <Chip
            key={savedRate.id}
            icon="add"
            label={joinDetails(savedRate.description, format.shortMoney(savedRate.rate))}
            onPress={() => onSelect(savedRate)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet
          title={rates.title}
          options={savedRates.map(({ id, description, rate, vehicle_type }) => ({
            value: id,
            label: description,
            description: joinDetails(format.shortMoney(rate), vehicle_type ?? rates.anyVehicle),
          }))}
          value={null}
          onSelect={selectRateById}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
