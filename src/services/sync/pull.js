import {pullReplySchema} from '@tillwell/core';
import {withMutationWriter} from 'database/applyMutations';
import {refreshAllSoldQuantities} from 'database/caches';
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
import {parseReply} from 'http/apiClient';
import {z} from 'zod';
import {createBatchSize} from './batchSize';
import {createPageReader} from './pageReader';

const FIRST_SYNC_PAGES_PER_TRANSACTION = 20;

/** Leaves the mutations to storePage, which validates them while the host prepares the next page. */
const pageEnvelopeSchema = pullReplySchema.extend({
  mutations: z.array(z.unknown()),
});

async function storeMutations(transaction, mutations, {write, now}) {
  const storedMutations = await write(mutations);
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
  await refreshAllSoldQuantities(transaction);
  await updateClientState(transaction, {isFirstPullComplete: true});
  const locations = await listRecords(transaction, 'locations');
  if (locations.length === 1) {
    await updateDevice(transaction, {locationId: locations[0].id});
  }
  transaction.markChanged('device');
}

async function storePage(transaction, page, options) {
  const {cursor, canSendMail, lastRegisterNumber} = page;
  const mutations = parseReply(pullReplySchema.shape.mutations, page.mutations);
  await storeMutations(transaction, mutations, options);
  await updateClientState(transaction, {cursor, canSendMail});
  await updateHost(transaction, {lastRegisterNumber});
}

/** Stores up to `maxCount` pages, each while the next is fetched. A failed request ends it early. */
async function storePages(transaction, {pages, state, maxCount, now}) {
  const isFirstPull = !state.isFirstPullComplete;
  const options = {origin: 'remote', now, isBulkLoad: isFirstPull};
  await withMutationWriter(transaction, options, async write => {
    for (let count = 0; count < maxCount; count++) {
      const page = await pages.peekPage();
      if (page?.epoch !== state.epoch) {
        return;
      }
      await pages.advance(page);
      await storePage(transaction, page, {write, now});
    }
  });
  if (isFirstPull && pages.isAtEnd()) {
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

  async function storeAllPages(pages) {
    const maxCount = await getPagesPerTransaction(database);
    for (let page; (page = await pages.getPage()); ) {
      const state = await getClientState(database);
      if (page.epoch !== state.epoch) {
        await database.write(transaction =>
          adoptEpoch(transaction, page.epoch),
        );
        pages.restart();
      } else if (await hasNews(database, page, state)) {
        await database.write(transaction =>
          storePages(transaction, {
            pages,
            state,
            maxCount,
            now: clock.getTime(),
          }),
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
          callHost('pullMutations', {
            query: {since, limit},
            replySchema: pageEnvelopeSchema,
          }),
        );
      },
    });
    // No request outlives the call.
    await storeAllPages(pages).finally(pages.peekPage);
  };
}
