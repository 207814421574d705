import { useNavigation } from '@react-navigation/native';

import type { RequestBody } from '@/api/types';
import { showToast } from '@/components/ui/toast';
import { useTripMutation } from '@/features/trips/use-trip-mutation';
import type { ScreenPropsOf } from '@/navigation/routes';

type TripChanges = RequestBody<'patch', '/trips/{id}'>;

interface TripUpdateOptions {
  tripId: string;
  successMessage: string;
  allowLeaving: () => void;
  onError: (error: Error) => void;
}

/** Saves changes to a trip, then returns to its detail screen. */
export function useTripUpdate({ tripId, successMessage, allowLeaving, onError }: TripUpdateOptions): {
  updateTrip: (changes: TripChanges) => void;
  isSaving: boolean;
} {
  const navigation = useNavigation<ScreenPropsOf<'BookingForm' | 'TripPrice'>['navigation']>();
  const save = useTripMutation((api, body: TripChanges) => api.patch('/trips/{id}', { path: { id: tripId }, body }));
  const onSuccess = (): void => {
    showToast('success', successMessage);
    allowLeaving();
    navigation.popTo('TripDetail', { tripId }, { merge: true });
  };
  return { updateTrip: (changes) => save.mutate(changes, { onSuccess, onError }), isSaving: save.isPending };
}
