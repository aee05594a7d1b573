import initializeSqlite from '@sqlite.org/sqlite-wasm';
import {serveCommands} from './workerCommands';

let database;

serveCommands({
  async open({deviceName}) {
    const sqlite = await initializeSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({
      name: `tillwell-${encodeURIComponent(deviceName)}`,
    });
    database = new pool.OpfsSAHPoolDb('/tillwell.db');
  },
  execute: ({sql, params}) =>
    database.exec({
      sql,
      bind: params.length > 0 ? params : undefined,
      rowMode: 'object',
      returnValue: 'resultRows',
    }),
});
