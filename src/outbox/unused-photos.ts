import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '@/device/types';

import { OUTBOX_KEY_PREFIX } from './outbox-storage';

/** Deletes the photos of abandoned forms: those that no member's outbox item names. Call it before any form opens. */
export async function removeUnusedPhotos({ photoFiles }: Device): Promise<void> {
  const fileNames = await photoFiles.list();
  if (fileNames.length === 0) return;

  const itemKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(OUTBOX_KEY_PREFIX));
  // Searching the stored text also protects the photo of an item that cannot be parsed.
  const storedItems = (await AsyncStorage.multiGet(itemKeys)).map(([, json]) => json).join();
  await Promise.all(fileNames.filter((fileName) => !storedItems.includes(fileName)).map(photoFiles.remove));
}
