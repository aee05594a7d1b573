/* The database of release 1.0.0, with a refunded sale in it, takes the later migrations. */
import {getPushLookups, mergeLedgers, parsePushBatch} from '@tillwell/core';
import {createTemporaryDatabase} from '../dev/databases.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {createLogger} from '../src/logger.js';
import {loadPushState} from '../src/repositories/pushState.js';
import {
  readMutations,
  selectMutationHeaders,
} from '../src/repositories/readMutations.js';
import {writeMutations} from '../src/repositories/writeMutations.js';
import {createMutationFactory} from './support/mutations.js';

const RELEASED_MIGRATION_COUNT = 3;

const factory = createMutationFactory({deviceId: 'device', userId: 'user'});
const sale = factory.createSale();
const refund = factory.createRefund(sale);
let temporaryDatabase;
let database;

function writeMutation(mutation, sequence) {
  const lastMutation = {syncedAt: sequence - 1, sequence: sequence - 1};
  return writeMutations(database, [mutation], {lastMutation, now: 0});
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(
    {databaseUrl: temporaryDatabase.url, databasePoolSize: 2},
    createLogger({logLevel: 'silent'}),
  );
  // The repositories write only the latest schema, so the rows are migrated down first.
  await database.migrate.latest();
  await writeMutation(sale, 1);
  await writeMutation(refund, 2);
  const [appliedMigrations] = await database.migrate.list();
  for (const {name} of appliedMigrations
    .slice(RELEASED_MIGRATION_COUNT)
    .reverse()) {
    await database.migrate.down({name});
  }
  await database.migrate.latest();
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

test('the mutations are whole', async () => {
  const headers = await selectMutationHeaders(database, {since: 0, limit: 10});

  expect(await readMutations(database, headers)).toEqual([sale, refund]);
});

test('a push finds the earlier rows of an order', async () => {
  const lookups = getPushLookups(parsePushBatch([factory.createTrash(sale)]));

  const {ledger} = await loadPushState(database, lookups);

  expect(ledger).toEqual(mergeLedgers(sale.rows, refund.rows));
});

test('a line without its order is refused', async () => {
  const {rows, ...header} = factory.createSale();
  const mutation = {...header, rows: {orderLines: rows.orderLines}};

  await expect(writeMutation(mutation, 3)).rejects.toMatchObject({
    code: '23503',
  });
});
