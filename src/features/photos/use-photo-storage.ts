import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useDevice } from '@/device/context';
import type { PickedImage } from '@/device/types';

const MUTATION_KEY = ['store-photo'];

/** Returns the function that compresses and stores an image, and passes its file name to `onStored`. */
export function usePhotoStorage(onStored: (photoFile: string) => void): (image: PickedImage) => Promise<void> {
  const { photoFiles } = useDevice();
  const { mutateAsync } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (image: PickedImage) => onStored(await photoFiles.save(image)),
  });
  return mutateAsync;
}

/** True until a picked photo has reached its form, which takes seconds on a slow phone. */
export function useIsStoringPhoto(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
