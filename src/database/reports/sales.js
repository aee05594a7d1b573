import {DAY_MS, HOUR_MS} from '@tillwell/core';
import moment from 'moment';
import {joinConditions} from '../sql';
import {
  IS_ORDER_COUNTED,
  LINE_MEASURES,
  ORDER_MEASURES,
  selectLineFacts,
  selectOrderFacts,
  selectSums,
} from './facts';
import {
  createEventFilter,
  createSaleFilter,
  mergeSums,
  queryByTimeChunks,
} from './scopes';

const MONTHLY_CHUNK_MS = 92 * DAY_MS;

export const PAYMENT_MEASURES = [
  'received',
  'paidBack',
  'giftCardFunding',
  'rounding',
  'overpayments',
];

/** What facts can be grouped by. `hour` is the hour of the day; it and `day` are local times. */
const DIMENSIONS = {
  day: `localTime - localTime % ${DAY_MS}`,
  hour: `localTime % ${DAY_MS} - localTime % ${HOUR_MS}`,
  userId: 'userId',
  productId: 'productId',
  taxRate: 'taxRate',
};

/** Returns the query that sums `measures` over `source`, a FROM clause, for each `id`. */
function selectGroupSums(source, {dimension, measures}) {
  if (dimension === 'supplierId') {
    // Summing by product first looks each product up once.
    const productSums = selectGroupSums(source, {
      dimension: 'productId',
      measures,
    });
    return `SELECT (SELECT supplierId FROM products WHERE id = productSums.id) AS id, ${selectSums(
      measures,
    )}
      FROM (${productSums}) AS productSums GROUP BY 1`;
  }
  return `SELECT ${DIMENSIONS[dimension]} AS id, ${selectSums(measures)}
    FROM ${source} GROUP BY 1`;
}

function queryFactSums(executor, scope, {selectFacts, condition, ...grouping}) {
  return queryByTimeChunks(scope, chunk => {
    const facts = selectFacts({
      saleFilter: createSaleFilter(chunk, condition),
      refundFilter: createEventFilter('refunds', chunk, condition),
    });
    return executor.query(
      selectGroupSums(`(${facts.sql})`, grouping),
      facts.params,
    );
  });
}

/** Returns the ORDER_MEASURES for each `id`, a value of `dimension` ('day', 'hour' or 'userId'). */
export async function sumOrders(executor, scope, dimension) {
  const rows = await queryFactSums(executor, scope, {
    selectFacts: selectOrderFacts,
    measures: ORDER_MEASURES,
    dimension,
  });
  return mergeSums(rows, 'id', ORDER_MEASURES);
}

function queryLineSums(executor, scope, options) {
  return queryFactSums(executor, scope, {
    ...options,
    selectFacts: selectLineFacts,
  });
}

/** Returns one product's LINE_MEASURES by 'day' or 'hour'. */
export async function sumProductLines(executor, scope, dimension, productId) {
  const rows = await queryLineSums(executor, scope, {
    dimension,
    measures: LINE_MEASURES,
    condition: ['orderLines.productId = ?', productId],
  });
  return mergeSums(rows, 'id', LINE_MEASURES);
}

function queryMonthlySums(executor, scope, grouping) {
  function queryChunk({start, end, locationId}) {
    const where = joinConditions([
      ['month >= ? AND month < ?', start, end],
      locationId && ['locationId = ?', locationId],
      // Trashing leaves a row of zeros behind.
      ['(soldQty <> 0 OR refundedQty <> 0 OR refunds <> 0)'],
    ]);
    return executor.query(
      selectGroupSums(`monthlyProductSales WHERE ${where.sql}`, grouping),
      where.params,
    );
  }
  return queryByTimeChunks(scope, queryChunk, MONTHLY_CHUNK_MS);
}

const floorToMonth = time => moment.utc(time).startOf('month').valueOf();

function ceilToMonth(time) {
  return moment
    .utc(floorToMonth(time - 1))
    .add(1, 'month')
    .valueOf();
}

async function hasFacts(executor, scope) {
  const facts = selectOrderFacts({
    saleFilter: createSaleFilter(scope),
    refundFilter: createEventFilter('refunds', scope),
  });
  return Boolean(await executor.queryOne(`${facts.sql} LIMIT 1`, facts.params));
}

/** Returns the part of `scope` that the cache covers. That includes a month with nothing after `scope.end`, as the current one. */
async function findCachedRange(executor, scope) {
  const start = Math.min(ceilToMonth(scope.start), scope.end);
  const end = Math.max(floorToMonth(scope.end), start);
  const restOfMonth = {...scope, start: scope.end, end: ceilToMonth(scope.end)};
  const isMonthComplete =
    end < scope.end && !(await hasFacts(executor, restOfMonth));
  return {start, end: isMonthComplete ? scope.end : end};
}

/**
 * Returns `measures`, some of LINE_MEASURES, by 'productId', 'supplierId' or 'taxRate'.
 * Whole months come from the cache, other days from the lines.
 */
export async function sumLines(
  executor,
  scope,
  dimension,
  measures = LINE_MEASURES,
) {
  const grouping = {dimension, measures};
  const cached = await findCachedRange(executor, scope);
  const rowChunks = [
    await queryLineSums(executor, {...scope, end: cached.start}, grouping),
    await queryMonthlySums(executor, {...scope, ...cached}, grouping),
    await queryLineSums(executor, {...scope, start: cached.end}, grouping),
  ];
  return mergeSums(rowChunks.flat(), 'id', measures);
}

/** Returns the PAYMENT_MEASURES by method. An overpayment is a second payment of one invoice. */
export async function sumPayments(executor, scope) {
  const rows = await queryByTimeChunks(scope, chunk => {
    const where = createEventFilter('payments', chunk, [
      `(kind = 'gift_card' OR ${IS_ORDER_COUNTED})`,
    ]);
    return executor.query(
      `SELECT method AS id,
        SUM(CASE WHEN kind = 'refund' THEN 0 ELSE amount END) AS received,
        SUM(CASE WHEN kind = 'refund' THEN -amount ELSE 0 END) AS paidBack,
        SUM(CASE WHEN kind = 'gift_card' THEN amount - rounding ELSE 0 END) AS giftCardFunding,
        SUM(rounding) AS rounding,
        SUM(CASE WHEN kind = 'sale' AND sourceId <> settlementId THEN amount - rounding ELSE 0 END) AS overpayments
      FROM payments LEFT JOIN orders ON orders.id = payments.orderId
      WHERE ${where.sql} GROUP BY method`,
      where.params,
    );
  });
  return mergeSums(rows, 'id', PAYMENT_MEASURES);
}
