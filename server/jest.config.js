export default {
  testEnvironment: 'node',
  transform: {},
  // Jest follows the symbolic link to core/, whose `zod` is installed here.
  modulePaths: ['<rootDir>/node_modules'],
  testTimeout: 120000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 2,
};
