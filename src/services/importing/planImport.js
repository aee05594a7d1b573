import {getCurrencyExponent} from '@tillwell/core';
import {getDevice, getStore} from 'database/repositories/device';
import {listImportedRecords} from 'database/repositories/transfer';
import {matchRecords, normalizeName, removeRepeatedRows} from './matchRecords';
import {readRows} from './readRows';

function isUnchanged(record, field, value) {
  return field === 'category' || field === 'supplier'
    ? normalizeName(record[field] ?? '') === normalizeName(value)
    : record[field] === value;
}

/** Returns the values that differ from `record`, which is undefined for a new one. */
function getChanges({id, ...values}, record, store) {
  // Other systems list the store's rate on every product; here such a product follows the store.
  const hasOwnRate = Boolean(id) || record?.taxRate === store.taxRate;
  if (values.taxRate === store.taxRate && !hasOwnRate) {
    values.taxRate = null;
  }
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !record || !isUnchanged(record, field, value),
    ),
  );
}

/**
 * Compares a table with the shop. Returns `writes` as `{recordId, name, changes}`,
 * with a null id for a new record, and the `summary` that the user sees.
 */
export async function planImport(database, {table, columns}) {
  const {kind} = table;
  const store = await getStore(database);
  const {locationId} = await getDevice(database);
  const parsed = readRows(table, columns, getCurrencyExponent(store.currency));
  const unique = removeRepeatedRows(kind, parsed.rows);
  const recordsByRow = matchRecords(
    kind,
    unique.rows,
    await listImportedRecords(database, kind, locationId),
  );

  const errors = [...parsed.errors, ...unique.errors];
  const writes = [];
  let unchangedCount = 0;
  for (const row of unique.rows) {
    const record = recordsByRow.get(row);
    const changes = getChanges(row.values, record, store);
    if (!record && !changes.name) {
      errors.push({
        lineNumber: row.lineNumber,
        code: 'unknownCode',
        details: {},
      });
    } else if (Object.keys(changes).length > 0) {
      writes.push({
        recordId: record?.id ?? null,
        name: changes.name ?? record.name,
        changes,
      });
    } else {
      unchangedCount += 1;
    }
  }

  const newCount = writes.filter(write => write.recordId === null).length;
  return {
    writes,
    rows: unique.rows,
    summary: {
      newCount,
      updatedCount: writes.length - newCount,
      unchangedCount,
      errors: errors.sort((left, right) => left.lineNumber - right.lineNumber),
    },
  };
}
