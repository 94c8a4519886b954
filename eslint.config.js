const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['queries'],
  ['contexts'],
  ['reports', 'backup', 'billing'],
  ['database', 'services'],
  ['domain', 'theme'],
];
const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'scripts'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const APP_FILES = ['index.ts', ...LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`)];

const NO_NETWORK = 'The app makes no network request.';
const NOT_IN_HERMES = 'Hermes does not implement this.';
const LOCALE_DEPENDENT = 'The result varies by operating system. Format with date-fns.';

const RESTRICTED_PACKAGES = [
  {
    name: 'react-native-gifted-charts',
    message: 'The root throws without a gradient package. Import dist/LineChart or dist/PieChart.',
  },
  {
    name: '@expo/vector-icons',
    message: 'The root bundles every icon font. Import @expo/vector-icons/Ionicons.',
  },
  {
    name: '@expo-google-fonts/inter',
    message: 'The root bundles every weight. Import one, such as /400Regular.',
  },
  { name: 'expo/fetch', message: NO_NETWORK },
  { name: 'expo-file-system/legacy', message: 'Use the File and Directory classes.' },
];

function restrictProperties(object, properties, message) {
  return properties.map((property) => ({ ...(object && { object }), property, message }));
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const RESTRICTED_PROPERTIES = [
  ...['globalThis', 'global', 'window'].flatMap((object) =>
    restrictProperties(object, NETWORK_GLOBALS, NO_NETWORK),
  ),
  ...restrictProperties(
    null,
    [
      'sendBeacon',
      'downloadFileAsync',
      'createDownloadTask',
      'upload',
      'createUploadTask',
      'getDevicePushTokenAsync',
      'getExpoPushTokenAsync',
    ],
    NO_NETWORK,
  ),
  ...restrictProperties(null, ['toSorted'], NOT_IN_HERMES),
  ...restrictProperties('Object', ['groupBy'], NOT_IN_HERMES),
  ...restrictProperties('Map', ['groupBy'], NOT_IN_HERMES),
  ...restrictProperties('Array', ['fromAsync'], NOT_IN_HERMES),
  ...restrictProperties('crypto', ['randomUUID'], NOT_IN_HERMES),
  ...restrictProperties(
    'Intl',
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'],
    NOT_IN_HERMES,
  ),
  ...restrictProperties(
    null,
    ['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'],
    LOCALE_DEPENDENT,
  ),
  ...restrictProperties(
    null,
    ['toLocaleLowerCase', 'toLocaleUpperCase'],
    'The result varies by locale. Use toLowerCase or toUpperCase.',
  ),
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see LAYERS in eslint.config.js.',
  })),
  {
    target: ['index.ts', ...LAYERS.flat()],
    from: DEVELOPMENT_DIRECTORIES,
    message: 'The release must build without development code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/ios/', '**/android/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
      ],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
    },
  },
  {
    files: ['domain/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)|/react-', message: 'domain/ holds pure rules.' }] },
      ],
    },
  },
  {
    files: ['eslint.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
]);
