import {applyMutations} from 'database/applyMutations';
import {refreshSoldQuantities} from 'database/caches';
import {
  adoptEpoch,
  confirmMutations,
  getClientState,
  storeRecordsOfKnownMutations,
  updateClientState,
} from 'database/repositories/clientState';
import {updateDevice} from 'database/repositories/device';
import {getHost, updateHost} from 'database/repositories/hostState';
import {listRecords} from 'database/repositories/records';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {createBatchSize} from './batchSize';

async function storeMutations(transaction, mutations, {now, isBulkLoad}) {
  const storedMutations = await applyMutations(transaction, mutations, {
    origin: 'remote',
    now,
    isBulkLoad,
  });
  const storedIds = new Set(storedMutations.map(mutation => mutation.id));
  const knownMutations = mutations.filter(({id}) => !storedIds.has(id));
  await confirmMutations(
    transaction,
    knownMutations.map(mutation => mutation.id),
    now,
  );
  await storeRecordsOfKnownMutations(transaction, knownMutations);
}

/** With several locations, the first sync's screen asks which one this register is at. */
async function completeFirstPull(transaction) {
  await refreshSoldQuantities(transaction, 0);
  await updateClientState(transaction, {isFirstPullComplete: true});
  const locations = await listRecords(transaction, 'locations');
  if (locations.length === 1) {
    await updateDevice(transaction, {locationId: locations[0].id});
  }
  transaction.markChanged('device');
}

async function storePage(transaction, {page, state, now}) {
  const {mutations, cursor, canSendMail, lastRegisterNumber} = page;
  await storeMutations(transaction, mutations, {
    now,
    isBulkLoad: !state.isFirstPullComplete,
  });
  await updateClientState(transaction, {cursor, canSendMail});
  await updateHost(transaction, {lastRegisterNumber});
  if (page.remainingCount === 0 && !state.isFirstPullComplete) {
    await completeFirstPull(transaction);
  }
}

/** Returns `pullMutations(reportProgress)`, which stores pages until none remains. */
export function createPull({database, platform}, {callAsDevice}) {
  const batchSize = createBatchSize(platform.clock);

  function fetchPage(since) {
    const limit = batchSize.getLimit();
    return batchSize.measureRequest(limit, () =>
      callAsDevice('pullMutations', {query: {since, limit}}),
    );
  }

  /** An idle poll writes nothing. */
  async function hasNews(page, state) {
    return (
      page.mutations.length > 0 ||
      !state.isFirstPullComplete ||
      page.canSendMail !== Boolean(state.canSendMail) ||
      page.lastRegisterNumber !== (await getHost(database)).lastRegisterNumber
    );
  }

  async function storeNews(page, state) {
    if (await hasNews(page, state)) {
      const now = platform.clock.getTime();
      await database.write(transaction =>
        storePage(transaction, {page, state, now}),
      );
    }
  }

  /** Fetches the next page while `page` is stored. Neither outlives the call. */
  async function storeAndFetchNext(page, state) {
    const [fetched, stored] = await Promise.allSettled([
      fetchPage(page.cursor),
      // The request leaves the JavaScript thread before the work that would hold it back.
      yieldToEventLoop().then(() => storeNews(page, state)),
    ]);
    const failure = [stored, fetched].find(({status}) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    return fetched.value;
  }

  return async function pullMutations(reportProgress) {
    let doneCount = 0;
    let page = await fetchPage((await getClientState(database)).cursor);
    for (;;) {
      const state = await getClientState(database);
      const {epoch, mutations, remainingCount} = page;
      if (epoch !== state.epoch) {
        await database.write(transaction => adoptEpoch(transaction, epoch));
        page = await fetchPage(0);
      } else if (remainingCount > 0) {
        doneCount += mutations.length;
        reportProgress({doneCount, totalCount: doneCount + remainingCount});
        page = await storeAndFetchNext(page, state);
      } else {
        return storeNews(page, state);
      }
    }
  };
}
