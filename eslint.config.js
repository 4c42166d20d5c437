import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { layerZones } from './eslint.layers.js';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = {
  regex: '(^|/)\\.\\./(dev|test|bench)/',
  message: 'The product works without its tooling.',
};
const SERVER = { regex: '^@tutanak/server|/server/src/', message: 'Share it through the domain.' };
const MOBILE = { regex: '^@tutanak/mobile|/mobile/src/', message: 'Share it through the domain.' };
const PLATFORM = { regex: '^(node:|react|expo)', message: 'The domain is pure and runs anywhere.' };

function forbidImports(folder, patterns) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
].map((entry) => ({ ...entry, message: 'The phone’s JavaScript engine lacks it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'tour', 'test-results']),
  { files: ['apps/mobile/**', 'dev/preview/**'], extends: [expo] },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    extends: [typescript.configs.recommended],
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { layers: imports },
    rules: { 'layers/no-restricted-paths': ['error', { zones: layerZones }] },
  },
  forbidImports('apps/mobile', [TOOLING, SERVER]),
  forbidImports('apps/server', [TOOLING, MOBILE]),
  forbidImports('packages/domain', [TOOLING, SERVER, MOBILE, PLATFORM]),
  {
    files: ['apps/mobile/**', 'packages/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'Temporal'],
    },
  },
);
