import {setTimeout as sleep} from 'node:timers/promises';
import {pullAllPages, storeMutations} from './apiClient.js';

const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 1000;

export const THREE_LINE_ITEMS = [
  {productId: 'tea', qty: 1, unitPrice: 450},
  {productId: 'bread', qty: 2, unitPrice: 320},
  {productId: 'jam', qty: 3, unitPrice: 275},
];

/** Repeats `task` until it succeeds, as a register does, and adds each error to `errors`. */
async function retryUntilSuccess(task, errors) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await task();
    } catch (error) {
      errors.push(error);
      if (attempt === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/**
 * Makes each of `registers` push batches of sales until `stop` is called, while one more
 * client follows the log. `stop` resolves to `{sales, pulledMutations, errors}`.
 */
export function startSalesLoad(registers, {batchSize}) {
  const sales = [];
  const pulledMutations = [];
  const errors = [];
  let isSelling = true;
  let cursor = 0;

  async function sell({client, factory}) {
    while (isSelling) {
      const batch = Array.from({length: batchSize}, () =>
        factory.createSale(THREE_LINE_ITEMS),
      );
      await retryUntilSuccess(() => storeMutations(client, batch), errors);
      sales.push(...batch);
    }
  }

  async function pullNewMutations() {
    const pages = await retryUntilSuccess(
      () => pullAllPages(registers[0].client, {since: cursor}),
      errors,
    );
    pulledMutations.push(...pages.mutations);
    cursor = pages.cursor;
  }

  async function followLog() {
    while (isSelling) {
      await pullNewMutations();
      await sleep(RETRY_DELAY_MS);
    }
  }

  const tasks = Promise.all([followLog(), ...registers.map(sell)]);

  return {
    async waitForSales(additionalCount) {
      const expectedCount = sales.length + additionalCount;
      while (sales.length < expectedCount) {
        await Promise.race([tasks, sleep(10)]);
      }
    },

    async stop() {
      isSelling = false;
      await tasks;
      await pullNewMutations();
      return {sales, pulledMutations, errors};
    },
  };
}
