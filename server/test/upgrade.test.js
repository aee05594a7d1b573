/* The database of release 1.0.0, with a sale in it, takes the later migrations. */
import {createTemporaryDatabase} from '../dev/databases.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {createLogger} from '../src/logger.js';
import {
  readMutations,
  selectMutationHeaders,
} from '../src/repositories/readMutations.js';
import {writeMutations} from '../src/repositories/writeMutations.js';
import {createMutationFactory} from './support/mutations.js';

const RELEASED_MIGRATIONS = ['001_records.js', '002_ledger.js', '003_host.js'];

const factory = createMutationFactory({deviceId: 'device', userId: 'user'});
const sale = factory.createSale();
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
  for (const name of RELEASED_MIGRATIONS) {
    await database.migrate.up({name});
  }
  await writeMutation(sale, 1);
  await database.migrate.latest();
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

test('the sale is whole', async () => {
  const headers = await selectMutationHeaders(database, {since: 0, limit: 10});

  expect(await readMutations(database, headers)).toEqual([sale]);
});

test('a line without its order is refused', async () => {
  const {rows, ...header} = factory.createSale();
  const mutation = {...header, rows: {orderLines: rows.orderLines}};

  await expect(writeMutation(mutation, 2)).rejects.toMatchObject({
    code: '23503',
  });
});
