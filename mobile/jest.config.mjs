const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@?expo',
  'immer',
  'lucide-react-native',
  'mime/',
  'react-redux',
  'standard-navigation',
  'uuid',
];

export default {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};
