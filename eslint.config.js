const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** The app's layers, top first. A layer imports only from those below it. */
const APP_LAYERS = [
  './index.js',
  './App.jsx',
  './navigation',
  './screens',
  './components',
  './hooks',
  './redux',
  './services',
  './constants',
  './domain',
];
const TOOLING = ['./dev', './bench', './__tests__'];

const zones = [
  ...APP_LAYERS.map((layer, depth) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, depth), './server', ...TOOLING],
  })),
  {
    target: './components',
    from: ['./redux', './services'],
    message: 'Components get their data as props.',
  },
  {
    target: './components',
    from: './hooks',
    except: ['./useTheme.js', './useSentences.js'],
    message: 'Components use only the theme and sentence hooks.',
  },
  { target: './server', from: [...APP_LAYERS.slice(0, -1), ...TOOLING] },
  { target: './server/sources', from: './server/db', message: 'A reader knows no database.' },
  { target: './dev', from: ['./bench', './__tests__'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', '.ci/**', 'server/**', 'dev/**', 'bench/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**'],
    ignores: ['__tests__/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['node:*', 'react*', 'expo*', '@date-fns/tz'],
              message: 'domain/ runs in Node and in Hermes alike.',
            },
          ],
        },
      ],
    },
  },
]);
