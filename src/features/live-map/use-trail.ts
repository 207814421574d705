import { useMemo, useState } from 'react';

import type { Trip } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { isNewer, useTripPosition, type TripPosition } from '@/realtime/live-positions';

/** Returns the trip's route, oldest first: the server's downsampled trail, then each position received since. */
export function useTrail(trip: Trip): TripPosition[] {
  const fetched = useApiQuery('/trips/{id}/pings', { path: { id: trip.id } }).data?.pings;
  const position = useTripPosition(trip);
  const [received, setReceived] = useState<TripPosition[]>([]);
  if (position && isNewer(position, received.at(-1))) setReceived([...received, position]);

  return useMemo(
    () => [...(fetched ?? []), ...received.filter((point) => isNewer(point, fetched?.at(-1)))],
    [fetched, received],
  );
}
