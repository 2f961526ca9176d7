const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const noCircle = require('./scripts/lib/noCircle');

const TESTS = ['**/*.test.*', '**/testing/**', 'tests/**', 'e2e/**'];

/** Top to bottom. A folder imports only from its own layer and those below. */
const LAYERS = [
  ['tools'],
  ['app'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['theme', 'i18n'],
  ['data'],
  ['core'],
  ['constants'],
];
const folders = (names) => names.map((name) => `./${name}`);
const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: folders(layer),
    from: folders([...LAYERS.slice(0, above + 1).flat(), 'server']),
  })),
  // What every kind of run shares knows none of them.
  {
    target: folders([
      'core/run.ts',
      'core/pileup',
      'core/calls',
      'core/signal',
    ]),
    from: folders(['core/kinds', 'core/onAir']),
  },
  { target: './server', from: folders(LAYERS.slice(0, -3).flat()) },
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    // A static import would put these into the web's first load.
    files: ['{app,components,hooks,store,services,core}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/data/*', '**/laterScreens', '**/httpLibrary'],
              allowTypeImports: true,
              message: 'Load it with import().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Words|Text)$/] > JSXExpressionContainer > Literal',
          message: 'A phone can draw text, even a space, only inside Words.',
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    plugins: { local: { rules: { 'no-circle': noCircle } } },
    rules: {
      'local/no-circle': 'error',
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      'no-restricted-globals': ['error', 'setTimeout', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
    },
  },
]);
