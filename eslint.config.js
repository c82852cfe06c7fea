const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const NODE_ONLY = ['services/dataBuild', 'services/cli', 'services/configPlugins'];
const folders = (...names) => names.flatMap((name) => [`@/${name}`, `@/${name}/**`]);
const UI = ['react', 'react-*', '@react-navigation/*'];
const DEVICE = ['expo', 'expo-*', '@generated/*'];
const WHOLE_APP = {
  name: '@/hooks/useApp',
  importNames: ['useApp'],
  message: 'Use a hook that is named for its purpose.',
};

/** Types may come from anywhere. Other folders are reached by alias, so that this rule sees them. */
const forbid = (files, group, paths = []) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [
          {
            group,
            allowTypeImports: true,
            message: 'See the folder table in docs/architecture.md.',
          },
          { group: ['../*', '@/tests/**'], message: 'Import source through the @/ alias.' },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', 'build', 'public', '.expo', 'assets'] },
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'no-empty': 'error',
      'simple-import-sort/imports': 'error',
      // TypeScript resolves imports, and it also knows the generated files and platform twins.
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{components,hooks,services,utils}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  forbid(
    ['utils/**/*.ts'],
    [...folders('services', 'hooks', 'components'), ...UI, ...DEVICE, 'node:*'],
  ),
  forbid(['services/**/*.ts'], [...folders('hooks', 'components', ...NODE_ONLY), 'node:*']),
  forbid(
    NODE_ONLY.map((folder) => `${folder}/**/*.ts`),
    folders('hooks', 'components'),
  ),
  forbid(['hooks/**/*.{ts,tsx}'], [...folders('components', ...NODE_ONLY), 'node:*']),
  forbid(['components/**/*.{ts,tsx}'], [...folders('services'), 'node:*'], [WHOLE_APP]),
  {
    files: ['tests/**', '*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
