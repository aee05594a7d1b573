import {createRejection, groupBy, parsePushBatch} from '@tillwell/core';
import {
  confirmMutations,
  skipOwnMutations,
  storeRecordsOfKnownMutations,
} from 'database/repositories/clientState';
import {
  deleteRejections,
  saveRejections,
} from 'database/repositories/rejections';
import {
  blockMutations,
  dequeueMutations,
} from 'database/repositories/syncQueue';

/** The review finds these conflicts in the data, on every device. */
const ORDER_CONFLICT_CODES = ['orderOverpaid', 'orderOverRefunded'];

function needsReview({status, code}) {
  return (
    status === 422 || (status === 409 && !ORDER_CONFLICT_CODES.includes(code))
  );
}

function createRejections({jsonTexts, results, now}) {
  return results.flatMap((result, index) => {
    if (!needsReview(result)) {
      return [];
    }
    const [entry] = parsePushBatch([JSON.parse(jsonTexts[index])]);
    const {deviceId} = entry.input;
    return createRejection(entry, result, {deviceId, now});
  });
}

/** Files each returned record under the last pushed mutation that held it. */
function assignRecords(jsonTexts, records) {
  const tables = Object.keys(records);
  const mutations =
    tables.length > 0 ? jsonTexts.map(text => JSON.parse(text)) : [];
  return tables.flatMap(table => {
    const mutationIdsByRecordId = new Map(
      mutations.flatMap(({id, rows}) =>
        (rows[table] ?? []).map(record => [record.id, id]),
      ),
    );
    return records[table].map(record => ({
      id: mutationIdsByRecordId.get(record.id),
      rows: {[table]: [record]},
    }));
  });
}

/** Stores the host's answer to the mutations in `jsonTexts`. */
export async function storePushReply(transaction, push) {
  const {jsonTexts, epoch, results, storedRange, records, now} = push;
  const getIds = items => items.map(item => item.id);
  const answeredIds = getIds(results.filter(({status}) => status !== 403));
  await dequeueMutations(transaction, answeredIds);
  await confirmMutations(transaction, answeredIds, now);
  await deleteRejections(transaction, answeredIds);
  await saveRejections(transaction, createRejections(push));

  const forbiddenResults = results.filter(({status}) => status === 403);
  for (const [code, group] of groupBy(forbiddenResults, item => item.code)) {
    await blockMutations(transaction, getIds(group), code);
  }
  await storeRecordsOfKnownMutations(
    transaction,
    assignRecords(jsonTexts, records),
  );
  if (storedRange) {
    await skipOwnMutations(transaction, {epoch, ...storedRange});
  }
}
