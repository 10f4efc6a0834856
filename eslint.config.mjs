import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.{spec,test,e2e}.{ts,tsx}', 'test/**', 'mobile/jest/**'];

const STAND_INS = {
  regex: String.raw`^((\.\./)+|@badator/)(dev|test|bench)(/|$)`,
  message: 'The product must work with dev/, test/ and bench/ deleted.',
};

const OUTSIDE_WORLD = {
  regex: String.raw`^(@nestjs/|node:|express$)|/common/clock\.js$`,
  message: 'Routing is pure: no Nest, HTTP, file or clock.',
};

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,test-results}/',
    '{mobile,dev}/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-extraneous-class': [
        'error',
        { allowWithDecorator: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [...TESTS, '**/*.{js,cjs}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{contract,backend,mobile}/**'],
    ignores: TESTS,
    rules: forbidImports(STAND_INS),
  },
  {
    files: ['backend/src/routing/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(STAND_INS, OUTSIDE_WORLD),
      'no-restricted-globals': ['error', 'Date', 'fetch', 'process'],
    },
  },
);
