/** Packages that are published as ES modules, Flow or JSX. Each name also matches as a prefix. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@exodus/bytes',
  'nanoid',
  'remixicon',
  'gifted-charts-core',
];

/** Their CommonJS builds need no transpiling, and that of axios sends requests through Node. */
const NODE_BUILD_PACKAGES = ['axios', '@reduxjs/toolkit', 'react-redux', 'immer'];

const getMainFile = (name) => `<rootDir>/node_modules/${name}/${require(`${name}/package.json`).main}`;

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phones'],
    testMatch: ['**/*.test.tsx'],
    cacheDirectory: '<rootDir>/.cache/jest',
    setupFilesAfterEnv: [
      '@testing-library/react-native/dont-cleanup-after-each',
      '<rootDir>/test/phones/support/phoneGlobals.ts',
      '<rootDir>/test/phones/support/nativeModules.ts',
      '<rootDir>/test/phones/support/queryTimers.ts',
    ],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // Metro generates the viewer's page, so any other asset stands in for it.
      'pdfViewer\\.html$': '<rootDir>/assets/icon.png',
      '^@/(.*)$': '<rootDir>/$1',
      ...Object.fromEntries(NODE_BUILD_PACKAGES.map((name) => [`^${name}$`, getMainFile(name)])),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/phones/support/startServer.mjs',
  globalTeardown: '<rootDir>/test/phones/support/stopServer.mjs',
  // A second worker would compile React Native and the app again, which takes an eighth more CPU time.
  maxWorkers: 1,
  testTimeout: 120_000,
};
