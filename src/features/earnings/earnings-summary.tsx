import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { MeterRow } from '@/components/ui/meter-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import type { Tone } from '@/theme/use-colors';

import { EarningsChart } from './earnings-chart';
import { VehicleDistances } from './vehicle-distances';

interface EarningsProps {
  earnings: Schemas['Earnings'];
}

interface TotalTileProps {
  label: string;
  amount: string;
  icon: IconName;
  tone: Tone;
}

function TotalTile({ label, amount, icon, tone }: TotalTileProps): ReactElement {
  const value = useFormat().shortMoney(amount);
  return (
    <Card className="min-w-[45%] grow p-3">
      <View accessible role="group" aria-label={`${label} ${value}`} className="flex-row items-center gap-2.5">
        <IconTile name={icon} tone={tone} />
        <View>
          <Text variant="rowTitle">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      </View>
    </Card>
  );
}

/** Explains revenue when it is more than a sum of fares. */
function RevenueDetails({ earnings }: EarningsProps): ReactElement | null {
  const text = useText().earnings;
  const format = useFormat();
  const hasRefunds = Big(earnings.refunds).gt(0);
  const hasFees = Big(earnings.cancellation_fees).gt(0);
  if (!hasRefunds && !hasFees) return null;

  return (
    <Card className="gap-1">
      <SectionHeader title={text.revenueDetails} />
      <ValueRow label={text.payments} value={format.money(earnings.payments)} />
      {hasRefunds && <ValueRow label={text.refunds} value={format.money(Big(earnings.refunds).neg())} />}
      {hasFees && (
        <View className="mt-1 border-t border-border pt-2">
          <ValueRow label={text.cancellationFees} value={format.money(earnings.cancellation_fees)} />
          <Text variant="caption">{text.cancellationFeesHint}</Text>
        </View>
      )}
    </Card>
  );
}

function CategoryExpenses({ earnings }: EarningsProps): ReactElement {
  const { earnings: text, entries } = useText();
  const format = useFormat();
  return (
    <Card className="gap-2">
      <SectionHeader title={text.byCategory} />
      {earnings.categories.map(({ category, amount }) => (
        <MeterRow
          key={category}
          label={entries.categories[category]}
          value={format.shortMoney(amount)}
          fraction={Number(amount) / Number(earnings.expenses)}
          color="accent"
        />
      ))}
    </Card>
  );
}

/** Everything above the list of trips. */
export function EarningsSummary({ earnings }: EarningsProps): ReactElement {
  const text = useText().earnings;
  const hasMoney = earnings.trip_count > 0;

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <TotalTile label={text.revenue} amount={earnings.revenue} icon="south-west" tone="success" />
        <TotalTile label={text.expenses} amount={earnings.expenses} icon="north-east" tone="warning" />
      </View>
      {hasMoney && earnings.buckets.length > 1 && <EarningsChart earnings={earnings} />}
      <RevenueDetails earnings={earnings} />
      {earnings.categories.length > 0 && <CategoryExpenses earnings={earnings} />}
      {earnings.vehicles.length > 0 && <VehicleDistances vehicles={earnings.vehicles} />}
      {hasMoney && (
        <View className="flex-row items-center justify-between pt-1">
          <SectionHeader title={text.trips} />
          <Text variant="caption">{text.tripCount(earnings.trip_count)}</Text>
        </View>
      )}
    </>
  );
}
