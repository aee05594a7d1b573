import fc from 'fast-check';
import {createFakeDatabase} from 'test/fakes/database';
import {createDatabase} from './createDatabase';
import {insertValues} from './sql';

const COLUMNS = ['a', 'b', 'c', 'd'];

let database;
beforeEach(async () => {
  database = createDatabase(await createFakeDatabase().open(), () => {});
  await database.query('CREATE TABLE items (a, b, c, d)');
});

const insertItems = valueLists =>
  database.write(transaction =>
    insertValues(transaction, {table: 'items', columns: COLUMNS, valueLists}),
  );

async function readItems() {
  const rows = await database.query('SELECT * FROM items ORDER BY rowid');
  return rows.map(Object.values);
}

test('rows are stored in order, whichever columns are constant', async () => {
  const value = fc.constantFrom(null, 0, 1.5, '0', '', '?');
  const rows = fc.array(fc.tuple(value, value, value, value), {maxLength: 3});

  await fc.assert(
    fc.asyncProperty(rows, async valueLists => {
      await database.query('DELETE FROM items');
      await insertItems(valueLists);
      expect(await readItems()).toEqual(valueLists);
    }),
    {seed: 1},
  );
});

test('more rows than one statement holds are all stored', async () => {
  const valueLists = Array.from({length: 1200}, (_, index) => [
    index,
    'x',
    index % 7,
    -index - 1,
  ]);

  await insertItems(valueLists);

  expect(await readItems()).toEqual(valueLists);
});

test('a row that breaks a constraint takes the rows before it along', async () => {
  await database.query('CREATE UNIQUE INDEX itemsByA ON items (a)');

  await expect(
    insertItems([
      [1, 0, 0, 0],
      [1, 0, 0, 0],
    ]),
  ).rejects.toThrow('UNIQUE');

  expect(await readItems()).toEqual([]);
});
