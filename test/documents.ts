import jsQR from 'jsqr';

import type { Organization } from '@/api/types';
import type { DocumentContext } from '@/features/documents/document-context';
import { createFormatter } from '@/lib/formatter';
import { catalogs } from '@/locales/catalogs';

import { buildOrganization } from './builders';

const PIXELS_PER_MODULE = 4;

export function buildDocumentContext(overrides: Partial<Organization> = {}): DocumentContext {
  const organization = buildOrganization(overrides);
  const text = catalogs.en;
  return {
    organization,
    text,
    format: createFormatter({ currency: organization.currency, timeZone: organization.timezone, text }),
  };
}

/** Returns the words that a document prints, separated by single spaces. */
export function extractText({ html }: { html: string }) {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

/** Rasterizes the SVG path of a QR code that is `size` modules wide, and scans it. */
export function decodeQrCode({ size, path }: { size: number; path: string }) {
  const darkModules = new Set(path.match(/(?<=M)\d+ \d+/g));
  const width = size * PIXELS_PER_MODULE;
  const pixels = Uint8ClampedArray.from({ length: width * width * 4 }, (_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / 4);
    const [column, row] = [pixelIndex % width, pixelIndex / width].map((value) =>
      Math.floor(value / PIXELS_PER_MODULE),
    );
    return darkModules.has(`${column} ${row}`) ? 0 : 255;
  });
  return jsQR(pixels, width, width)?.data;
}
