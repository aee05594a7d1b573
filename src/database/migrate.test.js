import {TABLE_COLUMNS} from '@tillwell/core';
import {createFakeDatabase} from 'test/fakes/database';
import {createDatabase} from './createDatabase';
import {migrateDatabase} from './migrate';

let sqlite;
let database;
beforeEach(async () => {
  sqlite = createFakeDatabase();
  database = createDatabase(await sqlite.open(), () => {});
});

test('every synced column exists', async () => {
  await migrateDatabase(database);

  for (const [table, columns] of Object.entries(TABLE_COLUMNS)) {
    const storedColumns = sqlite
      .selectAll(`PRAGMA table_info(${table})`)
      .map(column => column.name);
    expect(storedColumns).toEqual(expect.arrayContaining(columns));
  }
});

test('a failed migration leaves no table behind', async () => {
  sqlite.beforeStatement = sql => {
    if (sql.startsWith('PRAGMA user_version =')) {
      throw new Error('disk I/O error');
    }
  };

  await expect(migrateDatabase(database)).rejects.toThrow('disk I/O error');
  expect(sqlite.selectAll('SELECT name FROM sqlite_master')).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  sqlite.selectAll('PRAGMA user_version = 999');

  await expect(migrateDatabase(database)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
});
