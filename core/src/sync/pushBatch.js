import {RECORD_SCHEMAS} from '../schemas/records.js';
import {bulkMutationSchema} from '../schemas/mutations.js';
import {describeSchemaError} from './errors.js';
import {assertMutationConsistent} from './mutationChecks.js';

function findRuleError(mutation) {
  try {
    assertMutationConsistent(mutation);
    return null;
  } catch (error) {
    if (error.code !== 'invalidMutation') {
      throw error;
    }
    return error.message;
  }
}

/**
 * Runs the checks that need no stored state, so a host calls it before it takes its lock.
 * Returns one entry per pushed value: `{id, input, mutation, ruleError}` or `{id, input, schemaError}`.
 */
export function parsePushBatch(inputs) {
  return inputs.map(input => {
    const {success, data, error} = bulkMutationSchema.safeParse(input);
    return success
      ? {id: input.id, input, mutation: data, ruleError: findRuleError(data)}
      : {id: input.id, input, schemaError: describeSchemaError(error)};
  });
}

export function isRecordTable(table) {
  return table in RECORD_SCHEMAS;
}

/** Returns the ids of the orders that a mutation creates or adds rows to. */
export function getOrderIds({rows}) {
  const orderIds = new Set(rows.orders?.map(order => order.id));
  for (const tableRows of Object.values(rows)) {
    tableRows.forEach(row => row.orderId && orderIds.add(row.orderId));
  }
  return [...orderIds];
}

/** A move that sets stock, or a host's correction of such moves. */
export function isStockAdjustment(move) {
  return move.orderId === null && move.reason !== 'delivery';
}

/**
 * Returns the keys of the stored state that planPush needs for `batch`:
 * - `mutationIds`, of which the stored ones become `state.knownMutationIds`
 * - `rowIds` by ledger table, of which the stored ones become `state.takenRowIds`
 * - `recordIds` by record table, whose rows become `state.records` (for `users`, all rows)
 * - `orderIds`, whose rows in `orders` and ORDER_LEDGER_TABLES become `state.ledger`
 * - `adjustedProductIds`, whose moves that pass isStockAdjustment become `state.adjustments`
 * With `recordIds.stores`, `state.hasMoneyRows` says whether an order or a gift card entry exists.
 */
export function getPushLookups(batch, prerequisiteIds = []) {
  const mutations = batch.flatMap(entry => entry.mutation ?? []);
  const rowIds = {};
  const recordIds = {};
  for (const {rows} of mutations) {
    for (const [table, tableRows] of Object.entries(rows)) {
      const idsByTable = isRecordTable(table) ? recordIds : rowIds;
      tableRows.forEach(row => (idsByTable[table] ??= []).push(row.id));
    }
  }
  const adjustments = mutations.flatMap(
    ({rows}) => rows.stockMoves?.filter(isStockAdjustment) ?? [],
  );
  return {
    mutationIds: [...batch.map(entry => entry.id), ...prerequisiteIds],
    rowIds,
    recordIds,
    orderIds: [...new Set(mutations.flatMap(getOrderIds))],
    adjustedProductIds: [...new Set(adjustments.map(move => move.productId))],
  };
}
