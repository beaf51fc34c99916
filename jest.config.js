const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@noble',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    // These two packages are part of the transformer itself.
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nativeOptions = {
  ...sharedOptions,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nativeOptions,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/integration/'],
    },
    {
      ...nativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/screens/**/*.render.test.js'],
    },
    // axios cannot read a real server's response under the jest-expo presets.
    {
      ...sharedOptions,
      displayName: 'integration',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/integration/**/*.test.js'],
      transform: {
        '\\.m?js$': 'babel-jest',
        '\\.(webp|png|mp3|m4a|wav|otf|ttf)$':
          'jest-expo/src/preset/assetFileTransformer.js',
      },
    },
  ],
};
