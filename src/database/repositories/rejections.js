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

/** Newest first. */
export function listRejections(executor) {
  return executor.query(
    `SELECT ${COLUMNS.join(', ')} FROM rejectedMutations
    ORDER BY rejectedAt DESC LIMIT ?`,
    [MAX_LISTED_REJECTIONS],
  );
}

/** Replaces a client's copy of its host's list. Its own rejections stay. */
export async function replaceRejectionCopies(transaction, rejections) {
  const copies = await transaction.query(
    'SELECT id FROM rejectedMutations WHERE mutationJson IS NULL',
  );
  await deleteRejections(
    transaction,
    copies.map(copy => copy.id),
  );
  await saveRejections(transaction, rejections);
}
