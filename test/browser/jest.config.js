const {transform, transformIgnorePatterns, modulePathIgnorePatterns} =
  require('../../jest.config').projects[0];

module.exports = {
  rootDir: '../..',
  transform,
  transformIgnorePatterns,
  modulePathIgnorePatterns,
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/(acceptance|browser)/**/*.test.js'],
  globalSetup: '<rootDir>/test/browser/startPreview.js',
  globalTeardown: '<rootDir>/test/browser/stopPreview.js',
  setupFilesAfterEnv: ['<rootDir>/test/browser/setup.js'],
  testTimeout: 180000,
  maxWorkers: 2,
};
