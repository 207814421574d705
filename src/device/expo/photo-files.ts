import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { compressImage } from '../compress-image';
import type { PhotoFileAdapter } from '../types';

// The system may purge the cache directory. The document directory's absolute path changes when iOS updates the app.
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const photoFiles: PhotoFileAdapter = {
  save: async (image) => {
    const compressedUri = await compressImage(image.uri, async (uri) => new File(uri).size);
    const fileName = `${randomUUID()}.jpg`;
    await new File(compressedUri).move(getFile(fileName));
    return fileName;
  },
  getUri: (fileName) => getFile(fileName).uri,
  getFormPart: async (fileName) => {
    const file = getFile(fileName);
    // React Native's FormData takes this descriptor in place of a Blob, and Android requires its type.
    return file.exists ? ({ uri: file.uri, name: fileName, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  list: async () =>
    getDirectory()
      .list()
      .map((file) => file.name),
  remove: async (fileName) => {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
