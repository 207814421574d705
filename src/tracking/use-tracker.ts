import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Tracker, TrackerState } from './tracker';

export const TrackerContext = createContext<Tracker | null>(null);

export function useTracker(): Tracker {
  const tracker = useContext(TrackerContext);
  if (!tracker) throw new Error('useTracker requires an active session');
  return tracker;
}

export function useTrackerState(): TrackerState {
  return useStore(useTracker().store);
}
