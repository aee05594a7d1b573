import {toColumnValues, toSelection} from '../database/columns.js';

const DEVICE_SELECTION = toSelection([
  'id',
  'name',
  'credentialHash',
  'registerNumber',
  'joinedAt',
  'revokedAt',
]);

export function selectDevices(executor) {
  return executor('devices')
    .select(DEVICE_SELECTION)
    .orderBy('register_number');
}

export async function saveDevice(transaction, device) {
  await transaction('devices')
    .insert(toColumnValues(device))
    .onConflict('id')
    .merge();
}

/** Returns false when no device has this id. An earlier revocation keeps its time. */
export async function markDeviceRevoked(executor, {deviceId, now}) {
  const rowCount = await executor('devices')
    .where('id', deviceId)
    .update({revoked_at: executor.raw('coalesce(revoked_at, ?)', [now])});
  return rowCount > 0;
}
