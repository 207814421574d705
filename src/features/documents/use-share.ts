import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { useDevice } from '@/device/context';
import type { SharingAdapter } from '@/device/types';
import { useText } from '@/locales/use-text';

type ShareAction = (sharing: SharingAdapter) => Promise<void>;

/** Runs one share action at a time, offline too, and reports its failure in a toast. */
export function useShare(): { share: (action: ShareAction) => void; isSharing: boolean } {
  const { sharing } = useDevice();
  const text = useText();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: ShareAction) => action(sharing),
    networkMode: 'always',
    onError: () => showToast('error', text.documents.shareFailed),
  });
  return {
    share: (action) => {
      if (!isPending) mutate(action);
    },
    isSharing: isPending,
  };
}
