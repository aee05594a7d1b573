import {
  cartSchema,
  DomainError,
  mergeLedgers,
  parseOrThrow,
  sumBy,
} from '@tillwell/core';
import {
  getOrderLedger,
  getOrderStatus,
} from 'database/repositories/orderLedgers';
import {findRowById} from 'database/rows';
import {addEffectRows} from './effectRows';
import {createOrderRows} from './orderRows';
import {createSettlementRows} from './paymentRows';
import {createRefundRows, priceRefund} from './refundRows';

function createCashReturnRows(action, {payments}, orderId) {
  const cashAmount = sumBy(
    payments.filter(payment => payment.method === 'cash'),
    payment => payment.amount,
  );
  return cashAmount === 0
    ? []
    : [
        action.createDrawerEvent({
          kind: 'trash_return',
          amount: -cashAmount,
          orderId,
        }),
      ];
}

/** `items` are `{orderLineId, qty, isDamaged}`. */
export function createReturnsService({createId, runAction}) {
  return {
    /** A form passes one `refundId` for all its attempts, so a retry refunds once. */
    refundOrder: ({
      actorId,
      orderId,
      items,
      tenders,
      reason,
      refundId = createId(),
    }) =>
      runAction({type: 'refund', actorId}, async action => {
        if (!(await findRowById(action.transaction, 'refunds', refundId))) {
          const refund = await priceRefund(action, {orderId, items});
          await action.saveMutation(
            await createRefundRows(action, refund, {refundId, reason, tenders}),
          );
        }
        return refundId;
      }),

    /** Returns `items` of `orderId` and sells `cart`. `tenders` settle the difference, whichever side owes it. */
    exchangeItems: ({actorId, orderId, items, cart, tenders, expectedTotal}) =>
      runAction({type: 'exchange', actorId}, async action => {
        if (await getOrderStatus(action.transaction, cart.orderId)) {
          return cart.orderId;
        }
        const refund = await priceRefund(action, {orderId, items});
        const orderRows = await createOrderRows(action, {
          cart: parseOrThrow(cartSchema, cart),
          expectedTotal,
        });
        const saleTotal = orderRows.orders[0].total;
        const exchangeCredit = Math.min(refund.total, saleTotal);
        const isCustomerPaying = saleTotal >= refund.total;

        const refundRows = await createRefundRows(action, refund, {
          refundId: createId(),
          exchangeOrderId: cart.orderId,
          exchangeCredit,
          tenders: isCustomerPaying ? [] : tenders,
        });
        const settlementRows = await createSettlementRows(action, orderRows, {
          exchangeCredit,
          tenders: isCustomerPaying ? tenders : [],
        });
        const {trashRecords, ...rows} = mergeLedgers(
          refundRows,
          orderRows,
          settlementRows,
        );
        await action.saveMutation(rows);
        return cart.orderId;
      }),

    /** `isCashReturned` books the order's net cash as leaving the current drawer. */
    trashOrder: ({actorId, orderId, reason, isCashReturned = false}) =>
      runAction({type: 'trash', actorId}, async action => {
        const ledger = await getOrderLedger(action.transaction, orderId);
        if (ledger.orders.length === 0 || ledger.trashRecords.length > 0) {
          throw new DomainError(
            'orderAlreadyTrashed',
            `Order ${orderId} is unknown or trashed`,
          );
        }
        const rows = {
          trashRecords: [action.createDrawerEvent({orderId, reason})],
          cashMovements: isCashReturned
            ? createCashReturnRows(action, ledger, orderId)
            : [],
        };
        await action.saveMutation(addEffectRows(action, ledger, rows, 'trash'));
      }),
  };
}
