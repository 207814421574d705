import type { Query, QueryClient } from '@tanstack/react-query';

import type { UntypedParams } from './types';

const MIN_INTERVAL_MS = 1000;

/** Paths of the reports whose figures derive from trips and entries. */
const REPORT_PATH = /^\/(dashboard|earnings|activity|dues|cash)/;

export interface TripRefresher {
  /** Refetches the trip, the trip lists and the reports. Calls in quick succession share one refetch. */
  refresh: (tripId: string) => void;
  stop: () => void;
}

export function createTripRefresher(queryClient: QueryClient): TripRefresher {
  let changedTripIds = new Set<string>();
  let isBusy = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refetchChangedTrips(): Promise<void> {
    isBusy = changedTripIds.size > 0;
    if (!isBusy) return;
    const tripIds = changedTripIds;
    changedTripIds = new Set();
    await queryClient.invalidateQueries({ predicate: (query) => dependsOnTrips(query, tripIds) });
    if (!isStopped) timer = setTimeout(refetchChangedTrips, MIN_INTERVAL_MS);
  }

  return {
    refresh: (tripId) => {
      changedTripIds.add(tripId);
      if (!isBusy && !isStopped) void refetchChangedTrips();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

function dependsOnTrips({ queryKey }: Query, tripIds: Set<string>): boolean {
  const [path, params] = queryKey as [string, UntypedParams];
  if (path === '/trips/{id}') return tripIds.has(String(params.path?.id));
  return path === '/trips' || REPORT_PATH.test(path);
}
