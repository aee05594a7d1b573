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

function queryFactSums(
  executor,
  scope,
  {selectFacts, measures, dimension, condition},
) {
  return queryByTimeChunks(scope, chunk => {
    const facts = selectFacts({
      saleFilter: createSaleFilter(chunk, condition),
      refundFilter: createEventFilter('refunds', chunk, condition),
    });
    return executor.query(
      `SELECT ${DIMENSIONS[dimension]} AS id, ${selectSums(measures)} FROM (${
        facts.sql
      }) GROUP BY 1`,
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

function queryLineSums(executor, scope, dimension, condition) {
  return queryFactSums(executor, scope, {
    selectFacts: selectLineFacts,
    measures: LINE_MEASURES,
    dimension,
    condition,
  });
}

/** Returns one product's LINE_MEASURES by 'day' or 'hour'. */
export async function sumProductLines(executor, scope, dimension, productId) {
  const rows = await queryLineSums(executor, scope, dimension, [
    'orderLines.productId = ?',
    productId,
  ]);
  return mergeSums(rows, 'id', LINE_MEASURES);
}

function queryMonthlySums(executor, scope, dimension) {
  function queryChunk({start, end, locationId}) {
    const where = joinConditions([
      ['month >= ? AND month < ?', start, end],
      locationId && ['locationId = ?', locationId],
      // Trashing leaves a row of zeros behind.
      ['(soldQty <> 0 OR refundedQty <> 0 OR refunds <> 0)'],
    ]);
    return executor.query(
      `SELECT ${DIMENSIONS[dimension]} AS id, ${selectSums(
        LINE_MEASURES,
      )} FROM monthlyProductSales WHERE ${where.sql} GROUP BY 1`,
      where.params,
    );
  }
  return queryByTimeChunks(scope, queryChunk, MONTHLY_CHUNK_MS);
}

/** Returns the LINE_MEASURES by 'productId' or 'taxRate'. Whole months come from the cache, other days from the lines. */
export async function sumLines(executor, scope, dimension) {
  const firstMonthStart = moment
    .utc(scope.start - 1)
    .startOf('month')
    .add(1, 'month')
    .valueOf();
  const monthsStart = Math.min(firstMonthStart, scope.end);
  const monthsEnd = Math.max(
    moment.utc(scope.end).startOf('month').valueOf(),
    monthsStart,
  );
  const rowChunks = [
    await queryLineSums(executor, {...scope, end: monthsStart}, dimension),
    await queryMonthlySums(
      executor,
      {...scope, start: monthsStart, end: monthsEnd},
      dimension,
    ),
    await queryLineSums(executor, {...scope, start: monthsEnd}, dimension),
  ];
  return mergeSums(rowChunks.flat(), 'id', LINE_MEASURES);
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
