const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  'fontkit',
  'brotli',
  'dfa',
  'restructure',
  'unicode-(properties|trie)',
  'i18n-js',
  'make-plural',
  'standard-navigation',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js', '<rootDir>/test/fail-on-console.js'],
  // A real timer, such as that of a screen's transition, would fire outside act() or after its test.
  fakeTimers: { enableGlobally: true },
});

// Every test runs as Android. A file named *.platforms.test.js runs as iOS too.
module.exports = {
  testTimeout: 60_000,
  projects: [createProject('android', ['**/*.test.js']), createProject('ios', ['**/*.platforms.test.js'])],
};
