import {MAX_LISTED_REJECTIONS} from '@tillwell/core';
import {insertValues, queryByValues} from '../sql';

const COLUMNS = [
  'id',
  'deviceId',
  'status',
  'code',
  'message',
  'type',
  'userId',
  'amount',
  'createdAt',
  'rejectedAt',
];

export async function saveRejections(transaction, rejections) {
  const columns = [...COLUMNS, 'mutationJson'];
  await insertValues(transaction, {
    table: 'rejectedMutations',
    columns,
    valueLists: rejections.map(rejection =>
      columns.map(column => rejection[column] ?? null),
    ),
    shouldReplace: true,
  });
  if (rejections.length > 0) {
    transaction.markChanged('remote');
  }
}

export async function deleteRejections(transaction, mutationIds) {
  const rows = await queryByValues(
    transaction,
    'SELECT id FROM rejectedMutations WHERE id IN (?)',
    mutationIds,
  );
  if (rows.length > 0) {
    await queryByValues(
      transaction,
      'DELETE FROM rejectedMutations WHERE id IN (?)',
      rows.map(row => row.id),
    );
    transaction.markChanged('remote');
  }
}

/** Newest first. A 403 is over once the mutation is in this device's books. */
export function listRejections(executor) {
  return executor.query(
    `SELECT ${COLUMNS.join(', ')} FROM rejectedMutations
    WHERE status <> 403 OR id NOT IN (SELECT id FROM mutations)
    ORDER BY rejectedAt DESC LIMIT ?`,
    [MAX_LISTED_REJECTIONS],
  );
}

/** Replaces a client's copy of its host's list. Its own rejections stay. */
export async function replaceRejectionCopies(transaction, rejections) {
  const rows = await transaction.query(
    'SELECT id, mutationJson IS NULL AS isCopy FROM rejectedMutations',
  );
  const getIds = items => items.map(item => item.id);
  const ownIds = new Set(getIds(rows.filter(row => !row.isCopy)));
  await deleteRejections(transaction, getIds(rows.filter(row => row.isCopy)));
  await saveRejections(
    transaction,
    rejections.filter(({id}) => !ownIds.has(id)),
  );
}
