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
  ],
};
