/* Queries on the synced tables. `table` is a key of TABLE_SCHEMAS. */
import {SYNCED_TABLES} from '../database/columns.js';

export function selectRows(executor, table) {
  const {name, selectList} = SYNCED_TABLES[table];
  return executor(name).select(executor.raw(selectList));
}

/**
 * Binds `values` as one JSON array, so their number is not limited. That also hides
 * them from the planner, which takes longer to weigh each than to look it up.
 */
export function whereAny(query, column, values) {
  return query.whereRaw('?? = ANY(ARRAY(SELECT json_array_elements_text(?)))', [
    column,
    JSON.stringify(values),
  ]);
}

/** Returns an object with the query that `createQuery(table)` builds for each of `tables`. */
export function mapTables(tables, createQuery) {
  return Object.fromEntries(tables.map(table => [table, createQuery(table)]));
}
