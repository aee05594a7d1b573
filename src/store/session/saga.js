import {MINUTE_MS} from '@tillwell/core';
import {buffers, eventChannel} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  getContext,
  put,
  race,
  take,
  takeLatest,
} from 'redux-saga/effects';
import {activityDetected, locked, signedIn} from './slice';

// Timers stop while a device sleeps, so the clock is polled instead.
const POLL_INTERVAL_MS = 2000;

/** Returns once nobody has used the app for `autoLockMinutes`; 0 disables the timeout. */
function* waitUntilIdle({changes, platform: {clock}, preferences}) {
  const commits = eventChannel(changes.subscribe, buffers.sliding(1));
  const activities = yield actionChannel(
    activityDetected.type,
    buffers.sliding(1),
  );
  const readTimeoutMs = async () =>
    (await preferences.getPreference('autoLockMinutes', 0)) * MINUTE_MS;
  try {
    let lastActivityTime = clock.getTime();
    let timeoutMs = yield call(readTimeoutMs);
    while (true) {
      const {activity, commit} = yield race({
        activity: take(activities),
        commit: take(commits),
        ...(timeoutMs > 0 && {poll: delay(POLL_INTERVAL_MS)}),
      });
      // Checked first, so the touch that wakes a device does not keep it unlocked.
      if (timeoutMs > 0 && clock.getTime() - lastActivityTime >= timeoutMs) {
        return;
      }
      if (activity) {
        lastActivityTime = clock.getTime();
      } else if (commit) {
        timeoutMs = yield call(readTimeoutMs);
      }
    }
  } finally {
    commits.close();
    activities.close();
  }
}

function* lockWhenIdle({type}) {
  if (type === signedIn.type) {
    yield call(waitUntilIdle, yield getContext('services'));
    yield put(locked());
  }
}

export function* runSessionSaga() {
  yield takeLatest([signedIn.type, locked.type], lockWhenIdle);
}
