const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'src/services/schema.d.ts', 'test-results/'] },
  ...expoConfig,
  {
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The resolver does not follow wildcard subpath exports.
      'import/no-unresolved': ['error', { ignore: ['^lucide-react-native/icons/'] }],
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
            name,
            message: 'Import by subpath, so that the bundle holds only what is used.',
          })),
          patterns: [{ group: ['**/dev/**'], message: 'Production code must not import dev/.' }],
        },
      ],
    },
  },
  { files: ['**/*.test.{js,jsx}', 'jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', 'e2e/**', 'benchmarks/**', 'scripts/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
];
