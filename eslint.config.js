const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['mobile/**/*.test.js', 'mobile/testing/**'];

const TEXT_PROPS = [
  '.*[lL]abel',
  '.*[mM]essage',
  'accessibilityHint',
  'hint',
  'error',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = defineConfig([
  globalIgnores(['backend/', 'e2e/output/', '**/.expo/', '**/dist/', '**/generated/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/index.js', 'mobile/src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: './mobile',
              from: ['./mobile/dev', './mobile/testing'],
              message: 'Stand-ins reach the app only through the services of an entry point.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'It bundles every icon font. Use layout/Icon.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or useToast.' },
      ],
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[A-Za-z]/]`,
          message: 'Text that members see or hear comes from i18next.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '**/scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright requires `{}` as the first parameter of a fixture without dependencies.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
