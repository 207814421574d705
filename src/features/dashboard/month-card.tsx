import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HeaderFigure } from '@/components/header-figure';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
/** The card's padding and the narrowest legible sparkline. */
const MIN_SPARKLINE_SPACE = 72;

/** The revenue of the last days, with today's in gold. */
function Sparkline({ days }: { days: Schemas['EarningsBucket'][] }): ReactElement {
  const maxRevenue = Math.max(1, ...days.map((day) => Number(day.revenue)));
  return (
    <View aria-hidden className="h-11 max-w-24 flex-1 flex-row items-end justify-between gap-1">
      {days.map((day, index) => (
        <View
          key={day.from}
          className={mergeClasses(
            'max-w-2 flex-1 rounded-[3px]',
            index === days.length - 1 ? 'bg-accent' : 'bg-white/30',
          )}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (Number(day.revenue) / maxRevenue) * MAX_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}

export function MonthCard({ dashboard }: { dashboard: Schemas['Dashboard'] | undefined }): ReactElement {
  const text = useText().dashboard;
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Earnings')}
      className="flex-row items-center justify-between gap-3 rounded-2xl bg-header-raised px-3.5 pb-2 pt-3 active:opacity-80"
    >
      <View className="shrink">
        <HeaderFigure
          label={text.netEarningsIn(format.datePattern(dashboard?.date ?? format.localDate(), 'MMMM'))}
          value={dashboard && format.shortMoney(dashboard.month.net)}
          reservedWidth={MIN_SPARKLINE_SPACE}
        />
      </View>
      {dashboard && <Sparkline days={dashboard.recent_days} />}
    </Pressable>
  );
}
