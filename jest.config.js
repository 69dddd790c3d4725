const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'nativewind',
  'standard-navigation',
  'geolib',
];

const shared = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/noStyles.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro gives phones these sources. The CommonJS builds lack the worklets and our patch.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/lib/module/components/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/plugin/',
    '/babel-preset/',
  ],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.js'],
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask', 'nextTick'] },
      testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          { configFile: false, presets: ['babel-preset-expo'], caller: { engine: 'hermes' } },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
