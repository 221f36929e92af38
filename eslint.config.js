const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A module may import from its own row and the rows above it. */
const MODULE_ROWS = [
  ['logging', 'tasks'],
  ['notation'],
  ['geometry'],
  ['model'],
  ['analysis'],
  ['layout'],
  ['exchange'],
  ['voice', 'sketch'],
  ['services'],
  ['agents'],
  ['api'],
  ['storage'],
  ['device'],
  ['stores'],
  ['theme', 'context', 'hooks'],
  ['canvas'],
  ['publishing'],
  ['components', 'screens', 'navigation'],
];
const PLAIN_MODULES = MODULE_ROWS.flat().slice(0, MODULE_ROWS.flat().indexOf('device'));
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = MODULE_ROWS.slice(0, -1).map((row, index) => ({
  target: row.map((name) => `src/${name}`),
  from: MODULE_ROWS.slice(index + 1)
    .flat()
    .map((name) => `src/${name}`),
  message: 'Imports point up the module list in docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPERS = 'map|filter|reduce|flatMap|find|some|every|forEach|take|drop|toArray';

module.exports = defineConfig([
  globalIgnores([
    'artifacts',
    'dist',
    'dev/public',
    '**/.expo',
    'ios',
    'android',
    'dev/ios',
    'dev/android',
  ]),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The compiler checks these, and the lint rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'react/no-unescaped-entities': ['error', { forbid: ['>', '"', '}'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.ts'], from: ['dev', 'test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'DOMParser', 'WebAssembly', 'Iterator'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['__DEV__', 'window', 'document', 'process'].map((name) => ({
          name,
          message: 'The entry point hands in whatever differs between environments.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'isWellFormed', 'toWellFormed'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector:
            'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
          message: 'Pass the error to logError, or use logRejection (src/logging/log.ts).',
        },
        {
          selector: [
            'AssignmentPattern[left.name=/^id$|Id$/][right.raw="\'\'"]',
            'LogicalExpression[right.raw="\'\'"][left.name=/^id$|Id$/]',
            'LogicalExpression[right.raw="\'\'"][left.property.name=/^id$|Id$/]',
            'LogicalExpression[right.raw="\'\'"][left.expression.property.name=/^id$|Id$/]',
          ].join(', '),
          message: 'A missing id is undefined. An IdMap (src/model/ids.ts) accepts that as a key.',
        },
        {
          selector:
            'Literal[value=/[a-z]’/i], JSXText[value=/[a-z]’/i], TemplateElement[value.raw=/[a-z]’/i]',
          message: "Write an apostrophe as ' (U+0027), not ’ (U+2019).",
        },
      ],
    },
  },
  {
    files: PLAIN_MODULES.map((name) => `src/${name}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|@shopify|@gorhom|llama)',
              message: 'This module is plain TypeScript.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
]);
