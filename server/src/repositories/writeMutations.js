import {getOrderIds, isRecordTable, numberMutations} from '@tillwell/core';
import {SYNCED_TABLES} from '../database/columns.js';
import {formatArray} from '../database/formatArray.js';
import {buildRejectionDeletion} from './rejections.js';

const HEADER_COLUMNS = [
  {field: 'syncedAt', name: 'synced_at', sqlType: 'bigint'},
  {field: 'sequence', name: 'sequence', sqlType: 'bigint'},
  {field: 'byteCount', name: 'byte_count', sqlType: 'integer'},
  {field: 'id', name: 'id', sqlType: 'text'},
  {field: 'type', name: 'type', sqlType: 'text'},
  {field: 'userId', name: 'user_id', sqlType: 'text'},
  {field: 'deviceId', name: 'device_id', sqlType: 'text'},
  {field: 'createdAt', name: 'created_at', sqlType: 'bigint'},
];

const ORDER_MUTATION_COLUMNS = [
  {field: 'orderId', name: 'order_id', sqlType: 'text'},
  {field: 'syncedAt', name: 'synced_at', sqlType: 'bigint'},
];

function addColumnValues(columns, rows) {
  return columns.map(column => ({
    ...column,
    values: rows.map(row => row[column.field]),
  }));
}

/** One binding holds all values of a column, so a statement has the same size for any number of rows. */
function bindColumn({values, sqlType}) {
  return values.every(value => value === values[0])
    ? {sql: `?::${sqlType}`, binding: values[0]}
    : {sql: `unnest(?::${sqlType}[])`, binding: formatArray(values)};
}

/** The arrays expand in step. Rows are distinct, so several always have one. */
function buildInsert(transaction, tableName, columns, {shouldReplace} = {}) {
  const names = columns.map(column => column.name);
  const boundColumns = columns.map(bindColumn);
  const assignments = names.map(name => `${name} = excluded.${name}`);
  return transaction.raw(
    `INSERT INTO ${tableName} (${names}) SELECT ${boundColumns.map(
      ({sql}) => sql,
    )}
    ${shouldReplace ? `ON CONFLICT (id) DO UPDATE SET ${assignments}` : ''}`,
    boundColumns.map(({binding}) => binding),
  );
}

/** Returns a Map from each table to its `rows` and the position of each in the log. */
function groupRowsByTable(mutations) {
  const groups = new Map();
  for (const {rows, syncedAt} of mutations) {
    for (const [table, tableRows] of Object.entries(rows)) {
      tableRows.forEach((row, rowIndex) => {
        if (!groups.has(table)) {
          groups.set(table, {rows: [], syncedAts: [], rowIndexes: []});
        }
        const group = groups.get(table);
        group.rows.push(row);
        group.syncedAts.push(syncedAt);
        group.rowIndexes.push(rowIndex);
      });
    }
  }
  return groups;
}

function buildRowInsert(transaction, table, {rows, syncedAts, rowIndexes}) {
  const {name, columns} = SYNCED_TABLES[table];
  return buildInsert(
    transaction,
    name,
    [
      {name: 'synced_at', sqlType: 'bigint', values: syncedAts},
      {name: 'row_index', sqlType: 'integer', values: rowIndexes},
      ...addColumnValues(columns, rows),
    ],
    {shouldReplace: isRecordTable(table)},
  );
}

/** Returns no statement, or the one that lists each of `mutations` under its orders. */
function buildOrderMutationInserts(transaction, mutations) {
  const rows = mutations.flatMap(mutation =>
    getOrderIds(mutation).map(orderId => ({
      orderId,
      syncedAt: mutation.syncedAt,
    })),
  );
  const columns = addColumnValues(ORDER_MUTATION_COLUMNS, rows);
  return rows.length > 0
    ? [buildInsert(transaction, 'order_mutations', columns)]
    : [];
}

/**
 * Appends `mutations` to the log after `lastMutation`, stores their rows and deletes
 * their earlier rejections, all in one statement. Returns the `syncedAt` of each.
 * The caller holds the host lock.
 */
export async function writeMutations(
  transaction,
  mutations,
  {lastMutation, now},
) {
  if (mutations.length === 0) {
    return [];
  }
  const numberedMutations = numberMutations(mutations, {
    lastSequence: lastMutation.sequence,
    lastSyncedAt: lastMutation.syncedAt,
    now,
  });
  const statements = [
    buildInsert(
      transaction,
      'mutations',
      addColumnValues(HEADER_COLUMNS, numberedMutations),
    ),
    ...[...groupRowsByTable(numberedMutations)].map(([table, group]) =>
      buildRowInsert(transaction, table, group),
    ),
    ...buildOrderMutationInserts(transaction, numberedMutations),
    buildRejectionDeletion(
      transaction,
      mutations.map(mutation => mutation.id),
    ),
  ];
  const clauses = statements.map((_, index) => `write_${index} AS (?)`);
  await transaction.raw(`WITH ${clauses} SELECT`, statements);
  return numberedMutations.map(mutation => mutation.syncedAt);
}
