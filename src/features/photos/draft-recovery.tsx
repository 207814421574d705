import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@/device/context';
import { removeUnusedPhotos } from '@/outbox/unused-photos';
import { useMember } from '@/session/use-session';

import { recoverDraft } from './photo-draft';
import { useRecoveredDraftStore } from './use-recovered-draft';

/** At launch, returns the member to the form that had the camera open when the system destroyed the app. */
export function DraftRecovery(): null {
  const device = useDevice();
  const navigation = useNavigation();
  const memberId = useMember().id;

  useEffect(() => {
    async function reopenDraft(): Promise<void> {
      await removeUnusedPhotos(device).catch((error: unknown) => console.warn('Removing unused photos failed', error));
      const draft = await recoverDraft(device, memberId);
      if (!draft) return;
      useRecoveredDraftStore.setState({ draft });
      navigation.navigate('TripDetail', { tripId: draft.tripId });
    }
    void reopenDraft();
    return () => useRecoveredDraftStore.setState({ draft: null });
  }, [device, memberId, navigation]);

  return null;
}
