import {
  addRefundedAmounts,
  DomainError,
  indexById,
  mergeLedgers,
  sortChronologically,
} from '@tillwell/core';
import {
  getOrderLedger,
  getOrderStatus,
} from 'database/repositories/orderLedgers';
import {findRowById, findRows} from 'database/rows';

const SALE_TABLES = ['orderLines', 'settlements', 'payments'];
/** An order with the status 'paid' has no rows in these. */
const REVERSAL_TABLES = ['refunds', 'refundLines', 'trashRecords'];

/** Returns a function that gives the record of `table` for one of `ids`. */
async function createRecordLookup(executor, table, ids) {
  const recordsById = indexById(
    await findRows(executor, table, 'id', ids.filter(Boolean)),
  );
  return id => recordsById.get(id) ?? null;
}

/** Returns a function that adds `userName`, `location` and `payments` to an event of `ledger`. */
async function createEventResolver(executor, ledger) {
  const {orders, settlements, refunds, trashRecords, payments} = ledger;
  const events = [...orders, ...settlements, ...refunds, ...trashRecords];
  const lookUp = (table, rows, column) =>
    createRecordLookup(
      executor,
      table,
      rows.map(row => row[column]),
    );
  const getUser = await lookUp('users', events, 'userId');
  const getLocation = await lookUp('locations', events, 'locationId');
  const getGiftCard = await lookUp('giftCards', payments, 'giftCardId');

  return event => ({
    ...event,
    userName: getUser(event.userId)?.name ?? '',
    location: getLocation(event.locationId),
    payments: sortChronologically(payments)
      .filter(payment => payment.sourceId === event.id)
      .map(payment => ({
        ...payment,
        giftCardCode: getGiftCard(payment.giftCardId)?.code ?? null,
        isGiftCardInactive: getGiftCard(payment.giftCardId)?.active === false,
      })),
  });
}

async function findOrderReference(executor, orderId) {
  const order = await findRowById(executor, 'orders', orderId);
  return order && {id: order.id, printedNumber: order.printedNumber};
}

async function resolveRefunds(executor, ledger, resolveEvent) {
  const linesById = indexById(ledger.orderLines);
  const refunds = [];
  for (const refund of sortChronologically(ledger.refunds)) {
    refunds.push({
      ...resolveEvent(refund),
      exchangeOrder: await findOrderReference(executor, refund.exchangeOrderId),
      lines: ledger.refundLines
        .filter(line => line.refundId === refund.id)
        .map(line => {
          const {nameSnapshot, taxRate} = linesById.get(line.orderLineId);
          return {...line, nameSnapshot, taxRate};
        }),
    });
  }
  return refunds;
}

/** Returns the order whose returned items paid for `orderId`, with that `refundId`, or null. */
async function findExchangeSource(executor, orderId) {
  const [refund] = await findRows(executor, 'refunds', 'exchangeOrderId', [
    orderId,
  ]);
  const order = await findOrderReference(executor, refund?.orderId);
  return order && {...order, refundId: refund.id};
}

/**
 * Returns an order with everything that its screen, receipts and invoice show.
 * Every role may read it, so its lines carry no `unitCost`.
 */
export async function loadOrderDetails(executor, orderId) {
  const status = await getOrderStatus(executor, orderId);
  const tables =
    status === 'paid' ? SALE_TABLES : [...SALE_TABLES, ...REVERSAL_TABLES];
  const ledger = mergeLedgers(await getOrderLedger(executor, orderId, tables));
  const [order] = ledger.orders;
  if (!order) {
    throw new DomainError('notFound', `Unknown orderId ${orderId}`);
  }
  const resolveEvent = await createEventResolver(executor, ledger);
  const {userName, location} = resolveEvent(order);
  const {customerId, promoCodeId} = order;
  const promoCode = await findRowById(executor, 'promoCodes', promoCodeId);
  const [trashRecord] = sortChronologically(ledger.trashRecords);

  return {
    ...order,
    userName,
    location,
    status,
    customer: await findRowById(executor, 'customers', customerId),
    promoCode: promoCode?.code ?? '',
    lines: addRefundedAmounts(ledger.orderLines, ledger.refundLines).map(
      ({unitCost, ...line}) => line,
    ),
    settlements: sortChronologically(ledger.settlements).map(resolveEvent),
    refunds: await resolveRefunds(executor, ledger, resolveEvent),
    trashRecord: trashRecord ? resolveEvent(trashRecord) : null,
    exchangeSource: await findExchangeSource(executor, orderId),
  };
}
