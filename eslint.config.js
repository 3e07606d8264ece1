import { defineConfig, globalIgnores } from 'eslint/config';
import native from 'eslint-config-universe/flat/native.js';
import node from 'eslint-config-universe/flat/node.js';
import globals from 'globals';

const PHONE_CODE = ['app/**', 'rules/src/**'];

const missingInHermes = 'Hermes, the engine on phones, does not have this.';

// Imports run one way: app → rules ← server.
const oneWayImports = [
  { target: './rules', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
  { target: './app/src/state', from: './app/src/components' },
  { target: './app/src/state/utilities', from: './app/src/state/actions' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/']),
  { files: ['app/**'], extends: [native] },
  { ignores: ['app/**'], extends: [node] },
  {
    settings: { 'import/resolver': { node: { extensions: ['.js', '.web.js', '.json'] } } },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: oneWayImports, basePath: import.meta.dirname },
      ],
      // The resolver can't read a package's `exports`, so it checks our own files.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-named-as-default-member': 'off',
      // Prettier runs by itself, which is several times faster.
      'prettier/prettier': 'off',
    },
  },
  {
    files: ['app/**'],
    languageOptions: { globals: { AbortController: 'readonly', TextEncoder: 'readonly' } },
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: PHONE_CODE,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingInHermes },
        { object: 'Object', property: 'groupBy', message: missingInHermes },
        { object: 'Map', property: 'groupBy', message: missingInHermes },
      ],
    },
  },
  {
    files: ['app/test/**', 'app/*.config.js', 'app/plugins/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  // These hand functions to Chromium.
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
]);
