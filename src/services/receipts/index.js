import {DomainError} from '@tillwell/core';
import {getStore} from 'database/repositories/device';
import {loadOrderDetails} from '../orders/orderDetails';
import {createReceipt} from './createReceipt';

function requireRefund(order, refundId) {
  const refund = order.refunds.find(({id}) => id === refundId);
  if (!refund) {
    throw new DomainError(
      'notFound',
      `Order ${order.id} has no refundId ${refundId}`,
    );
  }
  return refund;
}

/** An exchange has one receipt, whichever of its two orders is asked for. */
async function loadReceiptSource(executor, {orderId, refundId}) {
  const order = await loadOrderDetails(executor, orderId);
  if (refundId) {
    const refund = requireRefund(order, refundId);
    return {
      refund,
      order: refund.exchangeOrder
        ? await loadOrderDetails(executor, refund.exchangeOrder.id)
        : order,
    };
  }
  const source = order.exchangeSource;
  return {
    order,
    refund:
      source &&
      requireRefund(
        await loadOrderDetails(executor, source.id),
        source.refundId,
      ),
  };
}

export function createReceiptsService({database}) {
  return {
    /** Takes `orderId` and an optional `refundId`. The print queue calls it too, so it needs no user. */
    getReceipt: request =>
      database.read(async executor =>
        createReceipt({
          store: await getStore(executor),
          ...(await loadReceiptSource(executor, request)),
        }),
      ),
  };
}
