import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Device } from '@/device/types';
import { parseStoredJson } from '@/lib/stored-json';

const DRAFT_KEY_PREFIX = 'photo-draft:';

const draftSchema = z.object({ tripId: z.string(), form: z.string(), values: z.record(z.string(), z.unknown()) });

/** A form's input, stored while the camera is open because Android may destroy the app behind it. */
export type PhotoDraft = z.infer<typeof draftSchema>;
export type RecoveredDraft = PhotoDraft & { photoFile: string | null };

export function saveDraft(memberId: string, draft: PhotoDraft): Promise<void> {
  return AsyncStorage.setItem(DRAFT_KEY_PREFIX + memberId, JSON.stringify(draft));
}

export function removeDraft(memberId: string): Promise<void> {
  return AsyncStorage.removeItem(DRAFT_KEY_PREFIX + memberId);
}

/** Returns the draft that the previous process left, with its photo if one was taken. */
export async function recoverDraft(device: Device, memberId: string): Promise<RecoveredDraft | null> {
  const draft = parseStoredJson(await AsyncStorage.getItem(DRAFT_KEY_PREFIX + memberId), draftSchema);
  if (!draft) return null;

  // The typed values are worth restoring even if the photo is not.
  const photoFile = await device.camera
    .getPendingImage()
    .then((image) => image && device.photoFiles.save(image))
    .catch(() => null);
  await removeDraft(memberId);
  return { ...draft, photoFile };
}
