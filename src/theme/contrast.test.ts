import { palettes } from '../../theme.config';

const TONES = ['primary', 'muted', 'success', 'warning', 'error', 'info'];

const TEXT_PAIRS = [
  ...['foreground', 'accent-text', ...TONES].flatMap((color) => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}-tint`]),
  ['on-primary', 'primary'],
  ['on-accent', 'accent'],
  ['on-header', 'header'],
  ['on-header-muted', 'header'],
  ['on-header-muted', 'header-raised'],
];

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('shows %s text on %s at 4.5:1 or more', (color, ground) => {
    expect(calculateContrast(palette[color], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  it('shows the border of an input at 3:1 or more', () => {
    expect(calculateContrast(palette['input-border'], palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
