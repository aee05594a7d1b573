import {getGiftCardId, getPromoCodeId} from '../codes.js';
import {sumBy} from '../collections.js';
import {addRowsToLedgers, createEmptyLedger} from './ledgers.js';
import {
  assertInvoicePaymentRows,
  assertInvoiceRows,
  assertRefundRows,
  assertRule,
  assertSaleRows,
  assertTrashRows,
} from './orderChecks.js';

const ORDER_EVENT_TABLES = ['orders', 'settlements', 'refunds', 'trashRecords'];

// `events` are the tables of ORDER_EVENT_TABLES that hold one row each. An action
// that creates its order has `assertNewOrder`, and any other has `assertAddition`.
const SALE = {
  events: ['orders', 'settlements'],
  assertNewOrder: assertSaleRows,
};
const REFUND = {events: ['refunds'], assertAddition: assertRefundRows};

/** What a mutation does to each order that it touches. */
const ORDER_ACTIONS = {
  sale: [SALE],
  invoice: [{events: ['orders'], assertNewOrder: assertInvoiceRows}],
  invoicePayment: [
    {events: ['settlements'], assertAddition: assertInvoicePaymentRows},
  ],
  refund: [REFUND],
  exchange: [REFUND, SALE],
  trash: [{events: ['trashRecords'], assertAddition: assertTrashRows}],
};

/** The reasons that the stock moves and gift card entries of each type may give. */
const EFFECT_REASONS = {
  sale: ['sale'],
  invoicePayment: ['sale'],
  refund: ['refund'],
  exchange: ['sale', 'refund'],
  trash: ['trash'],
  product: ['adjust'],
  import: ['import'],
  delivery: ['delivery'],
  stockCount: ['count'],
  giftCard: ['issue', 'top_up'],
  correction: ['order_correction', 'count_correction'],
};
const ORDER_REASONS = ['sale', 'refund', 'trash', 'order_correction'];
const COUNT_REASONS = ['adjust', 'import', 'count'];

function isPerformedBy(added, {events}) {
  return (
    ORDER_EVENT_TABLES.every(
      table => added[table].length === Number(events.includes(table)),
    ) &&
    (events.includes('orders') || added.orderLines.length === 0) &&
    (events.includes('refunds') || added.refundLines.length === 0)
  );
}

/** Returns `{action, orderId, added}` for each order action of a mutation. */
function matchOrderActions({type, rows}) {
  const actions = ORDER_ACTIONS[type];
  const addedLedgers = [...addRowsToLedgers(new Map(), rows)];
  assertRule(
    addedLedgers.length === actions.length,
    `A ${type} touches ${actions.length} orders, not ${addedLedgers.length}`,
  );
  return actions.map(action => {
    const [orderId, added] =
      addedLedgers.find(([, ledger]) => isPerformedBy(ledger, action)) ?? [];
    assertRule(added, `A ${type} needs one row in each of: ${action.events}`);
    return {action, orderId, added};
  });
}

function assertRowIdsDistinct({rows}) {
  for (const [table, tableRows] of Object.entries(rows)) {
    assertRule(
      new Set(tableRows.map(row => row.id)).size === tableRows.length,
      `A row id in ${table} is repeated`,
    );
  }
}

function assertEffectRows({type, rows}) {
  const {stockMoves = [], giftCardEntries = []} = rows;
  for (const row of [...stockMoves, ...giftCardEntries]) {
    assertRule(
      EFFECT_REASONS[type].includes(row.reason) &&
        ORDER_REASONS.includes(row.reason) === (row.orderId !== null),
      `A ${type} cannot carry row ${row.id} with reason ${row.reason}`,
    );
  }
  for (const {id, reason, countedQuantity, adjustmentTotal} of stockMoves) {
    const isCount = countedQuantity !== null;
    assertRule(
      isCount === (adjustmentTotal !== null) &&
        (!isCount || COUNT_REASONS.includes(reason)),
      `Stock move ${id} has a countedQuantity or adjustmentTotal out of place`,
    );
  }
}

function assertPaymentRows({type, rows}) {
  const {payments = [], giftCardEntries = []} = rows;
  const isForOwnEntry = ({kind, orderId, sourceId, amount}) =>
    kind === 'gift_card' &&
    orderId === null &&
    giftCardEntries.some(({id, delta}) => id === sourceId && delta === amount);
  assertRule(
    payments.every(payment =>
      type === 'giftCard' ? isForOwnEntry(payment) : payment.orderId !== null,
    ),
    'A payment pays neither an order nor a gift card entry of the mutation',
  );
  const credits = payments.filter(payment => payment.method === 'exchange');
  assertRule(
    credits.length === 0 ||
      (type === 'exchange' && sumBy(credits, credit => credit.amount) === 0),
    'Payments with method exchange do not net to 0 within an exchange',
  );
}

function assertCashMovements({type, rows}) {
  for (const {id, kind, amount} of rows.cashMovements ?? []) {
    assertRule(
      kind === 'trash_return'
        ? type === 'trash'
        : type === 'cashMovement' && amount > 0 === (kind === 'pay_in'),
      `Cash movement ${id} of ${amount} does not fit kind ${kind}`,
    );
  }
}

function assertParentRows(children = [], parents = [], parentField) {
  const parentIds = new Set(parents.map(parent => parent.id));
  assertRule(
    children.every(child => parentIds.has(child[parentField])),
    `A ${parentField} names no row of the mutation`,
  );
}

function assertCodeIds({rows}) {
  const {promoCodes = [], giftCards = []} = rows;
  assertRule(
    promoCodes.every(({id, code}) => id === getPromoCodeId(code)) &&
      giftCards.every(({id, code}) => id === getGiftCardId(code)),
    'A promo code or gift card has an id that is not its own',
  );
}

/** Throws `invalidMutation` unless the rows of a parsed mutation belong together and add up. */
export function assertMutationConsistent(mutation) {
  const {type, rows} = mutation;
  assertRowIdsDistinct(mutation);
  assertEffectRows(mutation);
  assertPaymentRows(mutation);
  assertCashMovements(mutation);
  assertCodeIds(mutation);
  assertParentRows(rows.deliveryLines, rows.deliveries, 'deliveryId');
  assertParentRows(rows.stockCountLines, rows.stockCounts, 'stockCountId');
  if (ORDER_ACTIONS[type]) {
    for (const {action, added} of matchOrderActions(mutation)) {
      action.assertNewOrder?.(added);
    }
  }
}

/**
 * Throws `invalidMutation` unless a consistent mutation fits what the host holds.
 * `ledgers` is a Map from order id to its rows, and `takenRowIds` has a Set per ledger table.
 */
export function assertMutationFitsStore(
  mutation,
  {storeId, ledgers, takenRowIds},
) {
  const {type, rows} = mutation;
  for (const [table, tableRows] of Object.entries(rows)) {
    assertRule(
      !tableRows.some(row => takenRowIds[table]?.has(row.id)),
      `A row id in ${table} is stored already`,
    );
  }
  assertRule(
    (rows.stores ?? []).every(
      store => store.id === storeId && store.deletedAt === null,
    ),
    'A store is deleted or is not the store of the host',
  );
  if (ORDER_ACTIONS[type]?.some(action => action.assertAddition)) {
    for (const {action, orderId, added} of matchOrderActions(mutation)) {
      action.assertAddition?.(
        added,
        ledgers.get(orderId) ?? createEmptyLedger(),
      );
    }
  }
}
