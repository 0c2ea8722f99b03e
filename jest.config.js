const ESM_PACKAGES = '@?react-native|@react-navigation|@gorhom|@shopify|uuid|strip-ansi|ansi-regex';
const transformIgnorePatterns = [`node_modules/(?!.*(${ESM_PACKAGES}))`];

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      // Renders components as on iOS.
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: '<rootDir>/test/support/nativeResolver.js',
      setupFiles: ['<rootDir>/test/support/nativeSetup.ts'],
      transformIgnorePatterns,
    },
  ],
};
