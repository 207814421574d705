import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { BarPlot } from './bar-plot';

type Bucket = Schemas['EarningsBucket'];

/** Future days or months are drawn only to fill this many columns. */
const MIN_COLUMN_COUNT = 7;

const AXES = {
  day: { maxLabelCount: 11, labelPattern: 'D', namePattern: 'ddd, D MMM' },
  month: { maxLabelCount: 7, labelPattern: 'MMM', namePattern: 'MMMM YYYY' },
};

function LegendItem({ label, swatchClassName }: { label: string; swatchClassName: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-sm ${swatchClassName}`} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function EarningsChart({ earnings }: { earnings: Schemas['Earnings'] }): ReactElement {
  const text = useText().earnings;
  const format = useFormat();
  const axis = AXES[earnings.granularity];
  const today = format.localDate();
  const buckets = earnings.buckets.filter((bucket, index) => bucket.from <= today || index < MIN_COLUMN_COUNT);
  const labelInterval = Math.ceil(buckets.length / axis.maxLabelCount);

  const [selectedIndex, setSelectedIndex] = useState(() =>
    buckets.map((bucket) => Number(bucket.revenue) !== 0 || Number(bucket.expenses) !== 0).lastIndexOf(true),
  );
  const selectedBucket = buckets[selectedIndex];
  const getName = (bucket: Bucket): string => format.datePattern(bucket.from, axis.namePattern);

  const columns = buckets.map((bucket, index) => ({
    key: bucket.from,
    axisLabel: index % labelInterval === 0 ? format.datePattern(bucket.from, axis.labelPattern) : '',
    accessibilityLabel: text.describeBucket(
      getName(bucket),
      format.shortMoney(bucket.revenue),
      format.shortMoney(bucket.expenses),
    ),
    revenue: Number(bucket.revenue),
    expenses: Number(bucket.expenses),
  }));

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="heading" variant="rowTitle" className="grow">
          {text.chartTitles[earnings.granularity]}
        </Text>
        <LegendItem label={text.revenue} swatchClassName="bg-primary" />
        <LegendItem label={text.expenses} swatchClassName="bg-accent" />
      </View>
      <BarPlot columns={columns} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {selectedBucket && (
        <>
          <Divider />
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
            <Text variant="label">{getName(selectedBucket)}</Text>
            <Text variant="caption">
              {text.tripTotals(format.shortMoney(selectedBucket.revenue), format.shortMoney(selectedBucket.expenses))}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
