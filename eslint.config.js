import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

const part = (name) => [`**/${name}/**`, `@reelbout/${name}*`];

/** Imports point one way: dev → mobile or server → core. */
const mayNotImport = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: ['**/test/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }], 'no-console': 'error' },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'mobile/android', 'mobile/ios']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.recommended] },
  { languageOptions: { globals: globals.node }, rules: { 'react/no-unescaped-entities': 'off' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // tsc and the bundlers resolve imports, and far faster.
  {
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  mayNotImport('core', [...part('dev'), ...part('mobile'), ...part('server'), 'node:*']),
  mayNotImport('server', [...part('dev'), ...part('mobile')]),
  mayNotImport('mobile', [...part('dev'), ...part('server')]),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
);
