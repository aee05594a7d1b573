import {DAY_MS, getLocalTimeRange, MINUTE_MS} from '@tillwell/core';
import {getSearchConditions} from '../searchColumns';
import {joinConditions, queryByValues} from '../sql';

const ORDER_NUMBER_PATTERN = /^#?(?:(\d{1,4})-)?(\d{1,9})$/;
/** Shorter digits occur in so many phone numbers that those would bury the order. */
const MIN_PHONE_SEARCH_LENGTH = 7;

function getNumberCondition(search) {
  const [, registerNumber, number] = ORDER_NUMBER_PATTERN.exec(search) ?? [];
  if (!number) {
    return null;
  }
  return joinConditions([
    ['number = ?', Number(number)],
    registerNumber && ['registerNumber = ?', Number(registerNumber)],
  ]);
}

function getCustomerCondition(search) {
  const {sql, params} = joinConditions(
    getSearchConditions('customers', search),
  );
  return {sql: `customerId IN (SELECT id FROM customers WHERE ${sql})`, params};
}

/** Matches the order number (`41`, `0041`, `2-0041`) or the customer's name, email or phone. */
function getSearchCondition(search) {
  const numberCondition = getNumberCondition(search);
  const alternatives = [
    numberCondition,
    (!numberCondition || search.length >= MIN_PHONE_SEARCH_LENGTH) &&
      getCustomerCondition(search),
  ].filter(Boolean);
  return [
    `(${alternatives.map(({sql}) => sql).join(' OR ')})`,
    ...alternatives.flatMap(({params}) => params),
  ];
}

/** The first two bounds only narrow the index range; the last two compare local time. */
function getDateCondition(dateRange) {
  const {start, end} = getLocalTimeRange(dateRange);
  const localTime = `createdAt + utcOffset * ${MINUTE_MS}`;
  return [
    `createdAt >= ? AND createdAt < ?
      AND ${localTime} >= CAST(? AS INTEGER) AND ${localTime} < CAST(? AS INTEGER)`,
    start - DAY_MS,
    end + DAY_MS,
    start,
    end,
  ];
}

/** Lists orders that are not trashed, newest first. */
export function searchOrders(
  executor,
  {
    orderId,
    search = '',
    dateRange,
    locationId,
    userId,
    status,
    customerId,
    offset = 0,
    limit = -1,
  },
) {
  const where = joinConditions([
    ["status <> 'trashed'"],
    orderId && ['id = ?', orderId],
    search.trim() && getSearchCondition(search.trim()),
    dateRange && getDateCondition(dateRange),
    locationId && ['locationId = ?', locationId],
    userId && ['userId = ?', userId],
    status && ['status = ?', status],
    customerId && ['customerId = ?', customerId],
  ]);
  // `ordersByTime` covers every filter, so the worst case is one pass over that index.
  const indexClause = orderId || customerId ? '' : 'INDEXED BY ordersByTime';
  return executor.query(
    `SELECT orders.id, printedNumber, createdAt, utcOffset, status, dueDate, total,
      customers.name AS customerName, users.name AS userName,
      (SELECT nameSnapshot FROM orderLines WHERE orderId = orders.id AND lineIndex = 0) AS firstItemName,
      (SELECT COUNT(*) FROM orderLines WHERE orderId = orders.id) AS lineCount
    FROM orders
    LEFT JOIN customers ON customers.id = customerId
    LEFT JOIN users ON users.id = userId
    WHERE orders.rowid IN (
      SELECT rowid FROM orders ${indexClause} WHERE ${where.sql}
      ORDER BY createdAt DESC, number DESC LIMIT ? OFFSET ?
    )
    ORDER BY createdAt DESC, number DESC`,
    [...where.params, limit, offset],
  );
}

/** `end` is exclusive. Trashed orders are included. */
export function findOrdersCreatedBetween(executor, {start, end}) {
  return executor.query(
    'SELECT id, createdAt, registerNumber, number FROM orders WHERE createdAt >= ? AND createdAt < ?',
    [start, end],
  );
}

export function getCustomerOrderTotals(executor, customerId) {
  return executor.queryOne(
    `SELECT COUNT(*) AS orderCount,
      COALESCE(SUM(CASE WHEN status = 'invoice' THEN 0 ELSE total - refundedTotal END), 0) AS spentAmount,
      COALESCE(SUM(CASE WHEN status = 'invoice' THEN total ELSE 0 END), 0) AS openAmount
    FROM orders WHERE customerId = ? AND status <> 'trashed'`,
    [customerId],
  );
}

/** Returns those of `shiftIds` that are closed, as a Set. */
export async function findClosedShiftIds(executor, shiftIds) {
  const rows = await queryByValues(
    executor,
    'SELECT shiftId FROM shiftClosings WHERE shiftId IN (?)',
    shiftIds,
  );
  return new Set(rows.map(row => row.shiftId));
}
