const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_CODE = {
  group: ['@dev/*', '@tests/*', '**/dev/**', '**/tests/**'],
  message: 'Product code does not import dev/ or tests/. The dev entry passes stand-ins as arguments.',
};
const SERVER_CODE = {
  group: ['@functions/*', 'firebase-admin', 'firebase-functions'],
  message: 'Only functions/ imports server code.',
};
const APP_CODE = {
  group: ['@/*', 'react', 'react-native', 'expo*', 'firebase'],
  message: 'Only src/ imports app code.',
};
const FEATURES = { group: ['@/features/*'], message: 'Shared modules do not import features.' };
const FEATURE_INTERNALS = { group: ['@/features/*/*'], message: 'Import a feature through its index.ts.' };
const PARENT_OF_FEATURE = { group: ['../../*'], message: 'Use the @/ alias outside the feature directory.' };
const NAVIGATION = { group: ['@/navigation/*'], message: 'Only src/app.tsx imports navigation.' };
const FIREBASE = { group: ['firebase'], message: 'Screens and components reach Firebase through hooks.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const FEATURE_RESTRICTIONS = [SERVER_CODE, FEATURE_INTERNALS, PARENT_OF_FEATURE, NAVIGATION];

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist-web', 'dev/functions/lib', 'functions/lib', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['domain/**'], [APP_CODE, SERVER_CODE]),
  restrictImports(['functions/**'], [APP_CODE]),
  restrictImports(['index.ts', 'src/**'], [SERVER_CODE, FEATURE_INTERNALS]),
  restrictImports(['src/{components,i18n,lib,services,theme}/**'], [SERVER_CODE, FEATURES, NAVIGATION]),
  restrictImports(['src/features/**'], FEATURE_RESTRICTIONS),
  restrictImports(['src/features/*/{screens,components}/**'], [...FEATURE_RESTRICTIONS, FIREBASE]),
]);
