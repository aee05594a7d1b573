import {createTemporaryDatabase, runQuery} from '../dev/databases.js';
import {formatArray} from '../src/database/formatArray.js';

const CHARACTERS = Array.from({length: 0x2100}, (_, index) =>
  String.fromCodePoint(index + 1),
);

let temporaryDatabase;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
});
afterAll(() => temporaryDatabase.drop());

test.each([
  ['each character', 'text', [...CHARACTERS, CHARACTERS.join(''), '🧀']],
  ['the syntax of arrays', 'text', ['', 'NULL', null, ' a ', '{"a",b}', '","']],
  ['text that looks escaped', 'text', ['\\n', '\\u0041', '\\\\"', 'a\\']],
  ['numbers', 'double precision', [0.1, 1e-7, -8.875, 2 ** 53 - 1, null]],
  ['booleans', 'boolean', [true, false, null]],
  ['no value', 'text', []],
])('PostgreSQL reads %s back', async (_, sqlType, values) => {
  const rows = await runQuery(
    temporaryDatabase.url,
    `SELECT unnest($1::${sqlType}[]) AS value`,
    [formatArray(values)],
  );

  expect(rows.map(row => row.value)).toEqual(values);
});
