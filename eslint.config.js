import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import typescript from 'typescript-eslint'
import { importRules } from './eslint.imports.js'

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

const forbidClasses = (pattern, message) =>
  [`Literal[value=${pattern}]`, `TemplateElement[value.raw=${pattern}]`].map((selector) => ({
    selector,
    message,
  }))

// Node and browsers have these, so no test would notice that a phone does not.
const notInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((use) => ({ ...use, message: "Hermes, the phone app's JavaScript engine, lacks it." }))

// No rule here needs type information, which keeps linting quick: tsc checks the types.
export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.turbo,test-results,playwright-report}/',
    'apps/mobile/{android,ios}/',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,dev,packages}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // The type of a half-built query is too long to write, so only exports state theirs.
    files: ['apps/server/src/**/*queries.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...notInHermes] },
  },
  {
    files: ['apps/mobile/components/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...forbidClasses(
          /(^| )(basis|w|min-w)-\[[\d.]+rem/,
          'On a phone rem does not grow with the text. Use Stretch or useTextScale.'
        ),
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.js', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  importRules(tests)
)
