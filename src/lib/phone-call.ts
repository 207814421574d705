import { Linking } from 'react-native';

/** Opens the dialler with `phone` filled in. */
export async function openDialler(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
