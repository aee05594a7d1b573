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

  const query = (sql, params) => read(() => execute(sql, params));
  const cachedResults = new Map();

  /** Returns copies, since callers change rows in place. */
  async function queryCached(sql, params) {
    const key = JSON.stringify([sql, params]);
    if (!cachedResults.has(key)) {
      const result = query(sql, params);
      cachedResults.set(key, result);
      result.catch(() => cachedResults.delete(key));
    }
    return (await cachedResults.get(key)).map(row => ({...row}));
  }

  return {
    ...createExecutor(query),
    /** An executor for the few rows that most requests read. It keeps each result until the next `write`. */
    cached: createExecutor(queryCached),
    read,
    write(task) {
      // Any later read is queued behind this transaction, and so sees its rows.
      cachedResults.clear();
      return read(() => runTransaction(task));
    },
  };
}
