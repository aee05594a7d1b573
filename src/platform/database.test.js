/* The library's JavaScript runs as it is, on a fake of its native module. */
import {createDatabase} from 'database/createDatabase';
import {NativeModules} from 'react-native';
import {createFakeDatabase} from 'test/fakes/database';
import {database} from './database';

let shopDatabase;

function createNativeSqlite(connection) {
  const executeStatement = ({sql, params}) =>
    connection.execute(sql, params).then(
      rows => ({type: 'success', result: rows.length > 0 ? {rows} : {}}),
      ({message}) => ({type: 'error', result: {message}}),
    );
  return {
    open: (options, onSuccess) => setTimeout(onSuccess),
    backgroundExecuteSqlBatch: async ({executes}, onSuccess) =>
      onSuccess(await Promise.all(executes.map(executeStatement))),
  };
}

beforeEach(async () => {
  NativeModules.SQLite = createNativeSqlite(await createFakeDatabase().open());
  shopDatabase = createDatabase(await database.open(), () => {});
  await shopDatabase.query('CREATE TABLE notes (text TEXT UNIQUE)');
});

const insertNote = (executor, text) =>
  executor.query('INSERT INTO notes VALUES (?)', [text]);

test('a committed transaction keeps its rows', async () => {
  await shopDatabase.write(transaction => insertNote(transaction, 'a'));

  expect(await shopDatabase.query('SELECT * FROM notes')).toEqual([
    {text: 'a'},
  ]);
});

test('a failing statement rolls back the statements before it', async () => {
  await shopDatabase
    .write(async transaction => {
      await insertNote(transaction, 'a');
      await insertNote(transaction, 'a');
    })
    .catch(() => {});

  expect(await shopDatabase.query('SELECT * FROM notes')).toEqual([]);
});

test('a failure is an Error with the message of SQLite', async () => {
  await expect(shopDatabase.query('SELECT * FROM missing')).rejects.toThrow(
    'no such table: missing',
  );
});
