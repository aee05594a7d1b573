import {sumBy} from '../collections.js';
import {DomainError} from '../errors.js';
import {mergeLedgers} from '../orders/effects.js';
import {hasPermission} from '../permissions.js';
import {LEDGER_TABLES, MUTATION_TYPES} from '../schemas/mutations.js';
import {planCorrections} from './corrections.js';
import {addRowsToLedgers} from './ledgers.js';
import {assertMutationFitsStore} from './mutationChecks.js';
import {assertRule} from './orderChecks.js';
import {getOrderIds, isRecordTable, isStockAdjustment} from './pushBatch.js';
import {createRecordMerge} from './recordMerge.js';
import {createRejection} from './rejections.js';

const REJECTION_STATUSES = {
  forbidden: 403,
  orderWaiting: 403,
  invalidMutation: 422,
};

function getRequiredPermission({type, rows}, {isRecovery, records, ledgers}) {
  const isOrderKnown = ({orderId}) => ledgers.get(orderId)?.orders.length > 0;
  if (
    isRecovery ||
    // Without the order, its amounts and stock moves cannot be checked.
    (type === 'invoicePayment' && !(rows.settlements ?? []).every(isOrderKnown))
  ) {
    return 'resolveReviews';
  }
  if (
    type === 'newCustomer' &&
    rows.customers?.some(({id}) => records.getCurrent('customers', id))
  ) {
    return 'editCustomers';
  }
  return MUTATION_TYPES[type].permission;
}

function assertAllowed(mutation, orderIds, context) {
  const {access, isRecovery, waitingOrderIds} = context;
  const permission = getRequiredPermission(mutation, context);
  if (!hasPermission(access.role, permission)) {
    throw new DomainError(
      'forbidden',
      `Role ${access.role} lacks permission "${permission}"`,
    );
  }
  if (orderIds.some(orderId => waitingOrderIds.has(orderId))) {
    throw new DomainError(
      'orderWaiting',
      'An earlier mutation of the order was answered 403',
    );
  }
  assertRule(
    isRecovery ||
      (mutation.deviceId === access.deviceId && mutation.type !== 'correction'),
    'Only a recovery may carry the mutation of another device or of a host',
  );
}

/** Call it once the mutation's rows are in `ledgers`. */
function findOrderConflict({rows}, ledgers) {
  const isPaidTwice = ({orderId}) =>
    ledgers.get(orderId).settlements.length > 1;
  const isOverRefunded = ({orderId, orderLineId}) => {
    const {orderLines, refundLines} = ledgers.get(orderId);
    const refundedQty = sumBy(
      refundLines.filter(line => line.orderLineId === orderLineId),
      line => line.qty,
    );
    return refundedQty > orderLines.find(({id}) => id === orderLineId)?.qty;
  };
  if (rows.settlements?.some(isPaidTwice)) {
    return 'orderOverpaid';
  }
  return rows.refundLines?.some(isOverRefunded) ? 'orderOverRefunded' : null;
}

/** Adds a valid mutation to the plan and returns the code of its conflict, if any. */
function acceptMutation(mutation, orderIds, context) {
  const {ledgers, records, takenRowIds} = context;
  const rows = {};
  let conflict = null;
  for (const [table, tableRows] of Object.entries(mutation.rows)) {
    if (isRecordTable(table)) {
      const merge = records.mergeRecords(table, tableRows);
      rows[table] = merge.winners;
      conflict ??= merge.conflict;
    } else {
      rows[table] = tableRows;
      tableRows.forEach(row => takenRowIds[table].add(row.id));
    }
  }
  // A new order with no earlier rows has passed an exact check of its effects.
  orderIds
    .filter(orderId => ledgers.has(orderId))
    .forEach(orderId => context.changedOrderIds.add(orderId));
  addRowsToLedgers(ledgers, rows);
  context.knownMutationIds.add(mutation.id);
  context.mutations.push({...mutation, rows});
  return conflict ?? findOrderConflict(mutation, ledgers);
}

