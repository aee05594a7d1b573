import {createTemporaryDatabase} from '../dev/databases.js';
import {runServerCommand} from '../dev/serverProcess.js';
import {startExpressHost} from '../dev/startExpressHost.js';
import {uploadShop} from './support/shop.js';

const TOKEN_SECRET = 'test-only-token-secret-0123456789';

describe('on a migrated database', () => {
  let host;

  beforeAll(async () => {
    host = await startExpressHost();
  });

  afterAll(() => host.stop());

  test('migrate does nothing', async () => {
    expect(await host.runCommand('migrate')).toBe('Already up to date\n');
  });

  test('join-code puts the address into the code', async () => {
    expect(await host.runCommand('join-code', 'https://Pos.test/')).toMatch(
      /^\w{4}-\w{4}@https:\/\/pos\.test\n/,
    );
  });

  test('join-code refuses an invalid address', async () => {
    await expect(host.runCommand('join-code', 'ftp://x')).rejects.toMatchObject(
      {code: 1, stderr: expect.stringContaining('address is not of the form')},
    );
  });

  test('new-epoch changes the epoch of a running server', async () => {
    const {client} = (await uploadShop(host)).owner;
    const getEpoch = async () => (await client.get('/sync')).body.epoch;
    const previousEpoch = await getEpoch();

    const output = await host.runCommand('new-epoch');

    expect(await getEpoch()).not.toBe(previousEpoch);
    expect(output).toContain(await getEpoch());
  });
});

describe('serve exits with code 1', () => {
  let database;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });

  afterAll(() => database.drop());

  test.each([
    ['without a secret', {}, 'TOKEN_SECRET'],
    ['before the migrations', {TOKEN_SECRET}, 'npm run migrate'],
  ])('%s', async (_, environment, expectedMessage) => {
    const command = runServerCommand(['serve'], {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    });

    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
