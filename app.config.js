const { flavors } = require('@catppuccin/palette');
const { version } = require('./package.json');

const { latte, mocha } = flavors;
const identifier = 'app.countback.planner';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: 'Countback',
  slug: 'countback',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: identifier,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: mocha.colors.base.hex,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    // Plugins listed first have the last word, so this one stays above expo-notifications.
    './plugins/withoutPush',
    './plugins/withLargeStorage',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: latte.colors.peach.hex },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Countback reads your location once, when you choose it as the start of a trip.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links the motion framework, and the App Store wants a text for it.
        motionUsagePermission: 'Countback does not read motion data.',
      },
    ],
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: latte.colors.base.hex,
        dark: { backgroundColor: mocha.colors.base.hex },
      },
    ],
  ],
};
