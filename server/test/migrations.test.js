import {createTemporaryDatabase} from '../dev/databases.js';
import {SYNCED_TABLES} from '../src/database/columns.js';
import {createDatabase} from '../src/database/createDatabase.js';
import {createLogger} from '../src/logger.js';

const POSITION_COLUMNS = ['synced_at', 'row_index'];

let temporaryDatabase;
let database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(
    {databaseUrl: temporaryDatabase.url, databasePoolSize: 2},
    createLogger({logLevel: 'silent'}),
  );
  await database.migrate.latest();
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

test.each(Object.values(SYNCED_TABLES))(
  'table $name has the columns of its schema',
  async ({name, columns}) => {
    const actualColumns = Object.entries(await database(name).columnInfo())
      .filter(([columnName]) => !POSITION_COLUMNS.includes(columnName))
      .map(([columnName, {type, nullable}]) => [columnName, [type, nullable]]);
    const expectedColumns = columns.map(column => [
      column.name,
      [column.sqlType, column.isNullable],
    ]);

    expect(Object.fromEntries(actualColumns)).toEqual(
      Object.fromEntries(expectedColumns),
    );
  },
);

test('seeds no user', async () => {
  expect(await database('users')).toEqual([]);
});

test('rolls back and applies again', async () => {
  const [, rolledBackNames] = await database.migrate.rollback(undefined, true);
  const [, appliedNames] = await database.migrate.latest();

  expect(appliedNames).toEqual(rolledBackNames.reverse());
});
