import { defineConfig, globalIgnores } from 'eslint/config';
import native from 'eslint-config-universe/flat/native.js';
import node from 'eslint-config-universe/flat/node.js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const PHONE_CODE = ['app/**', 'rules/src/**'];

const missingInHermes = 'Hermes, the engine on phones, does not have this.';

// Imports run one way: app → rules ← server.
const oneWayImports = [
  { target: './rules', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
  { target: './app/src/state', from: './app/src/components' },
  { target: './app/src/state/utilities', from: './app/src/state/actions' },
  {
    target: './app/src/components',
    from: ['outbox', 'searches', 'timetable', 'utilities'].map(
      (folder) => `./app/src/state/${folder}`
    ),
    message: 'Screens reach state through hooks, atoms, selectors and actions.',
  },
  { target: './server/!(http|commands|test)/**', from: './server/http' },
];

const COMPONENTS = './app/src/components';

const privateParts = readdirSync(new URL(COMPONENTS, import.meta.url)).flatMap((feature) => [
  {
    target: [`${COMPONENTS}/!(${feature})/**`, './app/src/*.js'],
    from: `${COMPONENTS}/${feature}/components`,
    message: `This is private to ${feature}. To share it, move it up a folder.`,
  },
  ...(feature === 'common'
    ? []
    : [{ target: `${COMPONENTS}/common`, from: `${COMPONENTS}/${feature}` }]),
]);

const SHOWN = '/^(title|subtitle|text|placeholder|description|hint|message|.*[lL]abel)$/';

const wordsInScreens = [
  'JSXText[value=/[A-Za-z]/]',
  `JSXAttribute[name.name=${SHOWN}] > Literal[value=/[A-Za-z]/]`,
  `Property[key.name=${SHOWN}] > Literal[value=/[A-Za-z]/]`,
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  // An Error's own text is for developers.
  ':not(NewExpression) > Literal[value=/[A-Za-z] [a-z]{2}|[\\u0900-\\u097f]/]',
  'TemplateElement[value.raw=/[A-Za-z] [a-z]{2}|[\\u0900-\\u097f]/]',
].map((selector) => ({ selector, message: 'Words belong in data/locales. Show them with t().' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/']),
  { files: ['app/**'], extends: [native] },
  { ignores: ['app/**'], extends: [node] },
  {
    settings: {
      // Reading the libraries' exports takes most of a minute.
      'import/ignore': ['node_modules/(?!@local-bus-timetable/)'],
      'import/resolver': {
        alias: {
          map: [['@', `${import.meta.dirname}/app/src`]],
          extensions: ['.js', '.web.js', '.json'],
        },
      },
    },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...oneWayImports, ...privateParts], basePath: import.meta.dirname },
      ],
      // The resolver can't read a package's `exports`, so it checks our own files.
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@/)'] }],
      'import/no-named-as-default-member': 'off',
      // Prettier runs by itself, which is several times faster.
      'prettier/prettier': 'off',
    },
  },
  {
    files: ['app/**'],
    languageOptions: {
      globals: { AbortController: 'readonly', TextEncoder: 'readonly', performance: 'readonly' },
    },
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['../*'], message: 'Start from "@/", which is app/src.' }] },
      ],
    },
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
    files: ['app/src/components/**', 'app/src/state/**'],
    rules: { 'no-restricted-syntax': ['error', ...wordsInScreens] },
  },
  {
    files: ['server/**'],
    ignores: ['server/http/handlers/**', 'server/http/web.js', 'server/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(get|post|put|patch|delete)$/][arguments.0.value=/^\\u002F/]',
          message: "The API's calls belong in server/http/handlers.",
        },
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
