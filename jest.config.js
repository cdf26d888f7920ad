const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'nanoevents',
  'nativewind',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test', 'tools', 'dev'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: './test/setup/environment.js',
  testTimeout: 60_000,
  globalSetup: './test/setup/compile-native-styles.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    './test/setup/register-native-styles.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};
