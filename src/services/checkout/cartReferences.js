import {
  DomainError,
  getDefaultRefundTenders,
  indexById,
  isActiveRecord,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {getOrderStatus} from 'database/repositories/orderLedgers';
import {findProductsByIds} from 'database/repositories/products';
import {findRows} from 'database/rows';
import {requireValidPromoCode} from './promoCodes';
import {priceRefund} from './refundRows';

/** Maps each of `ids` to `getValue(row)`, or to null when `rows` lacks it. */
function mapIdsToValues(ids, rows, getValue) {
  const rowsById = indexById(rows);
  return Object.fromEntries(
    ids.map(id => [id, rowsById.has(id) ? getValue(rowsById.get(id)) : null]),
  );
}

/** Maps `id` to the result of `readValue()`, or to null when a rule refuses it. */
async function mapIdUnlessRefused(id, readValue) {
  try {
    return id ? {[id]: await readValue()} : {};
  } catch (error) {
    if (error instanceof DomainError) {
      return {[id]: null};
    }
    throw error;
  }
}

/** `refundMethod` is how the order was paid, and so the default for paying a difference back. */
async function priceExchange(executor, exchange) {
  const {ledger, total} = await priceRefund({transaction: executor}, exchange);
  const [tender] = getDefaultRefundTenders(ledger.payments, total);
  return {credit: total, refundMethod: tender?.method ?? 'cash'};
}

/** Returns the current values of the records that a cart refers to, at `moment`. */
export async function readCartReferences(
  executor,
  {orderId, productIds, discountIds, promoCodeId, customerId, exchange},
  moment,
) {
  const {locationId} = await getDevice(executor);
  const customerIds = customerId ? [customerId] : [];
  const discounts = await findRows(executor, 'discounts', 'id', discountIds);
  return {
    orderId,
    isOrdered: Boolean(orderId && (await getOrderStatus(executor, orderId))),
    productsById: mapIdsToValues(
      productIds,
      await findProductsByIds(executor, locationId, productIds),
      ({name, price, taxable, taxRate, stock}) => ({
        name,
        price,
        taxable,
        taxRate,
        stock,
      }),
    ),
    discountsById: mapIdsToValues(
      discountIds,
      discounts.filter(discount => isActiveRecord(discount) && discount.active),
      ({name, kind, value}) => ({name, kind, value}),
    ),
    customerNamesById: mapIdsToValues(
      customerIds,
      await findRows(executor, 'customers', 'id', customerIds),
      customer => customer.name,
    ),
    promoDiscountsById: await mapIdUnlessRefused(
      promoCodeId,
      async () =>
        (
          await requireValidPromoCode(executor, promoCodeId, moment)
        ).discount,
    ),
    exchangesByOrderId: await mapIdUnlessRefused(exchange?.orderId, () =>
      priceExchange(executor, exchange),
    ),
  };
}
