import {normalizeCode} from '@tillwell/core';
import {
  findOrdersCreatedBetween,
  getCustomerOrderTotals,
  searchOrders,
} from 'database/repositories/orders';
import {loadOrderDetails} from './orderDetails';
import {getReceiptCode, getReceiptCodeTimeRange} from './receiptCodes';

const LATEST_ORDER_COUNT = 10;

export function createOrdersService({database, authorize}) {
  /** Returns the id of the order whose receipt carries `code`, or null. */
  async function findOrderByReceiptCode({code}) {
    const receiptCode = normalizeCode(code);
    const timeRange = getReceiptCodeTimeRange(receiptCode);
    const orders = timeRange
      ? await findOrdersCreatedBetween(database, timeRange)
      : [];
    return (
      orders.find(order => getReceiptCode(order) === receiptCode)?.id ?? null
    );
  }

  return {
    findOrderByReceiptCode,

    /** Takes the filter of searchOrders. A receipt code as `search` finds its order whatever the other filters. */
    async listOrders({actorId, ...filter}) {
      await authorize(actorId, 'sell');
      const orderId = await findOrderByReceiptCode({code: filter.search ?? ''});
      return searchOrders(database, orderId ? {orderId} : filter);
    },

    async getOrder({actorId, orderId}) {
      await authorize(actorId, 'sell');
      return database.read(executor => loadOrderDetails(executor, orderId));
    },

    async getCustomerSummary({actorId, customerId}) {
      await authorize(actorId, 'sell');
      return {
        ...(await getCustomerOrderTotals(database, customerId)),
        latestOrders: await searchOrders(database, {
          customerId,
          limit: LATEST_ORDER_COUNT,
        }),
      };
    },
  };
}
