/** A signature is SVG path data with whole-number coordinates in this box, whatever the screen size. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;

/** The API's limit on `signature`. */
export const MAX_SIGNATURE_LENGTH = 16_000;

export interface Touch {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Touch, padWidth: number): string {
  const scale = (value: number, limit: number): number =>
    Math.round(Math.min(Math.max((value * SIGNATURE_WIDTH) / padWidth, 0), limit));
  return `${scale(x, SIGNATURE_WIDTH)} ${scale(y, SIGNATURE_HEIGHT)}`;
}

function appendWithinLimit(path: string, commands: string): string {
  return path.length + commands.length > MAX_SIGNATURE_LENGTH ? path : path + commands;
}

/** Starts a stroke with a zero-length segment, so that a tap draws a dot. */
export function startStroke(path: string, touch: Touch, padWidth: number): string {
  const point = formatPoint(touch, padWidth);
  return appendWithinLimit(path, `M${point}L${point}`);
}

export function extendStroke(path: string, touch: Touch, padWidth: number): string {
  const command = `L${formatPoint(touch, padWidth)}`;
  return path.endsWith(command) ? path : appendWithinLimit(path, command);
}
