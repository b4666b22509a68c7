const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

/** The directories of src/, highest first. Each may import its own layer and those below. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['features'],
  ['components', 'api', 'services', 'lib'],
  ['theme', 'i18n'],
].map(names => names.map(name => `./src/${name}`));

const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/testing/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: see docs/architecture.md.',
}));

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server',
      'build',
      'coverage',
      'playwright-report',
      'test-results',
      'src/api/generated',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'max-lines': ['error', 300],
      'no-void': 'off',
      'no-warning-comments': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.js', './src'],
              from: ['./dev', './e2e', './scripts'],
              message: 'Production code never imports development or test code.',
            },
            {
              target: LAYERS.flat(),
              from: './src/device',
              message: 'Only index.js imports src/device.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'sessionStorage'],
    },
  },
  {
    // A catalog is one list of texts, whatever its length.
    files: ['src/i18n/{fr,ar,en}/**'],
    rules: { 'max-lines': 'off' },
  },
  {
    files: ['*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: [...TEST_FILES, 'dev/jest/**'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    // Playwright fixtures declare their dependencies by destructuring, and call `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
];
