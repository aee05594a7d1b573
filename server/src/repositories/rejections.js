import {MAX_LISTED_REJECTIONS, rejectionListReplySchema} from '@tillwell/core';
import {toColumnValues, toSelection} from '../database/columns.js';
import {formatArray} from '../database/formatArray.js';

const REJECTION_SELECTION = toSelection(
  Object.keys(rejectionListReplySchema.shape.rejections.element.shape),
);

export function selectLatestRejections(executor) {
  return executor('rejected_mutations')
    .select(REJECTION_SELECTION)
    .orderBy('rejected_at', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_REJECTIONS);
}

export async function saveRejections(transaction, rejections) {
  if (rejections.length === 0) {
    return;
  }
  const rows = rejections.map(rejection =>
    toColumnValues({
      ...rejection,
      // The message may quote a key of the input, and PostgreSQL cannot store NUL.
      message: rejection.message.replaceAll('\0', '\ufffd'),
    }),
  );
  await transaction('rejected_mutations').insert(rows).onConflict('id').merge();
}

export function buildRejectionDeletion(transaction, mutationIds) {
  return transaction.raw('DELETE FROM rejected_mutations WHERE id = ANY(?)', [
    formatArray(mutationIds),
  ]);
}
