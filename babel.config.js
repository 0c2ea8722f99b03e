module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { src: './src', dev: './dev' } }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS modules, which have no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
