/* The app's own sync service against the Express server, for what only that host does. */
import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {seedHistory} from 'dev/demo/seedHistory';
import {startExpressHost} from 'server/dev/startExpressHost';
import {createTestPlatform} from 'test/createTestPlatform';
import {createTestShop} from 'test/createTestShop';
import {TEST_PINS} from 'test/shopFixture';
import {readBooks} from 'test/sync/books';
import {openRegister, synchronizeAll} from 'test/sync/createSyncedShop';

const DEMO_SHOP_TIMEOUT_MS = 300_000;
const runProgram = promisify(execFile);

let host;
let directory;

beforeEach(async () => {
  host = await startExpressHost();
  directory = await mkdtemp(path.join(tmpdir(), 'tillwell-dump-'));
});

afterEach(async () => {
  await host.stop();
  await rm(directory, {recursive: true});
});

async function joinHost(register) {
  await register.services.sync.joinShop({
    actorId: register.ownerId,
    code: await host.createJoinCode(),
    name: 'Register',
  });
  await synchronizeAll(register);
  return register;
}

const addEmptyRegister = async ownerId =>
  joinHost(await openRegister(createTestPlatform(), ownerId));

test(
  'the uploaded demo shop reaches a second register unchanged',
  async () => {
    const platform = createTestPlatform();
    await seedHistory(platform);
    const [owner] = platform.database.selectAll(
      "SELECT id FROM users WHERE role = 'owner'",
    );
    const first = await openRegister(platform, owner.id);
    const expectedBooks = readBooks(first);

    await joinHost(first);
    const second = await addEmptyRegister(owner.id);

    expect(readBooks(second)).toEqual(expectedBooks);
  },
  DEMO_SHOP_TIMEOUT_MS,
);

test('after pg_restore and new-epoch, a register sends the sales that the dump lacks', async () => {
  const first = await createTestShop();
  const {ownerId} = first;
  const product = await first.addProduct({stock: 10});
  await joinHost(first);
  await first.services.sync.logIn({userId: ownerId, pin: TEST_PINS.owner});
  const dumpPath = path.join(directory, 'shop.dump');
  const databaseOption = `--dbname=${host.databaseUrl}`;
  await runProgram('pg_dump', [databaseOption, '-Fc', `--file=${dumpPath}`]);
  await first.sell([{product, qty: 3}]);
  await synchronizeAll(first);

  await host.goOffline();
  await runProgram('pg_restore', [
    databaseOption,
    '--clean',
    '--if-exists',
    '--no-owner',
    '--single-transaction',
    dumpPath,
  ]);
  await host.runCommand('new-epoch');
  await host.goOnline();
  await synchronizeAll(first);

  const second = await addEmptyRegister(ownerId);
  expect(await second.getStock(product)).toBe(7);
  expect(readBooks(second)).toEqual(readBooks(first));
});
