const PRESETS = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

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

function createPhoneProject(platform, { testPattern, supportsReactCompiler }) {
  const { watchPlugins, ...preset } = PRESETS[platform];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler } },
      ],
    },
  };
}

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
    createPhoneProject('ios', { testPattern: '**/*.test.jsx', supportsReactCompiler: true }),
    // The compiler's output is the same on both platforms, and it is slow on a cold cache.
    createPhoneProject('android', { testPattern: '**/screens.test.jsx', supportsReactCompiler: false }),
  ],
};
