const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const deviceLibraries = {
  group: [
    'expo-notifications',
    'expo-location',
    'expo-haptics',
    'react-native-maps',
    '@react-native-async-storage/*',
  ],
  allowTypeImports: true,
  message: 'Only src/device talks to the phone.',
};
const notForRules = {
  regex: '^(react|expo|nativewind|@react|@legendapp)',
  message: 'The rules are pure functions.',
};
const restrictedImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const mayNotImport = (target, ...folders) => ({
  target,
  from: folders.map((folder) => `src/${folder}`),
});

const unsafeOnPhones = [
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|RelativeTimeFormat|PluralRules|ListFormat|Segmenter)$/]',
    message: 'Hermes does not have this.',
  },
  {
    selector:
      'MemberExpression[property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale.*String)$/]',
    message: 'Hermes keeps the zone it started in. Use helpers/zone.',
  },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: { curly: ['error', 'multi-line'] },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      ...restrictedImports(deviceLibraries),
      'no-restricted-globals': ['error', '__DEV__', 'crypto'],
      'no-restricted-syntax': ['error', ...unsafeOnPhones],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench'] },
            mayNotImport(
              ['src/planning', 'src/helpers'],
              'state',
              'device',
              'components',
              'screens',
              'navigation',
            ),
            mayNotImport('src/components', 'planning', 'state', 'device', 'screens', 'navigation'),
            mayNotImport(['src/state', 'src/device'], 'components', 'screens', 'navigation'),
            // Screens get readers and actions, never the observables.
            {
              target: ['src/screens', 'src/navigation'],
              from: 'src/state',
              except: ['./context.ts'],
            },
          ],
        },
      ],
    },
  },
  { files: ['src/device/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/planning/**', 'src/helpers/**'],
    rules: {
      ...restrictedImports(notForRules),
      'no-restricted-syntax': [
        'error',
        ...unsafeOnPhones,
        {
          selector:
            'MemberExpression[object.name=Date][property.name=now], NewExpression[callee.name=Date][arguments.length=0]',
          message: 'Take "now" as an argument.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Jest's mock factories and the dev entry's choice of platform both need `require`.
    files: ['test/**/*.{ts,tsx}', 'dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
