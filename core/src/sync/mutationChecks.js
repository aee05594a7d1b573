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

// `events` are the tables of ORDER_EVENT_TABLES that hold one row each.
const SALE = {events: ['orders', 'settlements'], assertRows: assertSaleRows};
const REFUND = {events: ['refunds'], assertRows: assertRefundRows};

/** What a mutation does to each order that it touches. */
const ORDER_ACTIONS = {
  sale: [SALE],
  invoice: [{events: ['orders'], assertRows: assertInvoiceRows}],
  invoicePayment: [
    {events: ['settlements'], assertRows: assertInvoicePaymentRows},
  ],
  refund: [REFUND],
  exchange: [REFUND, SALE],
  trash: [{events: ['trashRecords'], assertRows: assertTrashRows}],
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

function assertOrderActions({type, rows}, storedLedgers) {
  const actions = ORDER_ACTIONS[type];
  const addedLedgers = [...addRowsToLedgers(new Map(), rows)];
  assertRule(
    addedLedgers.length === actions.length,
    `A ${type} touches ${actions.length} orders, not ${addedLedgers.length}`,
  );
  for (const action of actions) {
    const [orderId, added] =
      addedLedgers.find(([, ledger]) => isPerformedBy(ledger, action)) ?? [];
    assertRule(added, `A ${type} needs one row in each of: ${action.events}`);
    action.assertRows(added, storedLedgers.get(orderId) ?? createEmptyLedger());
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

function assertRecordIds({rows}, storeId) {
  const {stores = [], promoCodes = [], giftCards = []} = rows;
  assertRule(
    stores.every(store => store.id === storeId && store.deletedAt === null) &&
      promoCodes.every(({id, code}) => id === getPromoCodeId(code)) &&
      giftCards.every(({id, code}) => id === getGiftCardId(code)),
    'A store, promo code or gift card has an id that is not its own',
  );
}

/**
 * Throws `invalidMutation` unless the rows of a parsed mutation belong together and
 * add up. `ledgers` is a Map from order id to the rows that the host holds.
 */
export function assertMutationConsistent(mutation, {storeId, ledgers}) {
  const {type, rows} = mutation;
  assertEffectRows(mutation);
  assertPaymentRows(mutation);
  assertCashMovements(mutation);
  assertRecordIds(mutation, storeId);
  assertParentRows(rows.deliveryLines, rows.deliveries, 'deliveryId');
  assertParentRows(rows.stockCountLines, rows.stockCounts, 'stockCountId');
  if (ORDER_ACTIONS[type]) {
    assertOrderActions(mutation, ledgers);
  }
}
