import {createTaskQueue} from '@tillwell/core';

function createExecutor(execute) {
  return {
    /** Runs one statement and returns its rows. */
    query: execute,
    queryOne: async (sql, params) => (await execute(sql, params))[0] ?? null,
  };
}

/**
 * Serializes all access to one SQLite `connection`. Repositories take an
 * executor (`query`, `queryOne`), which is this object or a transaction.
 * Inside `read` or `write`, use only the executor that is passed in: calling
 * this object again would wait for itself.
 */
export function createDatabase(connection, notifyChange) {
  const execute = (sql, params = []) =>
    connection.execute(
      sql,
      params.map(value => (typeof value === 'boolean' ? Number(value) : value)),
    );
  const executor = createExecutor(execute);
  const enqueue = createTaskQueue();
  /** Runs `task` with no other statement in between. */
  const read = task => enqueue(() => task(executor));

  async function runTransaction(task) {
    let change = null;
    const transaction = {
      ...executor,
      /** Notifies subscribers once the transaction has committed. */
      markChanged: origin => {
        change = {origin};
      },
    };
    let result;
    try {
      await execute('BEGIN IMMEDIATE');
      result = await task(transaction);
      await execute('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back already, and ROLLBACK fails.
      await execute('ROLLBACK').catch(() => {});
      throw error;
    }
    if (change) {
      notifyChange(change);
    }
    return result;
  }

  return {
    ...createExecutor((sql, params) => read(() => execute(sql, params))),
    read,
    write: task => read(() => runTransaction(task)),
  };
}
