const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// Highest layer first. A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'styles',
  'services',
  'utils',
  'types',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./src/App.tsx', ...LAYERS.slice(0, index).map((higher) => `./src/${higher}`)],
  message: `Imports run one way: ${LAYERS.join(' > ')}.`,
}));

const deviceZones = [
  {
    target: ['./src/App.tsx', './dev', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: ['./src/device', './modules'],
    message: 'Only index.ts imports the device adapters.',
  },
  {
    target: './src/device',
    from: ['navigation', 'screens', 'components', 'hooks', 'stores'].map((name) => `./src/${name}`),
    message: 'A device adapter does not depend on the UI.',
  },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'The app must build without dev/, test/ and bench/.',
  },
];

const DEVICE_PACKAGES = [
  '@rnmapbox/maps',
  'expo-clipboard',
  'expo-file-system',
  'expo-keep-awake',
  'expo-linking',
  'expo-media-library',
  'expo-sharing',
  'expo-sqlite',
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...deviceZones] }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    // Recognised text must never reach a log.
    rules: { 'no-console': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_PACKAGES, message: 'Use this package in src/device only.' }] },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?expo|@?react|@rnmapbox|zustand$)',
              message: 'Services and utils are plain TypeScript, with no React or Expo import.',
            },
          ],
        },
      ],
    },
  },
]);
