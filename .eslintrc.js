module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['android', 'ios', 'build', 'screenshots', 'test-results'],
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        // A logged request or error could contain an API key.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'Use Device.network, which pins certificates and follows no redirect.',
          })),
          ...['document', 'window', 'localStorage', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: 'Hermes does not provide this global.',
          })),
        ],
      },
    },
  ],
};
