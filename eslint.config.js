import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**', '**/bench/**'];
const DEV_IMPORT = { regex: '^(\\.\\./)+dev/', message: 'packages/ must not import dev/.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, ...patterns] }] },
  };
}

const FOREIGN_MODULE_IMPORT = {
  regex: '^\\.\\./[^./]+/.*\\.(queries|router)$',
  message: 'A server module uses another only through its service.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-native/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'test-results/',
    'packages/mobile/src/api/schema.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'packages/mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['packages/mobile/**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', jest: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['packages/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['packages/*/src/**']),
  restrictImports(['packages/domain/src/**'], {
    regex: '^[^.]',
    message: 'The domain package has no dependencies.',
  }),
  restrictImports(['packages/server/src/modules/**'], FOREIGN_MODULE_IMPORT),
  restrictImports(['packages/server/src/modules/**/*.router.ts'], FOREIGN_MODULE_IMPORT, {
    regex: '\\.queries$',
    message: 'A router reaches the database through its service.',
  }),
  restrictImports(['packages/mobile/src/features/**'], {
    regex: '^@/app/',
    message: 'Features must not import routes.',
  }),
  restrictImports(['packages/mobile/src/{components,api,theme,platform}/**'], {
    regex: '^@/(app|features)/',
    message: 'Shared code must not import routes or features.',
  }),
);
