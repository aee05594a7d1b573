import {joinConditions, queryByValues} from '../sql';
import {IS_ORDER_COUNTED, selectLocalTime} from './facts';
import {createEventFilter, mergeSums, queryByRowChunks} from './scopes';

/** Returns `id`, `name`, `sku` and `categoryId`, of archived and deleted products too. */
export function findProductLabels(executor, ids) {
  return queryByValues(
    executor,
    'SELECT id, name, sku, categoryId FROM products WHERE id IN (?)',
    ids,
  );
}

/** Returns a Map from the id to the name of each record of a small `table`. */
export async function getNamesById(executor, table) {
  const rows = await executor.query(`SELECT id, name FROM ${table}`);
  return new Map(rows.map(({id, name}) => [id, name]));
}

/** Returns the cost of the goods `delivered` in `scope`, by supplier `id`. */
export async function sumDeliveries(executor, scope) {
  const rows = await queryByRowChunks(
    executor,
    'deliveries',
    chunkCondition => {
      const where = createEventFilter('deliveries', scope, chunkCondition);
      return executor.query(
        `SELECT supplierId AS id, SUM(qty * unitCost) AS delivered
      FROM deliveries CROSS JOIN deliveryLines ON deliveryId = deliveries.id
      WHERE ${where.sql} GROUP BY supplierId`,
        where.params,
      );
    },
  );
  return mergeSums(rows, 'id', ['delivered']);
}

/** Returns each card's amounts `loaded` and `redeemed` in `scope`, and its `balance` at the scope's end. */
export async function sumGiftCards(executor, scope) {
  const inScope = createEventFilter('giftCardEntries', scope);
  const isCounted = `EXISTS (SELECT 1 FROM orders WHERE orders.id = orderId AND ${IS_ORDER_COUNTED})`;
  const rows = await queryByRowChunks(
    executor,
    'giftCardEntries',
    chunkCondition => {
      const where = joinConditions([
        chunkCondition,
        [
          `${selectLocalTime('giftCardEntries')} < CAST(? AS INTEGER)`,
          scope.end,
        ],
      ]);
      return executor.query(
        `SELECT giftCardId AS id, code, active, SUM(delta) AS balance,
        SUM(CASE WHEN ${inScope.sql} AND orderId IS NULL THEN delta ELSE 0 END) AS loaded,
        SUM(CASE WHEN ${inScope.sql} AND ${isCounted} THEN -delta ELSE 0 END) AS redeemed
      FROM giftCardEntries LEFT JOIN giftCards ON giftCards.id = giftCardId
      WHERE ${where.sql} GROUP BY +giftCardId`,
        [...inScope.params, ...inScope.params, ...where.params],
      );
    },
  );
  return mergeSums(rows, 'id', ['balance', 'loaded', 'redeemed']);
}

/** Archived locations are included, since their sales remain. */
export function listReportLocations(executor) {
  return executor.query(
    'SELECT id, name FROM locations WHERE deletedAt IS NULL ORDER BY archived, sortName',
  );
}
