const plugin = require('tailwindcss/plugin');

const tokens = require('./src/theme/tokens.ts');

function mapValues(record, transformValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transformValue(value, key)]));
}

function formatPixels(value) {
  return `${value}px`;
}

/** Returns `--color-<token>: R G B` declarations; separate channels let a class set the opacity. */
function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hexColor]) => [
      `--color-${token}`,
      [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a touch screen's browser keeps the hover style on whatever was tapped last.
  future: { hoverOnlyWhenSupported: true },
  // `font-semibold` and its siblings select a family; a numeric weight on top would embolden it twice.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.colorPalettes.light, (_, token) => `rgb(var(--color-${token}) / <alpha-value>)`),
    },
    fontFamily: mapValues(tokens.fontFamilies, (family) => [family, ...tokens.systemFontFamilies]),
    fontSize: mapValues(tokens.textSizesPx, (size) => [size.fontSize, size.lineHeight].map(formatPixels)),
    borderRadius: { none: '0px', ...mapValues(tokens.radiiPx, formatPixels) },
    screens: mapValues(tokens.breakpointsPx, formatPixels),
    extend: { spacing: mapValues(tokens.paneWidthsPx, formatPixels) },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ':root': createColorVariables(tokens.colorPalettes.light),
        '.dark:root': createColorVariables(tokens.colorPalettes.dark),
      });
      addUtilities({
        '.scheme-light': createColorVariables(tokens.colorPalettes.light),
        '.scheme-dark': createColorVariables(tokens.colorPalettes.dark),
      });
      // On phones, NativeWind drops the `font-variant-numeric` of Tailwind's own class.
      addUtilities({ '.tabular-nums': { '-rn-font-variant': 'tabular-nums' } });
    }),
  ],
};