function decideEntry({id, mutation, schemaError, ruleError}, context) {
  if (context.knownMutationIds.has(id)) {
    return {id, status: 200};
  }
  const orderIds = mutation ? getOrderIds(mutation) : [];
  try {
    assertRule(mutation, schemaError);
    assertAllowed(mutation, orderIds, context);
    assertRule(!ruleError, ruleError);
    assertMutationFitsStore(mutation, context);
  } catch (error) {
    const status = REJECTION_STATUSES[error.code];
    if (!status) {
      throw error;
    }
    if (status === 403) {
      orderIds.forEach(orderId => context.waitingOrderIds.add(orderId));
    }
    return {id, status, code: error.code, message: error.message};
  }
  const code = acceptMutation(mutation, orderIds, context);
  return code ? {id, status: 409, code} : {id, status: 200};
}

function collectRejections(batch, results, {access, now, knownMutationIds}) {
  const rejectionsById = new Map();
  batch.forEach((entry, index) => {
    if (!knownMutationIds.has(entry.id)) {
      const origin = {deviceId: access.deviceId, now};
      rejectionsById.set(
        entry.id,
        createRejection(entry, results[index], origin),
      );
    }
  });
  return [...rejectionsById.values()];
}

/** Covers repeated mutations too, since the first reply may have been lost. */
function collectDifferingRecords(batch, records) {
  const recordSets = {};
  for (const {mutation} of batch) {
    for (const table of Object.keys(mutation?.rows ?? {}).filter(
      isRecordTable,
    )) {
      for (const {id, updatedAt, deviceId} of mutation.rows[table]) {
        const current = records.getCurrent(table, id);
        if (
          current &&
          (current.updatedAt !== updatedAt || current.deviceId !== deviceId)
        ) {
          (recordSets[table] ??= new Set()).add(current);
        }
      }
    }
  }
  return Object.fromEntries(
    Object.entries(recordSets).map(([table, set]) => [table, [...set]]),
  );
}

function removeSupersededRecords({mutations, records}) {
  for (const {rows} of mutations) {
    for (const table of Object.keys(rows).filter(isRecordTable)) {
      rows[table] = rows[table].filter(
        record => records.getCurrent(table, record.id) === record,
      );
    }
  }
}

function planBatchCorrections(state, context) {
  const {mutations, ledgers, changedOrderIds, now, createId} = context;
  return planCorrections({
    ledger: mergeLedgers(...[...changedOrderIds].map(id => ledgers.get(id))),
    adjustments: [
      ...state.adjustments,
      ...mutations.flatMap(
        ({rows}) => rows.stockMoves?.filter(isStockAdjustment) ?? [],
      ),
    ],
    now,
    createId,
  });
}

/** The device sends the batch again, so it leaves no rejection. */
function planDeferral(batch) {
  return {
    mutations: [],
    acceptedCount: 0,
    rejections: [],
    results: batch.map(({id}) => ({id, status: 424})),
    records: {},
  };
}

/**
 * Decides a pushed `batch` against `state` (`storeId` and what getPushLookups names). Returns
 * - `mutations` to store in this order, corrections last; a record appears in at most one
 * - `acceptedCount`, the number of `mutations` before the corrections
 * - `rejections` to upsert; the host also deletes earlier rejections of `mutations`
 * - `results` and `records`, for the reply
 */
export function planPush({
  batch,
  prerequisiteIds = [],
  state,
  access,
  isRecovery,
  now,
  createId,
}) {
  const knownMutationIds = new Set(state.knownMutationIds);
  if (!prerequisiteIds.every(id => knownMutationIds.has(id))) {
    return planDeferral(batch);
  }
  const context = {
    access,
    isRecovery,
    now,
    createId,
    storeId: state.storeId,
    knownMutationIds,
    takenRowIds: Object.fromEntries(
      LEDGER_TABLES.map(table => [table, new Set(state.takenRowIds[table])]),
    ),
    records: createRecordMerge({
      storedRecords: state.records,
      hasMoneyRows: state.hasMoneyRows,
      role: access.role,
      isRecovery,
      now,
    }),
    ledgers: addRowsToLedgers(new Map(), state.ledger),
    waitingOrderIds: new Set(),
    changedOrderIds: new Set(),
    mutations: [],
  };
  const results = batch.map(entry => decideEntry(entry, context));
  removeSupersededRecords(context);
  return {
    mutations: [...context.mutations, ...planBatchCorrections(state, context)],
    acceptedCount: context.mutations.length,
    rejections: collectRejections(batch, results, context),
    results,
    records: collectDifferingRecords(batch, context.records),
  };
}
