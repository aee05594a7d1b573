/* Queries on the synced tables. `table` is a key of TABLE_SCHEMAS. */
import {SYNCED_TABLES} from '../database/columns.js';
import {formatArray} from '../database/formatArray.js';

export function selectRows(executor, table) {
  const {name, selectList} = SYNCED_TABLES[table];
  return executor(name).select(executor.raw(selectList));
}

/**
 * Binds `values` as one array, so their number is not limited. The subquery hides
 * them from the planner, which takes longer to weigh each than to look it up.
 */
export function whereAny(query, column, values, sqlType = 'text') {
  return query.whereRaw(`?? = ANY((SELECT ?::${sqlType}[])::${sqlType}[])`, [
    column,
    formatArray(values),
  ]);
}

/** Returns an object with the query that `createQuery(table)` builds for each of `tables`. */
export function mapTables(tables, createQuery) {
  return Object.fromEntries(tables.map(table => [table, createQuery(table)]));
}
