import {MAX_BATCH_MUTATIONS, REQUEST_TIMEOUT_MS} from '@tillwell/core';

const FAST_REPLY_MS = REQUEST_TIMEOUT_MS / 4;

/** The number of mutations per request. A timeout halves it, and a fast reply doubles it. */
export function createBatchSize(clock) {
  let limit = MAX_BATCH_MUTATIONS;

  return {
    getLimit: () => limit,

    /** Runs `sendRequest`, which carries or asks for `count` mutations. */
    async measureRequest(count, sendRequest) {
      const startTime = clock.getTime();
      try {
        const reply = await sendRequest();
        if (clock.getTime() - startTime < FAST_REPLY_MS) {
          limit = Math.min(2 * limit, MAX_BATCH_MUTATIONS);
        }
        return reply;
      } catch (error) {
        if (['hostTimeout', 'requestTooLarge'].includes(error.code)) {
          limit = Math.ceil(count / 2);
        }
        throw error;
      }
    },
  };
}
