import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const featureNames = readdirSync('App/features');

const forbidImports = (target, directories) => ({ target, from: directories });

const IMPORT_ZONES = [
  forbidImports('App', ['api', 'dev', 'test']),
  forbidImports('App/domain', ['App/data', 'App/ui', 'App/i18n', 'App/features', 'App/platform']),
  forbidImports('App/data', ['App/ui', 'App/features', 'App/platform']),
  forbidImports('App/ui', ['App/features', 'App/platform']),
  forbidImports(['App/features', 'App/navigation'], ['App/platform']),
  forbidImports('api', ['App/ui', 'App/features', 'App/platform', 'dev', 'test']),
  ...featureNames.map(name => ({ target: `App/features/${name}`, from: 'App/features', except: [name] })),
];

// Node and Chromium have these, so only lint can catch them before a phone does.
const MISSING_IN_HERMES = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: MISSING_IN_HERMES },
    { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
    { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
    { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
  ],
  'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder', 'Iterator', 'window', 'document'],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]',
      message: 'Hermes does not implement iterator helpers.',
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'lucide-react-native',
      message: 'The barrel adds 2.5 MB: import lucide-react-native/icons/NAME.',
    },
  ],
};

export default [
  { ignores: ['build', 'ios', 'android', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-duplicates': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App/**', 'api/**', 'index.js'].map(pattern => [pattern, '**/*.{js,jsx}']),
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['App/**/*.{js,jsx}', 'index.js', 'dev/phone/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    languageOptions: { globals: { ...globals['react-native'], atob: 'readonly' } },
    rules: HERMES_RULES,
  },
  {
    files: ['{api,dev,test}/**/*.{js,jsx}', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/{browser,bench,screenshots}/**/*.{js,jsx}', 'test/browser/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{App,dev}/**/*.test.{js,jsx}', 'test/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
