import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';

/** Scans the QR code in a screenshot of `locator`, as a camera would see it. */
export async function scanQrCode(locator: Locator) {
  const png = [...(await locator.screenshot())];
  const { pixels, width, height } = await locator.page().evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const image = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return { pixels: image.data, width: image.width, height: image.height };
  }, png);
  return jsQR(pixels, width, height)?.data;
}
