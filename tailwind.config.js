const path = require('node:path');
const { palettes } = require('./src/constants/colors');

module.exports = {
  // Absolute, because the dev entry runs from its own folder.
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element carries fifty variables, and each change of screen restyles them all.
  experimental: { optimizeUniversalDefaults: true },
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
