import { ImageManipulator } from 'expo-image-manipulator';

import { photoFiles } from './photo-files';

/** File sizes in bytes, by URI. */
const mockFiles = new Map<string, number>();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri);
    }
    create() {}
    async move(destination: Entry) {
      mockFiles.set(destination.uri, this.size!);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

/** Mocks an image whose JPEG takes `bytesAtFullQuality` times the quality. */
function mockImage(width: number, height: number, bytesAtFullQuality = 500_000) {
  const saveAsync = jest.fn(async ({ compress }: { compress: number }) => {
    mockFiles.set('file:///cache/out.jpg', bytesAtFullQuality * compress);
    return { uri: 'file:///cache/out.jpg' };
  });
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => ({ width, height, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

const savePhoto = () => photoFiles.save({ uri: 'file:///cache/picked.heic' });

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('scales %i × %i to a longest side of 1600', async (width, height, expectedSize) => {
  const { resize } = mockImage(width, height);

  await savePhoto();

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('re-encodes a small image as JPEG without upscaling it', async () => {
  const { resize, saveAsync } = mockImage(800, 600);

  await savePhoto();

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('lowers the quality until the file is under 1 MB', async () => {
  mockImage(1600, 1600, 3_000_000);

  const fileName = await savePhoto();

  expect(mockFiles.get(photoFiles.getUri(fileName))).toBeLessThan(1_000_000);
});

it('moves the photo to the document directory and returns a relative name', async () => {
  mockImage(800, 600);

  const fileName = await savePhoto();

  expect(mockFiles.has(`file:///documents/photos/${fileName}`)).toBe(true);
});

it('gives the form part a type', async () => {
  mockImage(800, 600);

  expect(await photoFiles.getFormPart(await savePhoto())).toMatchObject({ type: 'image/jpeg' });
});
