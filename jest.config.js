const { watchPlugins, ...iosPreset } = require('jest-expo/ios/jest-preset');

const TRANSPILED_PACKAGES = [
  '.*react-native.*',
  '.*expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'gifted-charts-core',
  'standard-navigation',
];

/** `*.test.js` files test logic in plain Node. `*.test.jsx` files render under a phone's preset. */
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.js'],
      testEnvironment: 'node',
      transform: {
        '\\.jsx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isNodeModule: false } },
        ],
      },
    },
    {
      ...iosPreset,
      displayName: 'ios',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['**/*.test.jsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.js'],
      transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
      transform: {
        ...iosPreset.transform,
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
        ],
      },
    },
  ],
};
