import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { RateSheet } from './rate-sheet';

export function SavedRatesScreen(): ReactElement {
  const { rates } = useText();
  const format = useFormat();
  const savedRates = useFullList('/saved-rates');
  const [sheet, setSheet] = useState<{ savedRate?: Schemas['SavedRate'] } | null>(null);
  const addAction = { label: rates.newRate, icon: 'add', onPress: () => setSheet({}) } as const;

  return (
    <Screen title={rates.title} subtitle={rates.subtitle} actions={<IconButton variant="accent" {...addAction} />}>
      <QueryList
        list={savedRates}
        getKey={(savedRate) => savedRate.id}
        empty={<EmptyState icon="sell" {...rates.empty} action={addAction} />}
        renderItem={(savedRate) => (
          <RowGroup>
            <Row
              icon={savedRate.vehicle_type ? 'directions-car' : 'sell'}
              title={savedRate.description}
              subtitle={savedRate.vehicle_type ?? rates.anyVehicle}
              trailing={<Text variant="rowTitle">{format.shortMoney(savedRate.rate)}</Text>}
              onPress={() => setSheet({ savedRate })}
            />
          </RowGroup>
        )}
      />
      {sheet && <RateSheet savedRate={sheet.savedRate} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
