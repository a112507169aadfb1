import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import ts from 'typescript-eslint';

const SOURCE = [
  'app/src/**/*.{ts,tsx}',
  'app/tools/*.mts',
  'packages/*/src/**/*.ts',
  'scripts/**/*.ts',
];
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** A layer of the app may import only the layers before it. */
const APP_LAYERS = [
  ['navigation', 'i18n', 'platform'],
  ['ui'],
  ['state'],
  ['widgets'],
  ['features'],
  ['shell'],
];

/** What each package may import of ours. */
const PACKAGES = {
  contract: [],
  ledger: ['contract'],
  sync: ['contract'],
  importers: ['contract', 'ledger'],
  cli: ['contract', 'ledger', 'importers'],
};

const layerZones = APP_LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map((name) => `app/src/${name}`),
  from: APP_LAYERS.slice(index + 1).flatMap((names) => names.map((name) => `app/src/${name}`)),
  message: 'A layer imports only the layers below it.',
}));

const featureZones = readdirSync(`${import.meta.dirname}/app/src/features`).map((name) => ({
  target: `app/src/features/${name}`,
  from: 'app/src/features',
  except: [name],
  message: 'A feature never imports another. Move what they share down a layer.',
}));

const packageZones = Object.entries(PACKAGES).map(([name, allowed]) => ({
  target: `packages/${name}`,
  from: 'packages',
  except: [name, ...allowed],
}));

/** A browser has these and Hermes does not, so only a phone would show the crash. */
const MISSING_ON_HERMES = [
  ...['toSorted', 'groupBy', 'formatToParts', 'withResolvers', 'fromAsync'].map((property) => ({
    property,
  })),
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
].map((each) => ({ ...each, message: 'Phones do not have it.' }));

const WORDS_IN_CODE = [
  'Literal[value=/[가-힣]{2}/]',
  'TemplateElement[value.raw=/[가-힣]{2}/]',
  'JSXText[value=/[가-힣A-Za-z]/]',
].map((selector) => ({ selector, message: 'Words live in both catalogs of app/src/i18n.' }));

export default defineConfig(
  globalIgnores([
    '**/{dist,target,generated,.expo,.cache,.data,test-results}/',
    'app/{ios,android}/',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'never',
        },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    // Tools load these as plain scripts.
    files: ['**/*.{js,cjs,mjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...featureZones, ...packageZones] },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'packages/{contract,ledger,sync,importers}/src/**/*.ts'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/i18n/**'],
    rules: { 'no-restricted-syntax': ['error', ...WORDS_IN_CODE] },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|otf|woff2|png)$'] }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
