import { create } from 'qrcode';

/** The blank margin, in modules, that scanners need around a code. */
const QUIET_ZONE = 4;

export interface QrCodeDrawing {
  /** Width and height in modules, including the margin. */
  size: number;
  /** SVG path data that fills the dark modules. */
  path: string;
}

export function drawQrCode(content: string): QrCodeDrawing {
  const { modules } = create(content, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { size: modules.size + 2 * QUIET_ZONE, path };
}
