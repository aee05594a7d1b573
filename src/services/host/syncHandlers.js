import {
  getPushLookups,
  getStoredRange,
  parsePushBatch,
  planPush,
} from '@tillwell/core';
import {applyMutations} from 'database/applyMutations';
import {getLastSyncedAt, readPullPage} from 'database/readMutations';
import {getHost} from 'database/repositories/hostState';
import {loadPushState} from 'database/repositories/pushState';
import {
  deleteRejections,
  listRejections,
  saveRejections,
} from 'database/repositories/rejections';

/** Each reads the epoch with its data, since a restore may come between authorization and work. */
export function createSyncHandlers(context, services) {
  const {database, platform, changes, createId} = context;

  // The mail account is in the keychain, which is too slow to read on every poll.
  let canSendMail = null;
  changes.subscribe(({origin}) => {
    canSendMail = origin === 'device' ? null : canSendMail;
  });

  async function storeBatch(transaction, push) {
    const {epoch, storeId} = await getHost(transaction);
    const lookups = getPushLookups(push.batch, push.prerequisiteIds);
    const state = await loadPushState(transaction, lookups);
    const now = platform.clock.getTime();
    const plan = planPush({
      ...push,
      state: {...state, storeId},
      now,
      createId,
    });
    const {mutations, rejections, results, records} = plan;
    const since = await getLastSyncedAt(transaction);
    const [first] = await applyMutations(transaction, mutations, {
      origin: 'remote',
      now,
    });
    await deleteRejections(
      transaction,
      mutations.map(mutation => mutation.id),
    );
    await saveRejections(transaction, rejections);
    const storedRange = getStoredRange(plan, {
      since,
      firstSyncedAt: first?.syncedAt,
    });
    return {epoch, results, storedRange, records};
  }

  return {
    async pullMutations({query}) {
      canSendMail ??= await services.mail.canSendMail();
      const mailState = {canSendMail};
      return database.read(async executor => {
        const {epoch, lastRegisterNumber} = await getHost(executor);
        const page = await readPullPage(executor, query);
        return {epoch, ...page, lastRegisterNumber, ...mailState};
      });
    },

    pushMutations({access, body: {mutations, ...options}}) {
      const push = {...options, access, batch: parsePushBatch(mutations)};
      return database.write(transaction => storeBatch(transaction, push));
    },

    // A tablet holds its store from the start, so no upload is ever open.
    completeUpload: () => ({}),

    listRejections: async () => ({rejections: await listRejections(database)}),
  };
}
