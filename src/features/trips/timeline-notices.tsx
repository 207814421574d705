import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { FigureRow } from '@/components/figure-row';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { LocationBanner } from '@/features/location/location-banner';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

import { describeWarning } from './assignment-options';
import { describeBalance } from './balance';
import { hasNotStarted } from './trip-rules';
import { isOverdue } from './trip-status';

function TripSummary({ trip }: { trip: Trip }): ReactElement | null {
  const text = useText();
  const format = useFormat();
  const { timeline } = text.trips;
  const { distance_km, started_at, ended_at } = trip;
  if (distance_km === null || started_at === null || ended_at === null) return null;
  return (
    <Card className="mb-2 p-0">
      <FigureRow
        figures={[
          { label: timeline.distance, value: format.distance(distance_km) },
          { label: timeline.duration, value: format.duration(Date.parse(ended_at) - Date.parse(started_at)) },
          describeBalance(trip, text, format),
        ]}
      />
    </Card>
  );
}

function StatusBanner({ trip }: { trip: Trip }): ReactElement | null {
  const text = useText();
  const format = useFormat();
  const nowMs = useNow();
  const { timeline, warnings } = text.trips;
  if (trip.status === 'closed') {
    return <Banner tone="muted" icon="lock" title={timeline.closed} message={timeline.closedMessage} />;
  }
  if (isOverdue(trip, nowMs)) {
    const title = timeline.overdue(format.duration(nowMs - Date.parse(trip.end_at)));
    return (
      <Banner
        tone="warning"
        icon="timer"
        title={title}
        message={timeline.overdueMessage(format.dateTime(trip.end_at))}
      />
    );
  }
  if (!hasNotStarted(trip) || !trip.warnings?.length) return null;
  const message = trip.warnings.map((warning) => describeWarning(warning, text, format)).join('\n');
  return <Banner tone="warning" icon="warning-amber" title={warnings.title} message={message} />;
}

/** What stands above the first entry: a banner about the trip's state, and the figures of a trip that has ended. */
export function TimelineNotices({ trip }: { trip: Trip }): ReactElement {
  const isDriving = trip.driver_id === useMember().id;
  return (
    <View className="gap-2.5 pb-1">
      {isDriving && trip.status === 'in_progress' && <LocationBanner />}
      <StatusBanner trip={trip} />
      <TripSummary trip={trip} />
    </View>
  );
}
