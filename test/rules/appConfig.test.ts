import { execSync } from 'node:child_process';

function introspect(env) {
  const output = execSync('npx expo config --type introspect --json', {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_KEY: '',
      ...env,
    },
  });
  const config = JSON.parse(output);
  return { extra: config.extra, ...config._internal.modResults };
}

const { android, ios, extra } = introspect();
const { manifest } = android.manifest;

test('Android asks only for what the app uses, and removes what libraries add', () => {
  const named = (removal) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === removal)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  expect(named(undefined)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(named('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android keeps plans out of cloud backups, in a database with room', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('iOS has time-sensitive reminders, and no push or background location', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
  ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('the app knows whether its Android build has a maps key', () => {
  const keyed = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'a-key' });
  expect([extra.hasAndroidMapsKey, keyed.extra.hasAndroidMapsKey]).toEqual([false, true]);
  expect(JSON.stringify(keyed.android.manifest)).toContain('"android:value":"a-key"');
});
