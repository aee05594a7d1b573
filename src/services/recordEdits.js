import {DomainError, RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {findRowById} from 'database/rows';

/** Input fields that only a service computes. */
const DERIVED_FIELDS = ['pinHash'];

/** Drops undefined values, ids, version fields and whatever else a user may not write to `table`. */
export function pickEditableValues(table, values) {
  const {shape} = RECORD_INPUT_SCHEMAS[table];
  return Object.fromEntries(
    Object.keys(shape)
      .filter(
        field => values[field] !== undefined && !DERIVED_FIELDS.includes(field),
      )
      .map(field => [field, values[field]]),
  );
}

/** Returns an active or archived record. A deleted one accepts no further version. */
export async function requireEditableRecord(executor, table, id) {
  const record = await findRowById(executor, table, id);
  if (!record || record.deletedAt !== null) {
    throw new DomainError(
      'notFound',
      `Table ${table} has no undeleted record with id ${id}`,
    );
  }
  return record;
}
