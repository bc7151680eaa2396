const path = require('node:path');

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'simple-icons',
  'react-error-boundary',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/phone/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeModules.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  // Node's build, so that the app makes real HTTP calls to the real server.
  moduleNameMapper: {
    '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/phone/support/startServer.js',
  globalTeardown: '<rootDir>/test/phone/support/stopServer.js',
  testTimeout: 120_000,
  // A real app never ends, so its store's cache and retry timers outlive the test that launched it.
  forceExit: true,
};
