const path = require('node:path');
const { palettes } = require('./src/constants/colors');

module.exports = {
  // Absolute, because the dev entry runs from its own folder.
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // React Native for Web has a reset of its own, and phones get none.
    preflight: false,
    // Unused, and each puts variables on every element, which slows each change of screen.
    ...Object.fromEntries(
      [
        'backdropFilter',
        'borderSpacing',
        'boxShadow',
        'contain',
        'filter',
        'fontVariantNumeric',
        'gradientColorStops',
        'ringWidth',
        'scrollSnapType',
        'transform',
      ].map((plugin) => [plugin, false]),
    ),
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((role) => [role, `var(--${role})`])),
    },
    extend: {
      borderRadius: { row: '12px', card: '18px', now: '20px', group: '22px', sheet: '26px' },
    },
  },
};
