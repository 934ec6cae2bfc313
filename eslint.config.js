const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('eslint/config');

/** Imports run down this list and never up. */
const LAYERS = ['app', 'features', 'components', 'stores', 'services', 'domain', 'lib', 'translations'];
const TESTS = ['**/*.test.*', '**/test/**'];

/** Chromium and Node have these, so no test would miss them. */
const NOT_ON_A_PHONE = {
  globals: ['Buffer', 'crypto', 'document', 'localStorage'],
  properties: [
    ...['toSorted', 'formatRange', 'throwIfAborted'].map((property) => ({ property })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
    ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
      (property) => ({ object: 'Intl', property }),
    ),
  ],
};
const message = 'A phone may lack it.';

const zones = [
  ...LAYERS.slice(1).map((layer, at) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, at + 1).map((above) => `./src/${above}`),
  })),
  ...readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
  { target: './src', from: ['./adapters', './demo', './server'] },
  { target: ['./src', './adapters', './demo', './server', './packages', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  require('eslint-config-expo/flat'),
  { ignores: ['**/dist/**', 'ios/**', 'android/**', '**/.expo/**', 'test-results/**', 'src/uniwind-types.d.ts'] },
  // The compiler checks these, and they parse every imported package.
  {
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', { max: 120, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: ['{src,adapters,demo}/**'], ignores: TESTS, rules: { 'no-console': 'error' } },
  {
    files: ['src/{app,features,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a colour of src/lib/theme.' },
      ],
    },
  },
  {
    files: ['{src,adapters,demo,packages}/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE.globals.map((name) => ({ name, message }))],
      'no-restricted-properties': ['error', ...NOT_ON_A_PHONE.properties.map((each) => ({ ...each, message }))],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@shopify/*'] }] },
  },
]);
