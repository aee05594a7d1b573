module.exports = {
  ...require('../browser/jest.config'),
  testMatch: ['<rootDir>/test/screenshots/*.tour.js'],
  testTimeout: 600000,
};
