import initializeSqlite from '@sqlite.org/sqlite-wasm';

let database;

const COMMANDS = {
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
};

self.onmessage = async ({data: {requestId, command, ...request}}) => {
  try {
    self.postMessage({requestId, result: await COMMANDS[command](request)});
  } catch (error) {
    self.postMessage({requestId, errorMessage: error.message});
  }
};
