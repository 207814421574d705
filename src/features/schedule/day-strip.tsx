import type { ReactElement } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { addDays, parseDate } from '@/lib/time-zone';
import { useText } from '@/locales/use-text';

const DAYS_PER_PAGE = 7;
const PAGES_EACH_SIDE = 8;
const PAGE_OFFSETS = Array.from({ length: 2 * PAGES_EACH_SIDE + 1 }, (_, index) => index - PAGES_EACH_SIDE);

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({ date, isSelected, isToday, onPress }: DayButtonProps): ReactElement {
  const format = useFormat();
  return (
    <Pressable
      role="radio"
      aria-label={format.weekdayDate(date)}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 px-0.5 active:opacity-60"
    >
      <View
        className={mergeClasses(
          'min-h-12 items-center justify-center rounded-xl',
          isToday && 'bg-white/15',
          isSelected && 'bg-on-header',
        )}
      >
        <Text variant="caption" color={isSelected ? 'header' : 'on-header-muted'} maxFontSizeMultiplier={1.2}>
          {format.datePattern(date, 'ddd')}
        </Text>
        <Text variant="rowTitle" color={isSelected ? 'header' : 'on-header'} maxFontSizeMultiplier={1.2}>
          {format.datePattern(date, 'D')}
        </Text>
      </View>
    </Pressable>
  );
}

interface DayStripProps {
  today: string;
  date: string;
  onSelect: (date: string) => void;
}

/** Swipeable pages of seven days. Pages are counted from today, so the coming week is in view at first. */
export function DayStrip({ today, date, onSelect }: DayStripProps): ReactElement {
  const { schedule } = useText();
  const { width } = useWindowDimensions();
  const pageNumber = Math.floor(parseDate(date).diff(parseDate(today), 'day') / DAYS_PER_PAGE);
  const firstDate = addDays(today, pageNumber * DAYS_PER_PAGE);

  const renderPage = (pageOffset: number): ReactElement => (
    <View
      role="radiogroup"
      aria-label={schedule.day}
      className={mergeClasses('flex-row', width < 360 ? 'px-1.5' : 'px-3.5')}
      style={{ width }}
    >
      {Array.from({ length: DAYS_PER_PAGE }, (_, dayIndex) => {
        const day = addDays(firstDate, pageOffset * DAYS_PER_PAGE + dayIndex);
        return (
          <DayButton
            key={day}
            date={day}
            isSelected={day === date}
            isToday={day === today}
            onPress={() => onSelect(day)}
          />
        );
      })}
    </View>
  );

  return (
    <FlatList
      key={firstDate}
      horizontal
      pagingEnabled
      data={PAGE_OFFSETS}
      keyExtractor={String}
      renderItem={({ item }) => renderPage(item)}
      getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
      initialScrollIndex={PAGES_EACH_SIDE}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    />
  );
}
