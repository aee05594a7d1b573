import {assertPermission, createIdGenerator} from '@tillwell/core';
import {createDatabase} from 'database/createDatabase';
import {migrateDatabase} from 'database/migrate';
import {insertDeviceIfMissing} from 'database/repositories/device';
import {findRowById} from 'database/rows';
import {createActionRunner} from './actions';
import {createEmitter} from './createEmitter';
import {createPreferencesService} from './preferences';

/** Opens the database and returns what every service depends on. */
export async function createContext(platform) {
  const createId = createIdGenerator({
    getTime: platform.clock.getTime,
    getRandomBytes: platform.random.getBytes,
  });
  const changes = createEmitter();
  const database = createDatabase(await platform.database.open(), changes.emit);
  await migrateDatabase(database);
  await insertDeviceIfMissing(database, createId());

  return {
    platform,
    database,
    createId,
    changes,
    preferences: createPreferencesService(platform, changes),
    runAction: createActionRunner({platform, database, createId}),
    /** Guards a read; returns the user. Writes are guarded by `runAction`. */
    async authorize(actorId, permission) {
      const actor = await findRowById(database.cached, 'users', actorId);
      assertPermission(actor, permission);
      return actor;
    },
  };
}
