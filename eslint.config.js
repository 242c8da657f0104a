import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED = ['core/**', 'server/**', 'app/**'];

const onHermes = (object, property) => ({ object, property, message: 'Hermes does not have it.' });

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', '{app,dev}/{android,ios}']),
  js.configs.recommended,
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.base.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      // A zod schema and its type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './core', from: ['./app', './server', './dev', './test', './bench'] },
            { target: './server', from: ['./app', './dev', './test', './bench'] },
            { target: './app', from: ['./server', './dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['core/src/**', 'app/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'window', 'document', '__DEV__'],
      'no-restricted-properties': [
        'error',
        onHermes(undefined, 'toSorted'),
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map((name) =>
          onHermes('Intl', name),
        ),
      ],
    },
  },
);
