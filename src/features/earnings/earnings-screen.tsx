import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api/use-api-query';
import { usePagedList } from '@/api/use-paged-list';
import { HeaderFigure } from '@/components/header-figure';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { CustomPeriodSheet } from './custom-period-sheet';
import { EarningsSummary } from './earnings-summary';
import { ExportSheet } from './export-sheet';
import { formatRange, getPeriodAround, shiftPeriod, type Period } from './period';
import { TripEarningsRow } from './trip-earnings-row';

const UNITS: Period['unit'][] = ['day', 'week', 'month', 'year', 'custom'];
const PERIOD_BUTTONS_WIDTH = 100;

function EarningsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-row gap-2.5">
        <SkeletonBlock className="h-16 flex-1 rounded-2xl" />
        <SkeletonBlock className="h-16 flex-1 rounded-2xl" />
      </View>
      <SkeletonBlock className="h-60 rounded-2xl" />
      <SkeletonBlock className="h-40 rounded-2xl" />
    </Skeleton>
  );
}

export function EarningsScreen(): ReactElement {
  const text = useText().earnings;
  const format = useFormat();
  const today = format.localDate();
  const [period, setPeriod] = useState(() => getPeriodAround(today, 'month'));
  const [openSheet, setOpenSheet] = useState<'dates' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const range = { from: period.from, to: period.to };
  const earnings = useApiQuery('/earnings', { query: range });
  const trips = usePagedList('/earnings/trips', { query: range });

  return (
    <Screen
      title={text.title}
      subtitle={formatRange(range, format)}
      actions={
        <IconButton
          icon="ios-share"
          label={text.export.title}
          variant="header"
          onPress={() => setOpenSheet('export')}
        />
      }
      headerContent={
        <View className="flex-row flex-wrap items-end justify-between">
          <HeaderFigure
            label={text.net}
            value={earnings.data && format.money(earnings.data.net)}
            hasError={Boolean(earnings.error)}
            reservedWidth={PERIOD_BUTTONS_WIDTH}
          />
          <View className="ml-auto flex-row gap-2">
            <IconButton
              icon="chevron-left"
              label={text.previousPeriod}
              variant="header"
              onPress={() => setPeriod(shiftPeriod(period, -1))}
            />
            <IconButton
              icon="chevron-right"
              label={text.nextPeriod}
              variant="header"
              onPress={() => setPeriod(shiftPeriod(period, 1))}
            />
          </View>
        </View>
      }
    >
      <View className="px-4 pt-3">
        <ChipGroup
          label={text.period}
          layout="scroll"
          options={UNITS.map((unit) => ({ value: unit, label: text.units[unit] }))}
          value={period.unit}
          onChange={(unit) => (unit === 'custom' ? setOpenSheet('dates') : setPeriod(getPeriodAround(today, unit)))}
        />
      </View>
      <QueryList
        // A new period resets the scroll position and the chart's selection.
        key={`${range.from}:${range.to}`}
        list={{
          ...trips,
          data: earnings.data && trips.data,
          error: earnings.error ?? trips.error,
          refetch: () => Promise.all([earnings.refetch(), trips.refetch()]),
        }}
        header={earnings.data && <EarningsSummary earnings={earnings.data} />}
        getKey={(trip) => trip.trip_id}
        renderItem={(trip) => <TripEarningsRow trip={trip} />}
        empty={<EmptyState icon="bar-chart" tone="muted" {...text.empty} />}
        skeleton={<EarningsSkeleton />}
      />
      {openSheet === 'dates' && (
        <CustomPeriodSheet
          range={range}
          onClose={closeSheet}
          onSubmit={(customRange) => {
            setPeriod({ unit: 'custom', ...customRange });
            closeSheet();
          }}
        />
      )}
      {openSheet === 'export' && <ExportSheet range={range} onClose={closeSheet} />}
    </Screen>
  );
}
