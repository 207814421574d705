const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '@test/*'],
  message: 'The app ships without dev/ and test/.',
};

/** Forbids the directories in `layers` from importing the higher directories in `higherLayers`. */
function restrictImports(layers, higherLayers) {
  const upward = { group: higherLayers.map((layer) => `@/${layer}/**`), message: 'Imports point down the layers.' };
  return {
    files: layers.map((layer) => `src/${layer}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, upward] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.local/', 'server/', 'src/api/schema.gen.ts', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // The compiler resolves and checks imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: ['**/*.test.*', 'src/locales/*/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  restrictImports(['components', 'hooks', 'session', 'outbox', 'tracking', 'realtime', 'api', 'device'], ['features']),
  restrictImports(
    ['lib', 'locales', 'theme'],
    ['features', 'components', 'hooks', 'session', 'outbox', 'tracking', 'realtime'],
  ),
]);
