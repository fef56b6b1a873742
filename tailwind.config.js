const { COLORS, RADII, SPACING } = require('./src/theme/tokens');

function convertToPixels(values) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: COLORS,
    extend: { borderRadius: convertToPixels(RADII), spacing: convertToPixels(SPACING) },
  },
};
