import {sumBy} from '../collections.js';
import {MAX_BATCH_BYTES} from './limits.js';

const BYTES_PER_ROW = 300;

/** Estimates the JSON size without serializing. A host stores it with each mutation. */
function estimateMutationBytes(rows) {
  return (
    BYTES_PER_ROW +
    sumBy(Object.values(rows), tableRows =>
      sumBy(
        tableRows,
        row =>
          BYTES_PER_ROW +
          (row.dataUri ?? row.reportJson ?? row.cartJson ?? '').length,
      ),
    )
  );
}

/** Returns the leading `headers` whose `byteCount` fits one page or batch, at least one. */
export function takePage(headers) {
  let byteCount = 0;
  const endIndex = headers.findIndex((header, index) => {
    byteCount += header.byteCount;
    return index > 0 && byteCount > MAX_BATCH_BYTES;
  });
  return endIndex === -1 ? headers : headers.slice(0, endIndex);
}

/** Returns `mutations` with the `sequence`, `syncedAt` and `byteCount` that append them to a log. */
export function numberMutations(mutations, {lastSequence, lastSyncedAt, now}) {
  const firstSyncedAt = Math.max(now, lastSyncedAt + 1);
  // Naming each field is several times faster than a spread.
  return mutations.map(
    ({id, type, userId, deviceId, createdAt, rows}, index) => ({
      id,
      type,
      userId,
      deviceId,
      createdAt,
      rows,
      sequence: lastSequence + index + 1,
      syncedAt: firstSyncedAt + index,
      byteCount: estimateMutationBytes(rows),
    }),
  );
}

/**
 * Returns a push reply's `storedRange`, which spares the device pulling its own batch.
 * `since` is the `syncedAt` that precedes `firstSyncedAt` in the log, or 0.
 */
export function getStoredRange({acceptedCount}, {since, firstSyncedAt}) {
  return acceptedCount > 0
    ? {since, cursor: firstSyncedAt + acceptedCount - 1}
    : undefined;
}
