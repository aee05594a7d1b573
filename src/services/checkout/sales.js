import {
  addDays,
  cartSchema,
  DomainError,
  getLocalDate,
  getPromoCodeId,
  parseOrThrow,
} from '@tillwell/core';
import {
  getOrderLedger,
  getOrderStatus,
} from 'database/repositories/orderLedgers';
import {readCartReferences} from './cartReferences';
import {createOrderRows} from './orderRows';
import {createSettlementRows} from './paymentRows';
import {requireValidPromoCode} from './promoCodes';

/** Returns the ledger of an unpaid invoice, or throws. */
async function requireOpenInvoice(executor, orderId) {
  const status = await getOrderStatus(executor, orderId);
  if (status !== 'invoice') {
    throw new DomainError(
      'invoiceNotOpen',
      `Order ${orderId} has status ${status}`,
    );
  }
  return getOrderLedger(executor, orderId);
}

/** `expectedTotal` is the total that the customer was shown; a different one is refused. */
export function createSalesService({database, platform, runAction, authorize}) {
  function getCurrentMoment() {
    const createdAt = platform.clock.getTime();
    return {createdAt, utcOffset: platform.clock.getUtcOffset(createdAt)};
  }

  /** Stores the rows of `createRows(action, cart)` unless the cart's order exists. Returns the order id. */
  function saveCartOnce({type, actorId, cart}, createRows) {
    return runAction({type, actorId}, async action => {
      if (!(await getOrderStatus(action.transaction, cart.orderId))) {
        await action.saveMutation(
          await createRows(action, parseOrThrow(cartSchema, cart)),
        );
      }
      return cart.orderId;
    });
  }

  return {
    /** Needs no actor, as the stored cart is checked before anyone signs in. */
    getCartReferences: request =>
      database.read(executor =>
        readCartReferences(executor, request, getCurrentMoment()),
      ),

    findPromoCode: ({code}) =>
      requireValidPromoCode(database, getPromoCodeId(code), getCurrentMoment()),

    /** Returns an open invoice's order row with its `lines`. */
    async getOpenInvoice({actorId, orderId}) {
      await authorize(actorId, 'sell');
      const {orders, orderLines} = await database.read(executor =>
        requireOpenInvoice(executor, orderId),
      );
      return {
        ...orders[0],
        lines: orderLines.map(({qty, taxRate}) => ({qty, taxRate})),
      };
    },

    completeSale: ({tenders, expectedTotal, ...request}) =>
      saveCartOnce({...request, type: 'sale'}, async (action, cart) => {
        const orderRows = await createOrderRows(action, {cart, expectedTotal});
        return {
          ...orderRows,
          ...(await createSettlementRows(action, orderRows, {tenders})),
        };
      }),

    saveInvoice: ({expectedTotal, dueDate, ...request}) =>
      saveCartOnce({...request, type: 'invoice'}, (action, cart) =>
        createOrderRows(action, {
          cart,
          expectedTotal,
          dueDate:
            dueDate ??
            addDays(getLocalDate(action), action.store.invoiceDueDays),
        }),
      ),

    payInvoice: ({actorId, orderId, tenders}) =>
      runAction({type: 'invoicePayment', actorId}, async action => {
        const ledger = await requireOpenInvoice(action.transaction, orderId);
        await action.saveMutation(
          await createSettlementRows(action, ledger, {tenders}),
        );
        return orderId;
      }),

    recordNoSale: ({actorId, reason}) =>
      runAction({type: 'noSale', actorId}, async action => {
        await action.saveMutation({
          noSaleEvents: [action.createDrawerEvent({reason})],
        });
      }),
  };
}
