const baseConfig = require('../../../jest.config');

const nodeProject = baseConfig.projects.find(({ displayName }) => displayName === 'node');

// Separate from `npm test`, because it needs a JDK and OkHttp.
module.exports = {
  ...nodeProject,
  displayName: 'jvm',
  rootDir: '../../..',
  testMatch: ['<rootDir>/test/native/jvm/*.jvm.ts'],
  testTimeout: baseConfig.testTimeout,
};
