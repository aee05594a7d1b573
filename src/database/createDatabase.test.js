import {createFakeDatabase} from 'test/fakes/database';
import {createDatabase} from './createDatabase';

let sqlite;
let database;

const readCounter = () => database.cached.queryOne('SELECT value FROM counter');

function failStatements() {
  sqlite.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
}

beforeEach(async () => {
  sqlite = createFakeDatabase();
  database = createDatabase(await sqlite.open(), () => {});
  await database.query('CREATE TABLE counter AS SELECT 1 AS value');
});

test('a repeated cached read runs no statement', async () => {
  await readCounter();
  failStatements();

  expect(await readCounter()).toEqual({value: 1});
});

test('a cached read sees a write that is still queued', async () => {
  await readCounter();

  database.write(transaction =>
    transaction.query('UPDATE counter SET value = 2'),
  );

  expect(await readCounter()).toEqual({value: 2});
});

test('changing a returned row leaves the cache unchanged', async () => {
  (await readCounter()).value = 2;

  expect(await readCounter()).toEqual({value: 1});
});

test('a failed read is not cached', async () => {
  failStatements();
  await expect(readCounter()).rejects.toThrow('disk I/O error');
  sqlite.beforeStatement = null;

  expect(await readCounter()).toEqual({value: 1});
});
