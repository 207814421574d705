import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '@/device/types';
import { removeUnusedPhotos } from '@/outbox/unused-photos';

/** Removes what outlives a sign-out: outbox items, photos, pings, drafts and settings. Their keys contain the member id. */
export async function eraseMemberData(device: Device, memberIds: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const memberKeys = keys.filter((key) => memberIds.some((memberId) => key.includes(memberId)));
  if (memberKeys.length > 0) await AsyncStorage.multiRemove(memberKeys);
  await removeUnusedPhotos(device);
}
