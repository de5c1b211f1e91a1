const UNBUILT_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/testing/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  })),
};
