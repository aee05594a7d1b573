import {DomainError} from '@tillwell/core';
import {getStore} from 'database/repositories/device';
import {PDF_MIME_TYPE} from '../documents/pdf';
import {loadOrderDetails} from '../orders/orderDetails';
import {createReceipt} from './createReceipt';
import {renderReceiptPdf} from './receiptPdf';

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

export function createReceiptsService({database, platform}, services) {
  /** Takes `orderId` and an optional `refundId`. The print queue calls it too, so it needs no user. */
  function getReceipt(request) {
    return database.read(async executor =>
      createReceipt({
        store: await getStore(executor),
        ...(await loadReceiptSource(executor, request)),
      }),
    );
  }

  return {
    getReceipt,

    /** Returns the receipt as a file of several pages, for one that is too long for an image. */
    async createReceiptPdf(request) {
      const receipt = await getReceipt(request);
      const {paperSize} = await getStore(database);
      return services.documents.saveCacheFile({
        name: `${receipt.fileName}.pdf`,
        mimeType: PDF_MIME_TYPE,
        content: await renderReceiptPdf(platform, receipt, paperSize),
      });
    },
  };
}
