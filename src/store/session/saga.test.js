import {MINUTE_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';
import {startSagaStore} from 'test/startSagaStore';
import {runSessionSaga} from './saga';
import {activityDetected, selectUserId, sessionSlice, signedIn} from './slice';

let shop;
let store;
const isLocked = () => selectUserId(store.getState()) === null;

async function setAutoLockMinutes(minutes) {
  await shop.services.preferences.setPreference('autoLockMinutes', minutes);
  await jest.advanceTimersByTimeAsync(0);
}

async function advanceMinutes(minutes) {
  shop.platform.clock.advance(minutes * MINUTE_MS);
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}

beforeEach(async () => {
  shop = await createTestShop();
  jest.useFakeTimers();
  store = startSagaStore({
    slice: sessionSlice,
    saga: runSessionSaga,
    services: shop.services,
  });
  store.dispatch(signedIn(shop.ownerId));
});

afterEach(() => {
  store.stop();
  jest.useRealTimers();
});

test('the session stays open while auto-lock is off', async () => {
  await advanceMinutes(600);

  expect(isLocked()).toBe(false);
});

describe('with a timeout of 5 minutes', () => {
  beforeEach(() => setAutoLockMinutes(5));

  test('the session locks after 5 idle minutes', async () => {
    await advanceMinutes(5);

    expect(isLocked()).toBe(true);
  });

  test('activity restarts the timeout', async () => {
    await advanceMinutes(4);
    store.dispatch(activityDetected());
    await advanceMinutes(4);

    expect(isLocked()).toBe(false);
  });

  test('a commit is no activity', async () => {
    await advanceMinutes(4);
    shop.services.changes.emit({origin: 'pulled'});
    await advanceMinutes(1);

    expect(isLocked()).toBe(true);
  });

  test('the touch that wakes a sleeping device locks it', () => {
    shop.platform.clock.advance(10 * MINUTE_MS);
    store.dispatch(activityDetected());

    expect(isLocked()).toBe(true);
  });

  test('the next session gets a full timeout', async () => {
    await advanceMinutes(5);
    store.dispatch(signedIn(shop.ownerId));
    await advanceMinutes(4);

    expect(isLocked()).toBe(false);
  });
});
