import { randomUUID } from 'expo-crypto';

import { compressImage } from '@/device/compress-image';
import { camera as expoCamera } from '@/device/expo/camera';
import type { CameraAdapter, PhotoFileAdapter, SecureStorage, SharingAdapter } from '@/device/types';

import { getSetting } from './settings';

const PHOTO_KEY_PREFIX = 'photo:';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** Both the camera and the gallery open the browser's file chooser. */
export const camera: CameraAdapter = {
  requestPermission: async () => getSetting('camera-access') === 'granted',
  takePhoto: expoCamera.pickFromGallery,
  pickFromGallery: expoCamera.pickFromGallery,
  getPendingImage: async () => null,
};

/** Photos are data URLs in localStorage. */
export const photoFiles: PhotoFileAdapter = {
  save: async (image) => {
    const compressedUri = await compressImage(image.uri, async (uri) => (await fetchBlob(uri)).size);
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(PHOTO_KEY_PREFIX + fileName, await readDataUrl(await fetchBlob(compressedUri)));
    return fileName;
  },
  getUri: (fileName) => localStorage.getItem(PHOTO_KEY_PREFIX + fileName) ?? '',
  getFormPart: async (fileName) => {
    const dataUrl = localStorage.getItem(PHOTO_KEY_PREFIX + fileName);
    return dataUrl ? fetchBlob(dataUrl) : null;
  },
  list: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
      .map((key) => key.slice(PHOTO_KEY_PREFIX.length)),
  remove: async (fileName) => localStorage.removeItem(PHOTO_KEY_PREFIX + fileName),
};

/** Sharing downloads the content. A browser cannot print to a file, so a PDF is downloaded as its HTML. */
export const sharing: SharingAdapter = {
  shareText: async (text) => downloadBlob('message.txt', new Blob([text], { type: 'text/plain' })),
  sharePdf: async ({ fileName, html }) => downloadBlob(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
  shareFile: async ({ fileName, mimeType, content }) =>
    downloadBlob(fileName, new Blob([new Uint8Array(content)], { type: mimeType })),
};

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}
