import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import {configs as typescriptConfigs} from 'typescript-eslint';

const TEST_FILES = ['**/tests/**', '**/__tests__/**', 'e2e/**', 'bench/**'];
const FRONTEND_LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'sync',
  'services',
  'utils',
  'constants',
];

function restrictImports(target, from, message) {
  return {target, from, message};
}

const IMPORT_ZONES = [
  ...FRONTEND_LAYERS.slice(1).map((layer, index) =>
    restrictImports(
      `frontend/${layer}`,
      FRONTEND_LAYERS.slice(0, index + 1).map(name => `frontend/${name}`),
      `Imports point one way: ${FRONTEND_LAYERS.join(' → ')}.`,
    ),
  ),
  restrictImports(
    FRONTEND_LAYERS.map(layer => `frontend/${layer}`),
    'frontend/adapters/**/!(types).{ts,tsx}',
    'Only an entry point imports an adapter implementation.',
  ),
  restrictImports(
    ['routes', 'jobs', 'services', 'db'].map(layer => `backend/src/${layer}`),
    'backend/src/adapters/**/!(types).ts',
    'Only an entry point imports an adapter implementation.',
  ),
  restrictImports(
    'backend/src/services',
    ['backend/src/routes', 'backend/src/jobs'],
    'Services do not import their callers.',
  ),
  restrictImports(
    ['backend/src/db', 'backend/src/adapters'],
    ['backend/src/routes', 'backend/src/jobs', 'backend/src/services'],
    'The database and the adapters do not import their callers.',
  ),
  restrictImports(
    'contracts',
    ['backend', 'frontend', 'dev'],
    'Contracts import no other workspace.',
  ),
  restrictImports(
    'backend',
    ['frontend', 'dev'],
    'The backend imports only contracts.',
  ),
  restrictImports(
    'frontend',
    ['backend', 'dev'],
    'The app imports only contracts.',
  ),
];

const STAND_IN_MESSAGE =
  'An entry point selects implementations. Pass an adapter.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/']),
  expoConfig,
  {
    settings: {
      react: {version: '19'},
      'import/resolver': {
        typescript: {
          project: 'frontend/tsconfig.json',
          alias: {'@': [`${import.meta.dirname}/frontend`]},
        },
      },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [
            {pattern: '@moonwake/**', group: 'external'},
            {pattern: '@/**', group: 'internal'},
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      // A Playwright or Vitest fixture must destructure its first parameter.
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      ...typescriptConfigs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      // `async` without `await` turns a synchronous exception into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: IMPORT_ZONES},
      ],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}', 'backend/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: STAND_IN_MESSAGE,
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: STAND_IN_MESSAGE,
        },
        {
          selector:
            'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message:
            'NativeWind drops style callbacks on a phone. Use an `active:` class.',
        },
      ],
    },
  },
  {
    files: ['frontend/sync/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'The sync layer also runs in Node.',
            },
          ],
        },
      ],
    },
  },
  prettierConfig,
  {rules: {curly: 'error'}},
);
