import {DomainError} from '@tillwell/core';
import {createBatchSize} from './batchSize';
import {storePushReply} from './pushResults';

function formatBody({jsonTexts, isRecovery = false, prerequisiteIds = []}) {
  const options = JSON.stringify({isRecovery, prerequisiteIds}).slice(1, -1);
  return `{${options},"mutations":[${jsonTexts.join()}]}`;
}

/** Sends a batch, `{senderId, jsonTexts, isRecovery?, prerequisiteIds?}`, and stores its reply. */
export function createPushRequests({database, platform}, connection) {
  const {callAsDevice, callAsUser} = connection;
  const batchSize = createBatchSize(platform.clock);

  /** Returns null when the sender's token was refused and is now discarded. */
  async function sendBatch(batch, onUploaded) {
    const {senderId, jsonTexts} = batch;
    const request = {body: formatBody(batch), onUploaded};
    try {
      return await batchSize.measureRequest(jsonTexts.length, () =>
        senderId
          ? callAsUser(senderId, 'pushMutations', request)
          : callAsDevice('pushMutations', request),
      );
    } catch (error) {
      if (error.code === 'signInRequired') {
        return null;
      }
      // A mutation that is too large by itself would hold up the queue forever.
      if (error.code === 'requestTooLarge' && jsonTexts.length === 1) {
        const {code, message} = error;
        const {id} = JSON.parse(jsonTexts[0]);
        return {results: [{id, status: 422, code, message}], records: {}};
      }
      throw error;
    }
  }

  async function storeReply({jsonTexts}, reply) {
    if (!reply || reply.results.some(({status}) => status === 424)) {
      return [];
    }
    if (reply.results.length !== jsonTexts.length) {
      throw new DomainError('invalidReply', 'results does not match the batch');
    }
    const now = platform.clock.getTime();
    await database.write(transaction =>
      storePushReply(transaction, {...reply, jsonTexts, now}),
    );
    return reply.results;
  }

  return {
    getBatchLimit: batchSize.getLimit,

    /**
     * Sends `batch` at once. `finish()` stores the reply and returns its results,
     * which are empty if the host did not decide the batch.
     */
    startPush(batch) {
      let onUploaded;
      const uploaded = new Promise(resolve => {
        onUploaded = resolve;
      });
      const reply = sendBatch(batch, onUploaded);
      const settled = Promise.allSettled([reply]);
      return {
        batch,
        settled,
        /** Resolves to true once the body has left, or to false if the request ends first. */
        waitForUpload: () =>
          Promise.race([settled.then(() => false), uploaded.then(() => true)]),
        finish: async () => storeReply(batch, await reply),
      };
    },
  };
}
