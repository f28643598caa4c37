const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'database',
  'parser',
  'utils',
  'constants',
];
const TOOLING_DIRECTORIES = ['dev', '__tests__', 'e2e', 'scripts'];
const ROOT_MODULES = ['index.js', 'App.js'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...ROOT_MODULES, ...LAYERS.slice(0, index)],
  message: 'Imports point down the layer list in eslint.config.js.',
}));

const toolingZone = {
  target: [...ROOT_MODULES, ...LAYERS],
  from: TOOLING_DIRECTORIES,
  message: 'Production code does not import development tooling.',
};

const deviceZone = {
  target: ['App.js', 'navigation', 'screens', 'components', 'hooks', 'contexts'],
  from: 'services/device',
  message: 'Device adapters arrive through the services prop.',
};

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'coverage/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone, deviceZone] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...ROOT_MODULES, ...LAYERS.map((layer) => `${layer}/**`)],
    // A log can hold a username, and the operating system persists logs.
    rules: { 'no-console': 'error' },
  },
  {
    files: ['parser/**', 'database/**', 'utils/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', ...TOOLING_DIRECTORIES.map((name) => `${name}/**`)],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], ...jestPlugin.configs['flat/recommended'] },
]);
