/* A database of version 1, with a day's trade in it, takes the later migrations. */
import {createServices} from 'services/createServices';
import {createTestPlatform} from 'test/createTestPlatform';
import {createTestShop} from 'test/createTestShop';
import {createFakeDatabase} from 'test/fakes/database';
import {readBooks} from 'test/sync/books';
import {MIGRATIONS} from './migrations';
import {createPlaceholders} from './sql';

/** Returns a database of version 1 with the rows of `source`. */
function copyToVersion1(source) {
  const copy = createFakeDatabase();
  MIGRATIONS[0].forEach(statement => copy.selectAll(statement));
  copy.selectAll('PRAGMA user_version = 1');
  const tables = copy.selectAll(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  for (const {name} of tables) {
    for (const row of source.selectAll(`SELECT * FROM ${name}`)) {
      const values = Object.values(row);
      copy.selectAll(
        `REPLACE INTO ${name} VALUES (${createPlaceholders(values.length)})`,
        values,
      );
    }
  }
  return copy;
}

let shop;
let platform;
let services;

beforeAll(async () => {
  shop = await createTestShop();
  const product = await shop.addProduct({stock: 10});
  await shop.sell([{product}]);
  await shop.saveInvoice([{product}]);
  await shop.trashOrder(await shop.sell([{product}]));
  platform = createTestPlatform({
    database: copyToVersion1(shop.platform.database),
  });
  services = await createServices(platform);
});

test('it has the schema of a new database', () => {
  const readSchema = ({database}) =>
    database.selectAll('SELECT sql FROM sqlite_master ORDER BY name');

  expect(readSchema(platform)).toEqual(readSchema(shop.platform));
});

test('the books are whole', () => {
  expect(readBooks({platform})).toEqual(readBooks(shop));
});

test('the orders report is unchanged', async () => {
  const request = {
    actorId: shop.ownerId,
    reportId: 'orders',
    startDate: '2026-03-10',
    endDate: '2026-03-10',
  };

  expect(await services.reports.getReport(request)).toEqual(
    await shop.services.reports.getReport(request),
  );
});
