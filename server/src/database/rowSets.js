/**
 * Runs several Knex queries as one statement, which saves round trips while the
 * write lock is held and reads them all from one snapshot. `queries` is an object
 * whose values are queries or such objects; the result has rows in their place.
 */
export async function selectRowSets(executor, queries) {
  const {rows} = await executor.raw('SELECT ? AS result', [
    buildJson(executor, queries),
  ]);
  return rows[0].result;
}

function buildJson(executor, node) {
  if (typeof node.toSQL === 'function') {
    return executor.raw("(SELECT coalesce(json_agg(r), '[]') FROM ? r)", [
      node,
    ]);
  }
  const keys = Object.keys(node);
  return executor.raw(
    `json_build_object(${keys.map(() => '?::text, ?').join(', ')})`,
    keys.flatMap(key => [key, buildJson(executor, node[key])]),
  );
}
