const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const SHIPPED_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const WEB_FILES = ['**/*.web.{ts,tsx}'];

/** A layer imports only from the layers after it. */
const LAYERS = ['navigation', 'features', 'domains', 'infrastructure', 'components', 'theme'];
const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));
const SHIPPED_CODE_ZONE = {
  target: ['index.ts', 'src'],
  from: ['dev', 'e2e', 'server', 'test'],
  message: 'Shipped code gets its stand-ins through AppDependencies.',
};

const DOM_GLOBALS = [
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const HERMES_MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const VISIBLE_TEXT_PROPS = [
  'accessibilityHint',
  'aria-label',
  'description',
  'hint',
  '.*[lL]abel',
  '.*[mM]essage',
  'placeholder',
  'text',
  'title',
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/*.generated.ts',
    'coverage',
    'dist',
    'playwright-report',
    'public/service-worker.js',
    'server',
    'test-results',
    'tools',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'service-worker/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, SHIPPED_CODE_ZONE] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Shipped code does not branch on the environment. Hand the stand-in in from dev/.',
        },
        {
          selector: `JSXAttribute[name.name=/^(${VISIBLE_TEXT_PROPS.join('|')})$/] > Literal[value=/./]`,
          message: 'Visible text comes from t().',
        },
      ],
    },
  },
  {
    // Browsers and Jest have all of these, so only a phone would reveal their use.
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, ...WEB_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map((name) => ({ name, message: 'DOM globals belong in a .web file.' })),
        { name: 'crypto', message: 'Hermes has no Web Crypto. Use expo-crypto through AppDependencies.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy instead.' },
      ],
    },
  },
]);
