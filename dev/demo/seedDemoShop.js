import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {createDatabase} from 'database/createDatabase';
import {migrateDatabase} from 'database/migrate';
import {getStore} from 'database/repositories/device';
import {insertValues} from 'database/sql';
import {seedHistory} from './seedHistory';

/** A connection that compiles each distinct statement once. */
function createMemoryConnection(sqlite) {
  const statements = new Map();
  return {
    async execute(sql, params = []) {
      if (!statements.has(sql)) {
        statements.set(sql, sqlite.prepare(sql));
      }
      const statement = statements.get(sql);
      if (params.length > 0) {
        statement.bind(params);
      }
      const rows = [];
      while (statement.step()) {
        rows.push(statement.get({}));
      }
      statement.reset();
      return rows;
    },
  };
}

async function copyTables(source, transaction) {
  const tables = await source.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid",
  );
  for (const {name} of tables) {
    const rows = await source.execute(`SELECT * FROM ${name}`);
    if (rows.length > 0) {
      await insertValues(transaction, {
        table: name,
        columns: Object.keys(rows[0]),
        valueLists: rows.map(Object.values),
        shouldReplace: true,
      });
    }
  }
}

/**
 * Gives a device without a store the demo shop. The shop is built in memory and
 * copied in one transaction, which is fast and leaves nothing when interrupted.
 */
export async function seedDemoShopOnce(platform) {
  const database = createDatabase(await platform.database.open());
  await migrateDatabase(database);
  if (await getStore(database)) {
    return;
  }
  const sqlite = new (await initializeSqlite()).oo1.DB(':memory:');
  const connection = createMemoryConnection(sqlite);
  await seedHistory({...platform, database: {open: async () => connection}});
  await database.write(transaction => copyTables(connection, transaction));
  sqlite.close();
}
