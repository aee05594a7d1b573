import {DomainError} from '@tillwell/core';
import {MIGRATIONS} from './migrations';

/** Configures the connection and applies each pending migration in its own transaction. */
export async function migrateDatabase(database) {
  await database.query('PRAGMA foreign_keys = ON');
  await database.query('PRAGMA synchronous = FULL');
  // Statement journals and sorts would otherwise spill to temporary files.
  await database.query('PRAGMA temp_store = MEMORY');
  // 16 MB holds the search indexes of 50,000 products.
  await database.query('PRAGMA cache_size = -16000');

  const {user_version: storedVersion} = await database.queryOne(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new DomainError(
      'databaseTooNew',
      `Database version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  for (
    let version = storedVersion + 1;
    version <= MIGRATIONS.length;
    version++
  ) {
    await database.write(async transaction => {
      for (const statement of MIGRATIONS[version - 1]) {
        await transaction.query(statement);
      }
      await transaction.query(`PRAGMA user_version = ${version}`);
    });
  }
}
