import {MINUTE_MS} from '@tillwell/core';
import {buffers, eventChannel} from 'redux-saga';
import {call, delay, getContext, put, race, take} from 'redux-saga/effects';
import {backupFailed, backupSucceeded} from './slice';

/** Lets the Register open first. */
export const START_DELAY_MS = 5000;
export const CHECK_INTERVAL_MS = MINUTE_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the time until the next attempt. */
function* attemptDailyBackup(services) {
  try {
    yield call(services.backup.ensureDailyBackup);
    yield put(backupSucceeded());
    return CHECK_INTERVAL_MS;
  } catch {
    yield put(backupFailed());
    return RETRY_INTERVAL_MS;
  }
}

/** Backs up on the first open of each day, and when the date changes while the app stays open. */
export function* runBackupSaga() {
  const services = yield getContext('services');
  const foregroundEvents = eventChannel(
    emit => services.platform.appState.subscribeToForeground(() => emit(true)),
    buffers.sliding(1),
  );
  yield delay(START_DELAY_MS);
  for (;;) {
    const intervalMs = yield call(attemptDailyBackup, services);
    yield race([delay(intervalMs), take(foregroundEvents)]);
  }
}
