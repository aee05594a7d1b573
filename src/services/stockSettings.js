import {calculateStockSetting, groupBy} from '@tillwell/core';
import {
  findStockAdjustments,
  findStockLevels,
} from 'database/repositories/stock';

/**
 * Returns one move per element of `counts` (`productId`, `countedQuantity`) that
 * sets the stock at this device's location. A product may appear only once.
 */
export async function createStockSettingMoves(action, counts, reason) {
  const {transaction, device, createdAt} = action;
  const productIds = counts.map(count => count.productId);
  const levels = await findStockLevels(transaction, productIds);
  const stockByProductId = new Map(
    levels
      .filter(level => level.locationId === device.locationId)
      .map(level => [level.productId, level.quantity]),
  );
  const adjustmentsByProductId = groupBy(
    await findStockAdjustments(transaction, device.locationId, productIds),
    move => move.productId,
  );

  return counts.map(({productId, countedQuantity}) =>
    action.createEvent({
      productId,
      reason,
      ...calculateStockSetting({
        stock: stockByProductId.get(productId) ?? 0,
        adjustments: adjustmentsByProductId.get(productId) ?? [],
        countedQuantity,
        now: createdAt,
      }),
    }),
  );
}
