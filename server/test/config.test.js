import {loadDatabaseConfig, loadServerConfig} from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://shop:hunter2@127.0.0.1/shop',
  TOKEN_SECRET: 'x'.repeat(32),
};

test('leaves CORS, mail and proxy trust off by default', () => {
  const config = loadServerConfig(REQUIRED_VARIABLES);

  expect(config.corsOrigin).toBeUndefined();
  expect(config.smtpUrl).toBeUndefined();
  expect(config.trustedProxyCount).toBe(0);
});

test.each([
  ['DATABASE_URL', {DATABASE_URL: undefined}],
  ['DATABASE_URL', {DATABASE_URL: 'mysql://127.0.0.1/shop'}],
  ['TOKEN_SECRET', {TOKEN_SECRET: ''}],
  ['TOKEN_SECRET', {TOKEN_SECRET: 'short'}],
  ['PORT', {PORT: '70000'}],
  ['CORS_ORIGIN', {CORS_ORIGIN: '*'}],
  ['MAIL_FROM', {SMTP_URL: 'smtp://127.0.0.1'}],
])('names %s when given %j', (variableName, overrides) => {
  expect(() => loadServerConfig({...REQUIRED_VARIABLES, ...overrides})).toThrow(
    variableName,
  );
});

test('keeps an invalid value out of the error message', () => {
  expect(() =>
    loadDatabaseConfig({DATABASE_URL: 'mysql://shop:hunter2@127.0.0.1'}),
  ).toThrow(/^((?!hunter2).)*$/s);
});

test('needs no TOKEN_SECRET for maintenance commands', () => {
  const {DATABASE_URL} = REQUIRED_VARIABLES;

  expect(loadDatabaseConfig({DATABASE_URL}).databaseUrl).toBe(DATABASE_URL);
});
