import {indexById} from '@tillwell/core';
import {startServerProcess} from '../dev/serverProcess.js';
import {startExpressHost} from '../dev/startExpressHost.js';
import {runQuery} from '../dev/databases.js';
import {pullAllPages, pushMutations} from './support/apiClient.js';
import {startSalesLoad} from './support/load.js';
import {startPostgresCluster} from './support/postgresCluster.js';
import {PIN, uploadShop} from './support/shop.js';

const REGISTER_COUNT = 6;
const LOAD_OPTIONS = {batchSize: 3};

let cluster;
let host;
let shop;
let registers;

beforeAll(async () => {
  cluster = await startPostgresCluster();
});

afterAll(() => cluster.stop());

beforeEach(async () => {
  host = await startExpressHost({clusterUrl: cluster.url});
  shop = await uploadShop(host);
  registers = [];
  while (registers.length < REGISTER_COUNT) {
    registers.push(await shop.addRegister());
  }
});

afterEach(() => host.stop());

/** Checks both a client that followed the log during the load and one that pulls afresh. */
async function expectEachSaleOnce({sales, pulledMutations}) {
  const {mutations} = await pullAllPages(shop.owner.client);
  for (const log of [pulledMutations, mutations]) {
    const storedSales = log.filter(({type}) => type !== 'setup');
    expect(storedSales).toHaveLength(sales.length);
    expect(Object.fromEntries(indexById(storedSales))).toEqual(
      Object.fromEntries(indexById(sales)),
    );
  }
}

async function runLoadWithFaults(injectFault) {
  const load = startSalesLoad(registers, LOAD_OPTIONS);
  for (const saleCount of [20, 35, 50]) {
    await load.waitForSales(saleCount);
    await injectFault();
  }
  await load.waitForSales(20);
  return load.stop();
}

test.each(['fast', 'immediate'])(
  'a PostgreSQL restart in %s mode under load loses and doubles nothing',
  async mode => {
    const outcome = await runLoadWithFaults(() => cluster.restart(mode));

    const errorText = outcome.errors.join();
    expect(errorText).toContain('got 503');
    expect(errorText).not.toContain('got 500');
    await expectEachSaleOnce(outcome);
  },
);

test('killing the server under load loses and doubles nothing', async () => {
  const outcome = await runLoadWithFaults(async () => {
    await host.goOffline('SIGKILL');
    await host.goOnline();
  });

  expect(outcome.errors.length).toBeGreaterThan(0);
  await expectEachSaleOnce(outcome);
});

describe('a push that is held between its writes and its commit', () => {
  async function waitUntilPushIsHeld() {
    const sql = "SELECT 1 FROM pg_stat_activity WHERE wait_event = 'PgSleep'";
    let rows;
    do {
      rows = await runQuery(host.databaseUrl, sql);
    } while (rows.length === 0);
  }

  beforeEach(() =>
    runQuery(
      host.databaseUrl,
      `CREATE FUNCTION delay() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_sleep(1); RETURN NULL; END';
      CREATE TRIGGER delay AFTER INSERT ON orders EXECUTE FUNCTION delay()`,
    ),
  );

  test('leaves no row when the server is killed, and is stored by the retry', async () => {
    const [{client, factory}] = registers;
    const sale = factory.createSale();
    const push = pushMutations(client, [sale]).catch(error => error);
    await waitUntilPushIsHeld();

    await host.goOffline('SIGKILL');
    await host.goOnline();

    expect((await push).message).toBe('fetch failed');
    expect(await runQuery(host.databaseUrl, 'TABLE order_lines')).toEqual([]);
    await pushMutations(client, [sale]);
    expect((await pullAllPages(client)).mutations.slice(1)).toEqual([sale]);
  });

  test('is answered before the server exits on SIGTERM', async () => {
    const [{client, factory}] = registers;
    const sale = factory.createSale();
    const push = pushMutations(client, [sale]);
    await waitUntilPushIsHeld();

    expect(await host.goOffline('SIGTERM')).toBe(0);
    expect(await push).toEqual([{id: sale.id, status: 200}]);
  });
});

describe('two server processes on one database', () => {
  let secondServer;
  const useSecondServer = register => ({
    ...register,
    client: register.client.withUrl(secondServer.url),
  });

  beforeEach(async () => {
    secondServer = await startServerProcess({DATABASE_URL: host.databaseUrl});
  });

  afterEach(() => secondServer.stop());

  test('write one log, in which a following client misses nothing', async () => {
    const load = startSalesLoad(
      [...registers, ...registers.map(useSecondServer)],
      LOAD_OPTIONS,
    );
    await load.waitForSales(300);
    const outcome = await load.stop();

    expect(outcome.errors).toEqual([]);
    await expectEachSaleOnce(outcome);
  });

  test('store a sale once when both receive it at the same time', async () => {
    const [register] = registers;
    const sales = Array.from({length: 50}, () => register.factory.createSale());

    await Promise.all(
      [register, useSecondServer(register)].map(({client}) =>
        pushMutations(client, sales),
      ),
    );

    const {mutations} = await pullAllPages(register.client);
    expect(mutations.slice(1)).toEqual(sales);
  });

  test('share the count of wrong PINs', async () => {
    const {userId} = shop.owner;
    const pin = `${PIN}0`;

    const replies = await Promise.all(
      [...registers, ...registers.map(useSecondServer)].map(({client}) =>
        client.post('/auth/login', {userId, pin}),
      ),
    );

    expect(replies.filter(({status}) => status === 401)).toHaveLength(4);
    expect(replies.filter(({status}) => status === 423)).toHaveLength(8);
  });
});
