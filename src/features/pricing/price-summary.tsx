import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { LineRow } from './line-row';
import { PriceBreakdown } from './price-breakdown';
import type { PriceValues } from './price-schema';

/** The saved price of a quotation or trip. */
export function PriceSummary({ price }: { price: PriceValues & { total: string } }): ReactElement {
  const { pricing } = useText();
  const format = useFormat();
  return (
    <RowGroup>
      {price.items.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <View className="px-3.5 py-3">
        <PriceBreakdown price={price} />
        <ValueRow isTotal label={pricing.total} value={format.money(price.total)} />
      </View>
    </RowGroup>
  );
}
