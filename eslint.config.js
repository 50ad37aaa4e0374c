const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const TEST_FILES = ['mobile/**/*.test.js', 'mobile/test/**'];
const TEXT_ATTRIBUTES = ['aria-label', 'label', 'title', 'subtitle', 'message', 'placeholder', 'hint'];

// A directory of mobile/ imports only from its own and later layers.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'stores', 'utils', 'constants'];
const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `${__dirname}/mobile/${layer}`,
  from: LAYERS.slice(0, index + 1).map((earlierLayer) => `${__dirname}/mobile/${earlierLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/types/', 'e2e/.output/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    ignores: [...TEST_FILES, 'mobile/dev/**'],
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_ATTRIBUTES.join('|')})$/] > Literal[value!='']`,
          message: 'Take user-facing text from the string catalogs.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert', 'Text'], message: 'Use components/ui.' }],
          patterns: [
            { group: ['**/dev/*', '**/test/*'], message: 'Production code imports no dev or test code.' },
          ],
        },
      ],
    },
  },
  { files: ['mobile/components/ui/text.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', 'mobile/**/*.config.js', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
