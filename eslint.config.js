const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE = './mobile/src';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Each layer, and the layers that it may import. */
const LAYER_DEPENDENCIES = {
  core: [],
  db: ['core'],
  i18n: ['core'],
  design: ['core', 'i18n'],
  services: ['core', 'db', 'i18n'],
  features: ['core', 'db', 'i18n', 'design', 'services'],
  app: ['features'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `${SOURCE}/${layer}`,
  from: SOURCE,
  except: [layer, ...dependencies].map((name) => `./${name}`),
}));

const OVERSIZED_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import one icon.', allowTypeImports: true },
  { name: 'react-native-gesture-handler', message: 'Use the responder system.' },
  { name: 'zod', message: 'Import zod/v3.' },
  { name: 'zod/mini', message: 'Import zod/v3. Metro cannot drop the locales of zod/mini.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'server', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An async function without `await` is how a synchronous fake implements an async interface.
      '@typescript-eslint/require-await': 'off',
      // No object here uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      // TypeScript reports these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-params': ['error', 4],
    },
  },
  {
    files: ['mobile/**/*.ts', 'mobile/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './mobile', from: './dev' }] },
      ],
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true }],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['mobile/src/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: OVERSIZED_IMPORTS, patterns: [{ regex: '^@?(react|expo)' }] },
      ],
    },
  },
]);
