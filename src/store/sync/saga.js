import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {selectIsPaying} from '../cart/slice';
import {locked, selectUserId, signedIn} from '../session/slice';
import {sessionExpired, syncStatusChanged} from './slice';

export const POLL_INTERVAL_MS = 3000;
export const FIRST_RETRY_MS = 1000;
export const MAX_RETRY_MS = 15_000;

export function getRoundDelayMs(failureCount) {
  return failureCount === 0
    ? POLL_INTERVAL_MS
    : Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), MAX_RETRY_MS);
}

/** Keeps the latest event, so one that arrives during a round starts another. */
function createLatestChannel(subscribe) {
  return eventChannel(subscribe, buffers.sliding(1));
}

/** Emits on this device's own commits and on foreground, but not on what a round stores. */
function createWakeChannel({changes, platform}) {
  return createLatestChannel(emit => {
    const unsubscribers = [
      changes.subscribe(({origin}) => origin !== 'remote' && emit(true)),
      platform.appState.subscribeToForeground(() => emit(true)),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  });
}

function* runSyncLoop(services) {
  const wakeChannel = createWakeChannel(services);
  let failureCount = 0;
  while (true) {
    const status = yield call(services.sync.synchronize);
    failureCount = status?.error ? failureCount + 1 : 0;
    yield status
      ? race([take(wakeChannel), delay(getRoundDelayMs(failureCount))])
      : take(wakeChannel);
  }
}

/** For work that the next event repeats anyway, and whose failure must not end the loop. */
function callIgnoringFailure(task, request) {
  return call(() => task(request).catch(() => {}));
}

/** A round may wait 8 s for a dead host, and the count must not. */
function* trackQueuedCount(services) {
  const channel = createWakeChannel(services);
  while (true) {
    yield callIgnoringFailure(services.sync.refreshQueuedCount);
    yield take(channel);
  }
}

function* keepListening({host, platform}) {
  const channel = createLatestChannel(emit =>
    platform.appState.subscribeToForeground(() => emit(true)),
  );
  while (true) {
    yield callIgnoringFailure(host.refreshListener, {shouldRestart: true});
    yield take(channel);
  }
}

function* lockAfterPayment({payload: {userId}}) {
  while (yield select(selectIsPaying)) {
    yield take('*');
  }
  if (userId === null || userId === (yield select(selectUserId))) {
    yield put(locked());
  }
}

function* dispatchEvents(subscribe, createEventAction) {
  const channel = eventChannel(subscribe, buffers.expanding());
  while (true) {
    yield put(createEventAction(yield take(channel)));
  }
}

export function* runSyncSaga() {
  const services = yield getContext('services');
  const {subscribeToStatus, subscribeToSessionExpiry} = services.sync;
  yield fork(dispatchEvents, subscribeToStatus, syncStatusChanged);
  yield fork(dispatchEvents, subscribeToSessionExpiry, sessionExpired);
  yield takeEvery(sessionExpired.match, lockAfterPayment);
  yield takeEvery(signedIn.match, function* refreshRejections({payload}) {
    yield callIgnoringFailure(services.sync.refreshRejections, {
      actorId: payload,
    });
  });
  yield fork(keepListening, services);
  yield fork(trackQueuedCount, services);
  yield fork(runSyncLoop, services);
}
