import {IS_ORDER_COUNTED, selectLocalTime, selectName} from './facts';
import {createEventFilter, createSaleFilter, queryByTimeChunks} from './scopes';

/** By column key of the orders report. */
const ORDER_SORT_VALUES = {
  orderNumber: 'orders.number',
  time: 'paidLocalTime',
  staff: selectName('users', 'orders.userId', 'sortName'),
  customer: selectName('customers', 'customerId', 'sortName'),
  status: 'status',
  discounts: 'discountTotal',
  tax: 'tax',
  total: 'total',
};

/**
 * Returns, from each part of `scope`, the first `rowLimit` paid orders by `sort`
 * (all for -1). The first of the whole scope are among them, by `sortValue`, then `id`.
 */
export function listPaidOrderCandidates(executor, scope, {sort, rowLimit}) {
  const direction = sort.isDescending ? 'DESC' : 'ASC';
  const sortValue = ORDER_SORT_VALUES[sort.key];
  return queryByTimeChunks(scope, chunk => {
    const where = createSaleFilter(chunk, [IS_ORDER_COUNTED]);
    return executor.query(
      `SELECT id, printedNumber AS orderNumber, paidLocalTime AS time,
        ${selectName('users', 'orders.userId')} AS staff, ${selectName(
        'customers',
        'customerId',
      )} AS customer,
        status, discountTotal AS discounts, tax, total, ${sortValue} AS sortValue
      FROM orders WHERE rowid IN (
        SELECT rowid FROM orders WHERE ${
          where.sql
        } ORDER BY ${sortValue} ${direction}, id ${direction} LIMIT ?
      )`,
      [...where.params, rowLimit],
    );
  });
}

/** Lists the rows of `table` in `scope` with their `id`, `time` and `staff`, and `columns`. */
function listEvents(
  executor,
  scope,
  {table, columns, source = table, conditions = []},
) {
  return queryByTimeChunks(scope, chunk => {
    const where = createEventFilter(table, chunk, ...conditions);
    return executor.query(
      `SELECT ${table}.id AS id, ${selectLocalTime(table)} AS time,
        ${selectName('users', `${table}.userId`)} AS staff, ${columns}
      FROM ${source} WHERE ${where.sql}`,
      where.params,
    );
  });
}

export function listRefunds(executor, scope) {
  return listEvents(executor, scope, {
    table: 'refunds',
    source: 'refunds CROSS JOIN orders ON orders.id = refunds.orderId',
    columns:
      'printedNumber AS orderNumber, reason, refunds.tax AS tax, refunds.total AS total',
    conditions: [[IS_ORDER_COUNTED]],
  });
}

export function listOpenInvoices(executor, scope) {
  return listEvents(executor, scope, {
    table: 'orders',
    columns: `printedNumber AS orderNumber, ${selectName(
      'customers',
      'customerId',
    )} AS customer, dueDate, total`,
    conditions: [["status = 'invoice'"]],
  });
}

export function listNoSaleEvents(executor, scope) {
  return listEvents(executor, scope, {
    table: 'noSaleEvents',
    columns: `reason, registerNumber, ${selectName(
      'locations',
      'locationId',
    )} AS location`,
  });
}

/** Lists an order once, by its first trash record, and at the location whose sales it left. */
export function listTrashedOrders(executor, {locationId, ...scope}) {
  return listEvents(executor, scope, {
    table: 'trashRecords',
    source:
      'trashRecords CROSS JOIN orders ON orders.id = trashRecords.orderId',
    columns: `printedNumber AS orderNumber, reason, total, ${selectLocalTime(
      'orders',
    )} AS orderTime,
      ${selectName('users', 'orders.userId')} AS seller`,
    conditions: [
      [
        'trashRecords.id = (SELECT id FROM trashRecords WHERE orderId = orders.id ORDER BY createdAt, id LIMIT 1)',
      ],
      locationId && [
        'COALESCE(paidLocationId, orders.locationId) = ?',
        locationId,
      ],
    ],
  });
}
