import {decodeRow, getColumnList} from '../rows';

export function getDevice(executor) {
  return executor.queryOne(
    'SELECT deviceId, mode, registerNumber, locationId FROM device',
  );
}

export function insertDeviceIfMissing(executor, deviceId) {
  return executor.query(
    "INSERT OR IGNORE INTO device (id, deviceId, mode, registerNumber) VALUES (1, ?, 'standalone', 1)",
    [deviceId],
  );
}

export async function updateDevice(transaction, changes) {
  const {mode, registerNumber, locationId} = {
    ...(await getDevice(transaction)),
    ...changes,
  };
  await transaction.query(
    'UPDATE device SET mode = ?, registerNumber = ?, locationId = ?',
    [mode, registerNumber, locationId],
  );
  transaction.markChanged('device');
}

/** Returns null before the first run. */
export async function getStore(executor) {
  return decodeRow(
    await executor.queryOne(`SELECT ${getColumnList('stores')} FROM stores`),
  );
}

/** Returns the register's latest shift unless it is closed. */
export async function getOpenShiftId(executor, registerNumber) {
  const shift = await executor.queryOne(
    `SELECT id FROM (
      SELECT id FROM shifts WHERE registerNumber = ? ORDER BY mutationSequence DESC LIMIT 1
    ) AS latest
    WHERE NOT EXISTS (SELECT 1 FROM shiftClosings WHERE shiftId = latest.id)`,
    [registerNumber],
  );
  return shift?.id ?? null;
}

/** True once the books hold an amount that a change of currency would falsify. */
export async function hasMoneyRows(executor) {
  const {hasRows} = await executor.queryOne(
    'SELECT EXISTS (SELECT 1 FROM orders) OR EXISTS (SELECT 1 FROM giftCardEntries) AS hasRows',
  );
  return Boolean(hasRows);
}
