import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import type { RecoveredDraft } from './photo-draft';

/** Holds a recovered draft from app launch until its trip's screen takes it. */
export const useRecoveredDraftStore = create<{ draft: RecoveredDraft | null }>(() => ({ draft: null }));

/** Calls `onRecovered` once if the system destroyed the app while one of this trip's forms had the camera open. */
export function useRecoveredDraft(tripId: string, onRecovered: (draft: RecoveredDraft) => void): void {
  const draft = useRecoveredDraftStore((state) => (state.draft?.tripId === tripId ? state.draft : null));
  const deliverDraft = useEffectEvent(onRecovered);

  useEffect(() => {
    if (!draft) return;
    useRecoveredDraftStore.setState({ draft: null });
    deliverDraft(draft);
  }, [draft]);
}
