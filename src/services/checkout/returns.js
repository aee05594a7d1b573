import {cartSchema, mergeLedgers, parseOrThrow} from '@tillwell/core';
import {getOrderStatus} from 'database/repositories/orderLedgers';
import {findRowById} from 'database/rows';
import {createOrderRows} from './orderRows';
import {createSettlementRows} from './paymentRows';
import {createRefundRows, priceRefund} from './refundRows';
import {createTrashRows, previewTrashing} from './trashRows';

/** `items` are `{orderLineId, qty, isDamaged}`. */
export function createReturnsService({
  authorize,
  createId,
  database,
  runAction,
}) {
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

    /** Says what trashOrder would do, for the confirmation. */
    async getTrashPreview({actorId, orderId}) {
      await authorize(actorId, 'trashOrder');
      return database.read(executor => previewTrashing(executor, orderId));
    },

    /** `isCashReturned` books the preview's `returnableCash` as leaving the current drawer. */
    trashOrder: ({actorId, ...request}) =>
      runAction({type: 'trash', actorId}, async action => {
        await action.saveMutation(await createTrashRows(action, request));
      }),
  };
}
