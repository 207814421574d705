import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from '@/components/ui/dialog';

/**
 * Asks before the screen closes while `isDirty`.
 * Returns a function to call after a successful save, so that the navigation which follows does not ask.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
