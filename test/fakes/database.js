import {Database} from 'node-sqlite3-wasm';

const MAX_BOUND_VARIABLES = 999;

/** What SQLite 3.9 or the device's driver cannot run. */
const UNSUPPORTED_SQL = {
  UPSERT: /\bON CONFLICT\b[^;]*\bDO\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window function': /\bOVER\s*\(|\bFILTER\s*\(\s*WHERE\b/i,
  'row value': /(?<!\w)\(\s*[\w.]+\s*(,\s*[\w.]+\s*)+\)\s*(=|<|>|IN\b)/i,
  'JSON or FTS5': /\bjson_\w+\s*\(|->|\bfts5\b/i,
  'newer function':
    /\b(iif|unixepoch|concat|concat_ws|format|string_agg|floor|ceil|pragma_\w+)\s*\(/i,
  'newer keyword':
    /\b(TRUE|FALSE|NULLS (FIRST|LAST)|MATERIALIZED|RIGHT JOIN|FULL JOIN|STRICT|DROP COLUMN|RENAME COLUMN|sqlite_schema)\b/i,
  savepoint: /\bSAVEPOINT\b/i,
  'trailing semicolon': /;\s*$/,
  'leading comment': /^\s*(--|\/\*)/,
};

const checkedStatements = new Set();

function assertSupported(sql, params) {
  if (params.length > MAX_BOUND_VARIABLES || params.includes(undefined)) {
    throw new Error(
      `params holds undefined or over ${MAX_BOUND_VARIABLES} values: ${sql.slice(
        0,
        200,
      )}`,
    );
  }
  if (checkedStatements.has(sql)) {
    return;
  }
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SQL)) {
    if (pattern.test(sql)) {
      throw new Error(`Unsupported on devices (${feature}): ${sql}`);
    }
  }
  checkedStatements.add(sql);
}

/** Android binds the parameters of these statements as strings, and null as "". */
function bindLikeAndroid(sql, params) {
  return /^\s*(SELECT|WITH|REPLACE)\b/i.test(sql)
    ? params.map(value => String(value ?? ''))
    : params;
}

/**
 * A real SQLite with the limits of the device's. It keeps its data across
 * `open()` calls, as a restart would. Assign `beforeStatement` to inject faults.
 */
export function createFakeDatabase(filePath) {
  const sqlite = new Database(filePath);
  const database = {
    beforeStatement: null,
    /** For assertions: runs `sql` synchronously, with no device limits. */
    selectAll: (sql, params) => sqlite.all(sql, params),
    close: () => sqlite.close(),
    open: async () => ({
      async execute(sql, params) {
        assertSupported(sql, params);
        database.beforeStatement?.(sql, params);
        return sqlite.all(sql, bindLikeAndroid(sql, params));
      },
    }),
  };
  return database;
}
