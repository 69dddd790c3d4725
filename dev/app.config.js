const { version } = require('../package.json');

module.exports = {
  name: 'Countback',
  slug: 'countback',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/favicon.png' },
  // Expo Go brings its own key.
  extra: { hasAndroidMapsKey: true },
};
