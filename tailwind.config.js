const path = require('node:path');

const { palettes } = require('./theme.config');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`])),
    },
  },
};
