import {queryByValues} from '../sql';

export async function countQueuedMutations(executor) {
  const {count} = await executor.queryOne(
    'SELECT COUNT(*) AS count FROM syncQueue',
  );
  return count;
}

export async function countBlockedMutations(executor) {
  const {count} = await executor.queryOne(
    "SELECT COUNT(*) AS count FROM syncQueue WHERE blockCode > ''",
  );
  return count;
}

/** Returns the oldest entries that are not blocked, without their rows. */
export function listQueueHeaders(executor, limit) {
  return executor.query(
    `SELECT sequence, id, type, userId, byteCount, approverId
    FROM syncQueue CROSS JOIN mutations USING (sequence)
    WHERE blockCode IS NULL ORDER BY sequence LIMIT ?`,
    [limit],
  );
}

/** `sequences` must be in ascending order. */
export async function listQueuedJson(executor, sequences) {
  const rows = await queryByValues(
    executor,
    'SELECT mutationJson FROM syncQueue WHERE sequence IN (?) ORDER BY sequence',
    sequences,
  );
  return rows.map(row => row.mutationJson);
}

/** Returns `{sequence, blockCode, mutation}`. A `limit` of -1 lists all. */
export async function listBlockedEntries(executor, limit = -1) {
  const rows = await executor.query(
    `SELECT sequence, blockCode, mutationJson FROM syncQueue INDEXED BY syncQueueByBlockCode
    WHERE blockCode > '' ORDER BY blockCode, sequence LIMIT ?`,
    [limit],
  );
  return rows.map(({mutationJson, ...entry}) => ({
    ...entry,
    mutation: JSON.parse(mutationJson),
  }));
}

export async function getFirstQueuedSequence(executor) {
  const {sequence} = await executor.queryOne(
    `SELECT COALESCE((SELECT MIN(sequence) FROM syncQueue), (SELECT MAX(sequence) FROM mutations))
    AS sequence`,
  );
  return sequence;
}

const BY_MUTATION_IDS =
  'sequence IN (SELECT sequence FROM mutations WHERE id IN (?))';

export function dequeueMutations(transaction, mutationIds) {
  return queryByValues(
    transaction,
    `DELETE FROM syncQueue WHERE ${BY_MUTATION_IDS}`,
    mutationIds,
  );
}

export async function blockMutations(transaction, mutationIds, blockCode) {
  await queryByValues(
    transaction,
    `UPDATE syncQueue SET blockCode = ? WHERE ${BY_MUTATION_IDS}`,
    mutationIds,
    [blockCode],
  );
  transaction.markChanged('remote');
}

export function setApprover(transaction, mutationIds, approverId) {
  return queryByValues(
    transaction,
    `UPDATE syncQueue SET approverId = ? WHERE ${BY_MUTATION_IDS}`,
    mutationIds,
    [approverId],
  );
}

/** Lets the next push try every blocked entry again. */
export async function unblockMutations(transaction) {
  if ((await listBlockedEntries(transaction, 1)).length > 0) {
    await transaction.query('UPDATE syncQueue SET blockCode = NULL');
    transaction.markChanged('device');
  }
}

export async function hasQueuedUserEdit(executor, userId) {
  const row = await executor.queryOne(
    'SELECT 1 AS isQueued FROM users JOIN syncQueue ON sequence = mutationSequence WHERE id = ?',
    [userId],
  );
  return row !== null;
}
