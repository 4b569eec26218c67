const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// Each directory of src/ may import the ones listed for it, and itself.
const LEAVES = ['components', 'config', 'i18n', 'theme', 'domain', 'utils'];
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'store', ...LEAVES],
  screens: ['hooks', 'store', ...LEAVES],
  hooks: ['store', ...LEAVES],
  components: ['config', 'i18n', 'theme', 'domain', 'utils'],
  store: ['api', 'domain', 'utils'],
  api: ['domain', 'utils'],
  devices: ['domain', 'utils'],
  config: ['domain', 'utils'],
  i18n: ['domain', 'utils'],
  theme: [],
  domain: ['utils'],
  utils: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowed].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'dev/.data/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin'], ['external'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // big.js and others export their constructor both ways.
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/*.jsx', from: './src/devices/**' },
            { target: ['./src', './index.js'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      // Node has these, so tests would pass; Hermes does not.
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
        })),
      ],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'dev/**', 'e2e/**', 'test/**', 'benchmarks/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.test.*', 'test/**'], ...jestPlugin.configs['flat/recommended'] },
]);
