import {
  countField,
  idField,
  indexById,
  nameField,
  NO_JOIN_CODE,
  parseOrThrow,
  planNewEpoch,
  timestampField,
} from '@tillwell/core';
import {z} from 'zod';
import {updateSingleRow} from '../singleRow';
import {insertValues} from '../sql';
import {getDevice, getStore, updateDevice} from './device';

const joinedDeviceSchema = z.object({
  id: idField,
  storeId: idField,
  name: nameField,
  credentialHash: z.string().max(64),
  registerNumber: countField,
  joinedAt: timestampField,
  revokedAt: timestampField.nullable(),
});
const DEVICE_COLUMNS = Object.keys(joinedDeviceSchema.shape);

const hostStateSchema = z.object({
  deviceId: idField,
  mode: z.enum(['standalone', 'server', 'client']),
  lastRegisterNumber: countField,
  devices: z.array(joinedDeviceSchema),
});

/** Returns the `host` state that the decisions in core take. */
export function getHost(executor) {
  return executor.queryOne(
    'SELECT *, (SELECT id FROM stores) AS storeId, NULL AS uploaderId FROM hostState',
  );
}

/** A tablet host always holds its store, so `storeId` and `uploaderId` never change. */
export function updateHost(transaction, {storeId, uploaderId, ...changes}) {
  return updateSingleRow(transaction, 'hostState', changes);
}

export function listJoinedDevices(executor) {
  return executor.query(
    'SELECT * FROM joinedDevices WHERE storeId = (SELECT id FROM stores) ORDER BY registerNumber',
  );
}

export function findJoinedDevice(executor, deviceId) {
  return executor.queryOne(
    'SELECT * FROM joinedDevices WHERE id = ? AND storeId = (SELECT id FROM stores)',
    [deviceId],
  );
}

export async function saveJoinedDevices(transaction, devices) {
  await insertValues(transaction, {
    table: 'joinedDevices',
    columns: DEVICE_COLUMNS,
    valueLists: devices.map(device =>
      DEVICE_COLUMNS.map(column => device[column]),
    ),
    shouldReplace: true,
  });
  transaction.markChanged('device');
}

/** The highest register number that this device has heard of. */
export async function getLastRegisterNumber(executor) {
  const {registerNumber} = await getDevice(executor);
  return Math.max(registerNumber, (await getHost(executor)).lastRegisterNumber);
}

/** Returns what a backup holds besides the books. It includes no secret. */
export async function readHostState(executor) {
  const {deviceId, mode} = await getDevice(executor);
  return {
    deviceId,
    mode,
    lastRegisterNumber: await getLastRegisterNumber(executor),
    devices: await listJoinedDevices(executor),
  };
}

/** The current row is the later one, but a revocation in either counts. */
function mergeDevices(backupDevices, currentDevices) {
  const currentById = indexById(currentDevices);
  return backupDevices.filter(device => {
    const current = currentById.get(device.id);
    return (
      !current ||
      (device.revokedAt !== null &&
        device.credentialHash === current.credentialHash)
    );
  });
}

/**
 * Applies a backup's `hostState`, once the books are restored. The device
 * takes a new epoch and a register number that has never printed.
 */
export async function restoreHostState(transaction, hostState, {createId}) {
  const backup = parseOrThrow(hostStateSchema, hostState);
  const {deviceId, mode} = await getDevice(transaction);
  const store = await getStore(transaction);
  await saveJoinedDevices(
    transaction,
    mergeDevices(
      backup.devices.filter(device => device.storeId === store?.id),
      await listJoinedDevices(transaction),
    ),
  );

  const host = {
    lastRegisterNumber: Math.max(
      backup.lastRegisterNumber,
      await getLastRegisterNumber(transaction),
    ),
  };
  const epoch = createId();
  // Only the device that made the backup knows each number assigned since.
  const changes =
    backup.deviceId === deviceId && backup.mode !== 'client'
      ? {...host, ...NO_JOIN_CODE, epoch}
      : planNewEpoch({host, epoch});
  const registerNumber = changes.lastRegisterNumber + 1;
  await updateHost(transaction, {
    ...changes,
    lastRegisterNumber: registerNumber,
  });
  await updateDevice(transaction, {
    registerNumber,
    mode: [mode, backup.mode].includes('server') ? 'server' : 'standalone',
  });
}
