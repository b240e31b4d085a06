import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const folders = (...names) => ({
  regex: `^\\.{1,2}/(.*/)?(${names.join('|')})/`,
  message: 'Imports run one way: see docs/architecture.md.',
});

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const OUTSIDE_APP = ['backend', 'dev', 'test'];
const OUTSIDE_BACKEND = ['src', 'dev', 'test'];
const NO_REACT = { regex: '^(react|expo)', message: 'This code also runs in Node.' };

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'ios', 'android', 'test-results', '**/pdfjs']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{backend,dev,scripts,test}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
    // These two guard the bundler's inlining, which Node does not do.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },

  forbid(['domain/**'], folders('src', ...OUTSIDE_APP), NO_REACT, {
    regex: '^node:',
    message: 'The domain does no I/O.',
  }),
  forbid(['index*.js'], folders(...OUTSIDE_APP)),
  forbid(['App.js', 'src/**'], folders(...OUTSIDE_APP, 'adapters')),
  forbid(['src/{components,hooks}/**'], folders(...OUTSIDE_APP, 'adapters', 'screens')),
  forbid(
    ['src/{store,services}/**'],
    folders(...OUTSIDE_APP, 'adapters', 'screens', 'components', 'hooks'),
    NO_REACT,
  ),
  forbid(['backend/**'], folders(...OUTSIDE_BACKEND)),
  forbid(['backend/controllers/**'], folders(...OUTSIDE_BACKEND, 'routes')),
  forbid(
    ['backend/services/**'],
    folders(...OUTSIDE_BACKEND, 'routes', 'controllers', 'middleware'),
  ),
]);
