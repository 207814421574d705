import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { usePositionState, type PositionedTrip } from './use-position-state';

/** Says how old an in-progress trip's position is, or that there is none. */
export function PositionStatus({ trip }: { trip: PositionedTrip }): ReactElement {
  const { liveMap } = useText();
  const format = useFormat();
  const state = usePositionState(trip);

  if (state.status === 'not_shared') {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="location-off" size={14} color="muted" />
        <Text variant="caption" className="shrink">
          {liveMap.notShared}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {state.status === 'stale' ? (
        <Badge tone="warning" label={liveMap.stale} />
      ) : (
        <View className="h-2 w-2 rounded-full bg-success" />
      )}
      <Text variant="caption">
        {state.ageMs < 60_000 ? liveMap.updatedNow : liveMap.updatedAgo(format.duration(state.ageMs))}
      </Text>
    </View>
  );
}
