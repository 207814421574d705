import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/class-names';
import { useText } from '@/locales/use-text';
import { useOrganization } from '@/session/use-session';

import { abbreviateTick, calculateTicks } from './chart-scale';

const PLOT_HEIGHT = 128;
const MIN_BAR_HEIGHT = 2;
const TICK_LABEL_HEIGHT = 17;

export interface PlotColumn {
  key: string;
  /** Empty where the axis has no room for it. */
  axisLabel: string;
  accessibilityLabel: string;
  revenue: number;
  expenses: number;
}

interface BarPlotProps {
  columns: PlotColumn[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Pairs of bars on a value axis. Columns are too narrow to be buttons, so a touch selects the one under it. */
export function BarPlot({ columns, selectedIndex, onSelect }: BarPlotProps): ReactElement {
  const { abbreviations } = useText().earnings;
  const { currency } = useOrganization();
  const plotWidth = useRef(1);

  const ticks = calculateTicks(columns.flatMap(({ revenue, expenses }) => [revenue, expenses]));
  const axisMin = Math.min(...ticks);
  const pixelsPerUnit = PLOT_HEIGHT / (Math.max(...ticks) - axisMin);
  const getOffset = (value: number): number => (value - axisMin) * pixelsPerUnit;
  const getBarStyle = (value: number): ViewStyle => ({
    marginBottom: getOffset(Math.min(0, value)),
    height: value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.abs(value) * pixelsPerUnit),
  });

  const selectTouchedColumn = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX / plotWidth.current) * columns.length);
    onSelect(Math.min(columns.length - 1, Math.max(0, index)));
  };

  return (
    <View className="pt-2">
      <View style={{ height: PLOT_HEIGHT }}>
        {ticks.map((tick) => (
          <View
            key={tick}
            aria-hidden
            className="absolute inset-x-0 flex-row items-center"
            style={{ bottom: getOffset(tick) - TICK_LABEL_HEIGHT / 2, height: TICK_LABEL_HEIGHT }}
          >
            <Text variant="caption" maxFontSizeMultiplier={1} className="w-10">
              {abbreviateTick(tick, currency, abbreviations)}
            </Text>
            <View className="h-px flex-1 bg-border" />
          </View>
        ))}
        <View
          testID="bar-plot"
          className="ml-10 flex-1 flex-row"
          pointerEvents="box-only"
          onLayout={({ nativeEvent }) => (plotWidth.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedColumn}
          onResponderMove={selectTouchedColumn}
        >
          {columns.map((column, index) => (
            <View
              key={column.key}
              accessible
              role="img"
              aria-label={column.accessibilityLabel}
              className={mergeClasses(
                'flex-1 flex-row items-end justify-center gap-px rounded-t-md',
                index === selectedIndex ? 'bg-muted-tint' : 'bg-transparent',
              )}
            >
              <View className="w-1/3 max-w-4 rounded-[3px] bg-primary" style={getBarStyle(column.revenue)} />
              <View className="w-1/3 max-w-4 rounded-[3px] bg-accent" style={getBarStyle(column.expenses)} />
            </View>
          ))}
        </View>
      </View>
      <View aria-hidden className="ml-10 mt-1 h-5 flex-row">
        {columns.map((column) => (
          <View key={column.key} className="flex-1 items-center">
            <Text variant="caption" maxFontSizeMultiplier={1} className="absolute w-12 text-center">
              {column.axisLabel}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
