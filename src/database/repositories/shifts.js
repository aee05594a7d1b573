import {getColumnList} from '../rows';
import {joinConditions} from '../sql';

/** Newest first. Should two registers close one shift, the earlier closing counts. */
export function listShifts(
  executor,
  {shiftId, registerNumber, offset = 0, limit = -1},
) {
  const where = joinConditions([
    shiftId && ['shifts.id = ?', shiftId],
    registerNumber && ['shifts.registerNumber = ?', registerNumber],
  ]);
  return executor.query(
    `SELECT ${getColumnList('shifts')}, shifts.mutationSequence,
      users.name AS userName, locations.name AS locationName,
      closings.id AS closingId, closings.printedNumber,
      closings.countedCash - closings.expectedCash AS cashDifference
    FROM shifts
    LEFT JOIN users ON users.id = shifts.userId
    LEFT JOIN locations ON locations.id = shifts.locationId
    LEFT JOIN shiftClosings AS closings ON closings.id = (
      SELECT id FROM shiftClosings WHERE shiftId = shifts.id ORDER BY createdAt, id LIMIT 1
    )
    WHERE ${where.sql} ORDER BY shifts.mutationSequence DESC LIMIT ? OFFSET ?`,
    [...where.params, limit, offset],
  );
}

export async function getNextClosingNumber(executor, registerNumber) {
  const {lastNumber} = await executor.queryOne(
    'SELECT MAX(number) AS lastNumber FROM shiftClosings WHERE registerNumber = ?',
    [registerNumber],
  );
  return (lastNumber ?? 0) + 1;
}

const FROM_SALES = `FROM settlements
  JOIN orders ON orders.id = settlements.orderId AND orders.settlementId = settlements.id`;
const FROM_REFUNDS = 'FROM refunds JOIN orders ON orders.id = refunds.orderId';
const IS_COUNTED = "orders.status <> 'trashed'";

function sumTaxByRate(executor, shiftId) {
  return executor.query(
    `SELECT taxRate, SUM(total) - SUM(tax) AS net, SUM(tax) AS tax FROM (
      SELECT taxRate, orderLines.tax AS tax, orderLines.total AS total ${FROM_SALES}
      JOIN orderLines ON orderLines.orderId = orders.id
      WHERE settlements.shiftId = ? AND ${IS_COUNTED}
      UNION ALL
      SELECT taxRate, -refundLines.tax, -refundLines.total ${FROM_REFUNDS}
      JOIN refundLines ON refundId = refunds.id
      JOIN orderLines ON orderLines.id = orderLineId
      WHERE refunds.shiftId = ? AND ${IS_COUNTED}
    ) GROUP BY taxRate ORDER BY taxRate`,
    [shiftId, shiftId],
  );
}

function sumPayments(executor, shiftId) {
  return executor.query(
    `SELECT kind, method, SUM(amount) AS amount, SUM(rounding) AS rounding
    FROM payments LEFT JOIN orders ON orders.id = orderId
    WHERE shiftId = ? AND (orderId IS NULL OR ${IS_COUNTED}) GROUP BY kind, method`,
    [shiftId],
  );
}

/** Sums the rows of one element of listShifts. Call it inside `database.read`. */
export async function sumShiftRows(executor, {id, mutationSequence}) {
  return {
    sales: await executor.queryOne(
      `SELECT COUNT(*) AS count, COALESCE(SUM(total), 0) AS total, COALESCE(SUM(discountTotal), 0) AS discountTotal
      ${FROM_SALES} WHERE shiftId = ? AND ${IS_COUNTED}`,
      [id],
    ),
    refunds: await executor.queryOne(
      `SELECT COUNT(*) AS count, COALESCE(SUM(refunds.total), 0) AS total ${FROM_REFUNDS} WHERE shiftId = ? AND ${IS_COUNTED}`,
      [id],
    ),
    trash: await executor.queryOne(
      `SELECT COUNT(*) AS count, COALESCE(SUM(total), 0) AS total FROM orders WHERE id IN (
        SELECT orderId FROM trashRecords WHERE mutationSequence >= ? AND shiftId = ?
      )`,
      [mutationSequence, id],
    ),
    noSales: await executor.queryOne(
      'SELECT COUNT(*) AS count FROM noSaleEvents WHERE mutationSequence >= ? AND shiftId = ?',
      [mutationSequence, id],
    ),
    movements: await executor.query(
      `SELECT kind, amount, reason, createdAt, utcOffset FROM cashMovements WHERE shiftId = ? ORDER BY mutationSequence`,
      [id],
    ),
    taxes: await sumTaxByRate(executor, id),
    payments: await sumPayments(executor, id),
  };
}
