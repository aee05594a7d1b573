import {applyMutations} from 'database/applyMutations';
import {refreshSoldQuantities} from 'database/caches';
import {
  adoptEpoch,
  confirmMutations,
  getClientState,
  storeRecordsOfKnownMutations,
  updateClientState,
} from 'database/repositories/clientState';
import {getDevice, updateDevice} from 'database/repositories/device';
import {getHost, updateHost} from 'database/repositories/hostState';
import {listRecords} from 'database/repositories/records';
import {createBatchSize} from './batchSize';
import {createPageReader} from './pageReader';

const FIRST_SYNC_PAGES_PER_TRANSACTION = 20;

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

/** An idle poll writes nothing. */
async function hasNews(executor, page, state) {
  return (
    page.mutations.length > 0 ||
    !state.isFirstPullComplete ||
    page.canSendMail !== Boolean(state.canSendMail) ||
    page.lastRegisterNumber !== (await getHost(executor)).lastRegisterNumber
  );
}

/** A device without a location cannot sell yet, so its long transactions hold up no one. */
async function getPagesPerTransaction(executor) {
  const {locationId} = await getDevice(executor);
  return locationId ? 1 : FIRST_SYNC_PAGES_PER_TRANSACTION;
}

/** Returns `pullMutations(reportProgress)`, which stores pages until none remains. */
export function createPull({database, platform}, {createDeviceCaller}) {
  const {clock} = platform;
  const batchSize = createBatchSize(clock);

  /** Stores up to `maxCount` pages, each while the next is fetched. A failed request ends it early. */
  async function storePages(transaction, {pages, state, maxCount}) {
    for (let count = 0; count < maxCount; count++) {
      const page = await pages.peekPage();
      if (page?.epoch !== state.epoch) {
        return;
      }
      await pages.advance(page);
      await storePage(transaction, {page, state, now: clock.getTime()});
    }
  }

  async function storeAllPages(pages) {
    const maxCount = await getPagesPerTransaction(database);
    for (let page; (page = await pages.getPage()); ) {
      const state = await getClientState(database);
      if (page.epoch !== state.epoch) {
        await database.write(transaction =>
          adoptEpoch(transaction, page.epoch),
        );
        pages.restart();
      } else if (
        page.remainingCount > 0 ||
        (await hasNews(database, page, state))
      ) {
        await database.write(transaction =>
          storePages(transaction, {pages, state, maxCount}),
        );
      } else {
        return;
      }
    }
  }

  return async function pullMutations(reportProgress) {
    const callHost = await createDeviceCaller();
    const pages = createPageReader({
      cursor: (await getClientState(database)).cursor,
      reportProgress,
      fetchPage(since) {
        const limit = batchSize.getLimit();
        return batchSize.measureRequest(limit, () =>
          callHost('pullMutations', {query: {since, limit}}),
        );
      },
    });
    // No request outlives the call.
    await storeAllPages(pages).finally(pages.peekPage);
  };
}
