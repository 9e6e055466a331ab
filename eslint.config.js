const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory imports only from those after it. */
const LAYERS = [
  'dev',
  'app',
  'components',
  'hooks',
  'context',
  'services',
  'storage',
  'api',
  'crypto',
  'adapters',
  'domain',
  'utils',
  'locales',
  'constants',
];
const PRODUCTION_FILES = [
  'index.ts',
  'AppRoot.tsx',
  ...LAYERS.slice(1).map((layer) => `${layer}/**/*.{ts,tsx}`),
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: ['__tests__', 'e2e', 'benchmarks', ...LAYERS.slice(0, index + 1)].map(
    (name) => `./${name}`,
  ),
}));

const LOCAL_DATE_METHODS = '^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$';

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // tsc checks these, many times faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['e2e/support/fixtures.ts'],
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: [...PRODUCTION_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'subtle', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression > MemberExpression[property.name=/${LOCAL_DATE_METHODS}/]`,
          message: "Date's local methods use the zone that the app started in. Use domain/time.",
        },
      ],
    },
  },
]);
