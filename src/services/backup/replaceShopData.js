import {hasActiveOwner} from '@tillwell/core';
import {applyMutations} from 'database/applyMutations';
import {clearShopData} from 'database/clearShopData';
import {getDevice, getStore, updateDevice} from 'database/repositories/device';
import {restoreHostState} from 'database/repositories/hostState';
import {listRecords} from 'database/repositories/records';
import {createDamagedError} from './format';
import {readBackup} from './readBackup';

/** Returns the first of `preferredIds` that is active, else any active location's id. */
async function chooseLocationId(transaction, preferredIds) {
  const ids = (await listRecords(transaction, 'locations')).map(({id}) => id);
  return preferredIds.find(id => ids.includes(id)) ?? ids[0];
}

/** Replaces the books with those of the backup at `path`. The caller owns the transaction. */
export async function replaceShopData(
  {platform, createId},
  transaction,
  {path, onProgress},
) {
  const now = platform.clock.getTime();
  const device = await getDevice(transaction);
  await clearShopData(transaction);
  const backup = await readBackup(platform.files, {
    path,
    onProgress,
    onMutations: mutations =>
      applyMutations(transaction, mutations, {origin: 'remote', now}),
  });

  const locationId = await chooseLocationId(transaction, [
    device.locationId,
    backup.locationId,
  ]);
  if (
    !locationId ||
    !(await getStore(transaction)) ||
    !hasActiveOwner(await listRecords(transaction, 'users'))
  ) {
    throw createDamagedError('it lacks a store, a location or an owner');
  }
  await restoreHostState(transaction, backup.hostState, {createId, now});
  await updateDevice(transaction, {locationId});
}
