const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// Each of these barrels adds megabytes to the bundle.
const barrelImports = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<language>.' },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'mobile/src/api/schema.d.ts', 'screenshots/', 'test-results/'] },
  ...expoConfig,
  prettierConfig,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/index.js', 'mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: [{ group: ['**/dev/**'], message: 'The release must work without dev/.' }] },
      ],
    },
  },
  { files: ['**/*.test.js', 'mobile/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', '.ci/*.js', 'mobile/*.config.js', 'e2e/**', 'server/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
