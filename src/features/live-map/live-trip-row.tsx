import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import { formatCoordinates } from './format-coordinates';
import { PositionStatus } from './position-status';
import { usePositionState } from './use-position-state';

export const POSITION_TONES = { live: 'success', stale: 'warning', not_shared: 'muted' } as const;

/** A trip's last position as text, which needs no map key and no tiles. */
export function LiveTripRow({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  const { common } = useText();
  const state = usePositionState(trip);
  return (
    <RowGroup>
      <Row
        icon="directions-car"
        tone={POSITION_TONES[state.status]}
        title={joinDetails(trip.vehicle?.reg_no, trip.driver?.name)}
        onPress={onPress}
      >
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(trip.number, common.route(trip.pickup, trip.drop))}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <PositionStatus trip={trip} />
          {state.status !== 'not_shared' && <Text variant="caption">{formatCoordinates(state.position)}</Text>}
        </View>
      </Row>
    </RowGroup>
  );
}
