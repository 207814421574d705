import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.1];

/** Encodes the image at `uri` as a JPEG within the upload limits, and returns the temporary file's URI. */
export async function compressImage(uri: string, getByteCount: (uri: string) => Promise<number>): Promise<string> {
  // The decoded size accounts for EXIF rotation, and the picker may report none.
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
    const size = image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
    image = await context.resize(size).renderAsync();
  }

  for (const quality of JPEG_QUALITIES) {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    if ((await getByteCount(result.uri)) < MAX_PHOTO_BYTES) return result.uri;
  }
  throw new Error(`Image ${uri} exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}
