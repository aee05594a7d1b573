import {MINUTE_MS} from '@tillwell/core';
import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  delay,
  getContext,
  put,
  race,
  take,
  takeLatest,
} from 'redux-saga/effects';
import {activityDetected} from '../session/slice';
import {backupFailed, backupSucceeded} from './slice';

/** Lets the Register open first. */
export const START_DELAY_MS = 5000;
export const CHECK_INTERVAL_MS = MINUTE_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
/** Covers a tap from its touch to the end of what it draws. */
export const TOUCH_PAUSE_MS = 1000;

/** Returns a function whose result, awaited, ends once the screen has not been touched for TOUCH_PAUSE_MS. */
function* watchTouches() {
  let pause = null;
  let endPause;
  yield takeLatest(activityDetected.type, function* extendPause() {
    pause ??= new Promise(resolve => {
      endPause = resolve;
    });
    yield delay(TOUCH_PAUSE_MS);
    pause = null;
    endPause();
  });
  return () => pause;
}

/** Returns the time until the next attempt. */
function* attemptDailyBackup(services, waitBeforePage) {
  try {
    yield call(services.backup.ensureDailyBackup, {waitBeforePage});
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
  const waitBeforePage = yield* watchTouches();
  yield delay(START_DELAY_MS);
  for (;;) {
    const intervalMs = yield call(attemptDailyBackup, services, waitBeforePage);
    yield race([delay(intervalMs), take(foregroundEvents)]);
  }
}
