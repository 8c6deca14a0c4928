const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**/*.{ts,tsx}', '**/*.test.{ts,tsx}'];
const HERMES_FILES = ['index.ts', 'src/**/*.{ts,tsx}', 'core/src/**/*.ts'];

const devImportPattern = {
  regex: '^(\\.\\.?/)+(dev|test)(/|$)',
  message: 'Production code must not import from dev/ or test/.',
};

const barrelImportPattern = {
  regex: '^(date-fns|es-toolkit(/[a-z]+)?)$',
  message: 'Metro does not tree-shake: import each function from its own path.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    // tsc reports the same faults, and these rules parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImportPattern] }] },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [devImportPattern, barrelImportPattern],
          paths: [
            { name: '@expo/vector-icons', message: 'The root import bundles every icon font.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not have it.' })
        ),
        ...['any', 'timeout'].map((property) => ({
          object: 'AbortSignal',
          property,
          message: "React Native's AbortSignal does not have it.",
        })),
        { property: 'throwIfAborted', message: "React Native's AbortSignal does not have it." },
        { property: 'toSorted', message: 'Hermes does not have it.' },
        { property: 'formatToParts', message: 'Hermes on iOS does not have it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS ignores this NumberFormat option.',
        },
        {
          selector: "Property[key.name='style'][value.value='unit']",
          message: "Hermes on iOS converts the value with style: 'unit'.",
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
