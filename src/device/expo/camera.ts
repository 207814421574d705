import * as ImagePicker from 'expo-image-picker';

import type { CameraAdapter, PickedImage } from '../types';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: false };

export const camera: CameraAdapter = {
  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: async () => getImage(await ImagePicker.launchCameraAsync(OPTIONS)),
  pickFromGallery: async () => getImage(await ImagePicker.launchImageLibraryAsync(OPTIONS)),
  getPendingImage: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getImage(result) : null;
  },
};

function getImage(result: ImagePicker.ImagePickerResult): PickedImage | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}
