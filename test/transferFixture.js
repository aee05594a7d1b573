/* Helpers for the tests of import, export and backup. `shop` is a result of createTestShop. */

export async function openCsv(shop, content, kind = 'products') {
  shop.platform.documents.nextFile = {name: 'import.csv', content};
  return shop.services.importing.chooseFile({actorId: shop.ownerId, kind});
}

export async function importCsv(shop, content, kind) {
  return shop.services.importing.importRows({
    actorId: shop.ownerId,
    ...(await openCsv(shop, content, kind)),
  });
}

export async function readSavedFile({platform: {documents, files}}) {
  return (await files.readBytes(documents.savedFiles.at(-1).path)).toString();
}

export function listProducts({services, ownerId}) {
  return services.products.searchProducts({actorId: ownerId});
}

/** Returns the sorted rows of every table in the database, by name. */
export function dumpDatabase({platform: {database}}, excludedTables = []) {
  const tables = database
    .selectAll("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({name}) => name)
    .filter(name => !excludedTables.includes(name));
  return Object.fromEntries(
    tables.map(table => [
      table,
      database
        .selectAll(`SELECT * FROM ${table}`)
        .map(row => JSON.stringify(row))
        .sort()
        .map(json => JSON.parse(json)),
    ]),
  );
}

/** Makes the statement at `failingIndex` throw. `hasFailed` tells whether it was reached. */
export function injectStatementFailure({platform: {database}}, failingIndex) {
  const fault = {hasFailed: false};
  let statementIndex = 0;
  database.beforeStatement = () => {
    if (statementIndex++ === failingIndex) {
      fault.hasFailed = true;
      throw new Error('database or disk is full');
    }
  };
  return fault;
}
