import {RECORD_TABLES, TABLE_COLUMNS} from '@tillwell/core';
import {decodeRow, getColumnList} from '../rows';

const PAGE_SIZE = 1000;

function selectName(table, idColumn) {
  return `(SELECT name FROM ${table} AS named WHERE named.id = ${idColumn})`;
}

/** Values that an export shows beside a table's own columns. Only `products` takes a location. */
const DERIVED_COLUMNS = {
  products: {
    category: selectName('categories', 'categoryId'),
    stock:
      'COALESCE((SELECT quantity FROM stockLevels WHERE productId = products.id AND locationId = ?), 0)',
  },
  orders: {status: 'status'},
  giftCards: {
    balance:
      '(SELECT COALESCE(SUM(delta), 0) FROM giftCardEntries WHERE giftCardId = giftCards.id)',
  },
};

/** The tables whose names stand beside an id, by the id column's prefix. */
const NAMED_TABLES = {
  user: 'users',
  location: 'locations',
  customer: 'customers',
  supplier: 'suppliers',
  product: 'products',
};

/** Returns the SQL expression of each derived column of `table`, by name. */
export function getDerivedColumns(table) {
  const nameColumns = Object.entries(NAMED_TABLES)
    .filter(([prefix]) => TABLE_COLUMNS[table].includes(`${prefix}Id`))
    .map(([prefix, namedTable]) => [
      prefix,
      selectName(namedTable, `${table}.${prefix}Id`),
    ]);
  return {...Object.fromEntries(nameColumns), ...DERIVED_COLUMNS[table]};
}

function getLiveCondition(table) {
  return RECORD_TABLES.includes(table) ? '+deletedAt IS NULL' : '1';
}

/** Calls `onPage(rows)` for all rows that are not deleted, in id order, releasing the database in between. */
export async function forEachRowPage(database, {table, locationId}, onPage) {
  const columns = [
    getColumnList(table),
    ...Object.entries(getDerivedColumns(table)).map(
      ([name, expression]) => `${expression} AS ${name}`,
    ),
  ];
  const sql = `SELECT ${columns.join(', ')} FROM ${table}
    WHERE id > ? AND ${getLiveCondition(table)} ORDER BY id LIMIT ${PAGE_SIZE}`;
  let rows = [];
  do {
    const lastId = rows[rows.length - 1]?.id ?? '';
    rows = await database.query(
      sql,
      table === 'products' ? [locationId, lastId] : [lastId],
    );
    await onPage(rows.map(decodeRow));
  } while (rows.length === PAGE_SIZE);
}

/** Returns the records that an import can match, archived ones included. */
export async function listImportedRecords(database, table, locationId) {
  const pages = [];
  await forEachRowPage(database, {table, locationId}, rows => pages.push(rows));
  return pages.flat();
}

/** Archived records come first, so that an active one of the same name replaces them in a Map. */
export function findNamedRecords(executor, table) {
  return executor.query(
    `SELECT id, name FROM ${table} WHERE deletedAt IS NULL ORDER BY archived DESC, id DESC`,
  );
}

/** Returns the number of rows that are not deleted, by table. */
export async function countRows(executor, tables) {
  const counts = {};
  for (const table of tables) {
    const {rowCount} = await executor.queryOne(
      `SELECT COUNT(*) AS rowCount FROM ${table} WHERE ${getLiveCondition(
        table,
      )}`,
    );
    counts[table] = rowCount;
  }
  return counts;
}

export async function getLastSequence(executor) {
  const {lastSequence} = await executor.queryOne(
    'SELECT COALESCE(MAX(sequence), 0) AS lastSequence FROM mutations',
  );
  return lastSequence;
}
