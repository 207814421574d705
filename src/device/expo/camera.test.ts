import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), getPendingResultAsync: jest.fn() }));

it('takes images only, and resolves to null when cancelled', async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(expect.objectContaining({ mediaTypes: ['images'] }));
});

it('returns the photo that was taken while the app was destroyed', async () => {
  const assets = [{ uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await camera.getPendingImage()).toEqual({ uri: 'file:///cache/photo.jpg' });
});
