const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids relative imports from `files` into any of `directories`. */
const forbidImports = (files, directories, packages = []) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: [
          {
            regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
            message: 'See the import rules in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const NON_PRODUCTION = ['dev', 'test', 'bench'];
const OUTSIDE_APP = [...NON_PRODUCTION, 'server', '(platform/)?native'];

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'dist', 'test-results']},
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{src,domain,server,dev,bench}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  forbidImports(['domain/**'], [...NON_PRODUCTION, 'src', 'server']),
  forbidImports(['server/**'], [...NON_PRODUCTION, 'src']),
  forbidImports(['src/**'], OUTSIDE_APP),
  forbidImports(
    ['src/components/**'],
    [...OUTSIDE_APP, 'core', 'managers', 'services', 'screens'],
    ['react-redux'],
  ),
  forbidImports(
    ['src/{core,managers,services,locales}/**'],
    [...OUTSIDE_APP, 'components', 'screens', 'navigation'],
    ['react-native'],
  ),
  forbidImports(['index.js'], NON_PRODUCTION),
);
