import {DAY_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';
import {startSagaStore} from 'test/startSagaStore';
import {activityDetected} from '../session/slice';
import {
  CHECK_INTERVAL_MS,
  RETRY_INTERVAL_MS,
  runBackupSaga,
  START_DELAY_MS,
  TOUCH_PAUSE_MS,
} from './saga';
import {backupSlice, selectHasBackupFailed} from './slice';

let shop;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  shop = await createTestShop();
  store = startSagaStore({
    slice: backupSlice,
    saga: runBackupSaga,
    services: shop.services,
  });
});

afterEach(() => jest.useRealTimers());

async function countBackupsAfter(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  const {backups} = await shop.services.backup.getBackupStatus({
    actorId: shop.ownerId,
  });
  return backups.length;
}

test('a day with the app open gets one backup', async () => {
  expect(await countBackupsAfter(START_DELAY_MS)).toBe(1);
  expect(await countBackupsAfter(5 * CHECK_INTERVAL_MS)).toBe(1);
});

test('the backup waits while the screen is being touched', async () => {
  await countBackupsAfter(START_DELAY_MS - 1);

  store.dispatch(activityDetected());
  expect(await countBackupsAfter(TOUCH_PAUSE_MS - 1)).toBe(0);
  store.dispatch(activityDetected());
  expect(await countBackupsAfter(TOUCH_PAUSE_MS - 1)).toBe(0);

  expect(await countBackupsAfter(1)).toBe(1);
});

test('a change of date while the app stays open makes a backup', async () => {
  await countBackupsAfter(START_DELAY_MS);

  shop.platform.clock.advance(DAY_MS);

  expect(await countBackupsAfter(CHECK_INTERVAL_MS)).toBe(2);
});

test('a return to the foreground on a new day makes a backup at once', async () => {
  await countBackupsAfter(START_DELAY_MS);

  shop.platform.clock.advance(DAY_MS);
  shop.platform.appState.emitForeground();

  expect(await countBackupsAfter(0)).toBe(2);
});

test('a failure is reported until a retry succeeds', async () => {
  jest
    .spyOn(shop.platform.files, 'appendFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await countBackupsAfter(START_DELAY_MS);
  expect(selectHasBackupFailed(store.getState())).toBe(true);

  await countBackupsAfter(RETRY_INTERVAL_MS);
  expect(selectHasBackupFailed(store.getState())).toBe(false);
});
