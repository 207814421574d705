// The one source of colour. Tailwind classes and the useColors hook both read these tokens.

const TINT_OPACITY = 0.11;

const light = {
  header: '#1A3C5E',
  'on-header': '#FFFFFF',
  'on-header-muted': '#BFCAD6',
  'header-raised': '#31506E',
  primary: '#1A3C5E',
  'on-primary': '#FFFFFF',
  accent: '#C9A84C',
  'on-accent': '#0D1117',
  'accent-text': '#7A5F14',
  background: '#F8F9FB',
  surface: '#FFFFFF',
  foreground: '#0D1117',
  muted: '#59636E',
  border: '#E1E4E8',
  'input-border': '#848D97',
  success: '#116329',
  warning: '#7D5A00',
  error: '#B91C28',
  info: '#0B5CAD',
};

const dark = {
  header: '#12283F',
  'on-header': '#FFFFFF',
  'on-header-muted': '#BFCAD6',
  'header-raised': '#2A3E52',
  primary: '#6CA9E8',
  'on-primary': '#0D1117',
  accent: '#F0C96B',
  'on-accent': '#0D1117',
  'accent-text': '#F0C96B',
  background: '#0D1117',
  surface: '#161B22',
  foreground: '#F0F6FC',
  muted: '#9198A1',
  border: '#2A313A',
  'input-border': '#656C76',
  success: '#3FB950',
  warning: '#E3B341',
  error: '#FF7B72',
  info: '#79B8FF',
};

/**
 * Blends `color` over `surface` into an opaque colour, so a tint looks the same on any ground.
 * @param {string} color
 * @param {string} surface
 */
function calculateTint(color, surface) {
  const channels = [1, 3, 5].map((offset) => {
    const top = parseInt(color.slice(offset, offset + 2), 16);
    const bottom = parseInt(surface.slice(offset, offset + 2), 16);
    return Math.round(top * TINT_OPACITY + bottom * (1 - TINT_OPACITY));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** @param {typeof light} palette */
function addTints(palette) {
  return {
    ...palette,
    'primary-tint': calculateTint(palette.primary, palette.surface),
    'muted-tint': calculateTint(palette.muted, palette.surface),
    'success-tint': calculateTint(palette.success, palette.surface),
    'warning-tint': calculateTint(palette.warning, palette.surface),
    'error-tint': calculateTint(palette.error, palette.surface),
    'info-tint': calculateTint(palette.info, palette.surface),
  };
}

module.exports = { palettes: { light: addTints(light), dark: addTints(dark) } };
