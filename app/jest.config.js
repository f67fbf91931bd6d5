/** Packages that ship untranspiled JSX, Flow or ES modules. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack-ui',
  '@legendapp',
  '@shopify',
  'nativewind',
  'nanoid',
  'd3-',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/../test/app/jestSetup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@aydede/test/(.*)$': '<rootDir>/../test/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
