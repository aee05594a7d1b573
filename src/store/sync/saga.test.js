import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {createSyncedShop} from 'test/sync/createSyncedShop';
import {createNetworkError} from 'test/sync/memoryNetwork';
import {selectUserId, sessionSlice, signedIn} from '../session/slice';
import {
  FIRST_RETRY_MS,
  getRoundDelayMs,
  MAX_RETRY_MS,
  POLL_INTERVAL_MS,
  runSyncSaga,
} from './saga';
import {selectSyncStatus, sessionExpired, syncSlice} from './slice';

let shop;
let client;
let product;
let store;
let task;

/** Stands in for the cart, of which the saga reads only `isPaying`. */
const reduceCart = (
  state = {isPaying: false},
  {isPaying = state.isPaying},
) => ({isPaying});

beforeEach(async () => {
  jest.useFakeTimers();
  shop = await createSyncedShop();
  product = await shop.host.addProduct({stock: 10});
  client = await shop.addClient();
  const middleware = createSagaMiddleware({
    context: {services: client.services},
  });
  store = configureStore({
    reducer: combineSlices(sessionSlice, syncSlice, {cart: reduceCart}),
    middleware: () => [middleware],
  });
  task = middleware.run(runSyncSaga);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  task.cancel();
  jest.useRealTimers();
});

async function sellOffline() {
  shop.network.intercept = () => Promise.reject(createNetworkError());
  await client.sell([{product}]);
  await jest.advanceTimersByTimeAsync(0);
  shop.network.intercept = null;
}

test('a sale is pushed at once', async () => {
  await client.sell([{product}]);

  await jest.advanceTimersByTimeAsync(0);

  expect(await shop.host.getStock(product)).toBe(9);
});

test("another register's sale arrives with the next poll", async () => {
  await shop.host.sell([{product}]);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(await client.getStock(product)).toBe(9);
});

test('a failed round shows the number waiting and is retried', async () => {
  await sellOffline();
  expect(selectSyncStatus(store.getState())).toMatchObject({
    connection: 'offline',
    queuedCount: 1,
  });

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);

  expect(selectSyncStatus(store.getState())).toMatchObject({
    connection: 'online',
    queuedCount: 0,
  });
});

test('coming to the foreground retries without waiting', async () => {
  await sellOffline();

  client.platform.appState.emitForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(await shop.host.getStock(product)).toBe(9);
});

test('the delay doubles with each failure, up to its limit', () => {
  expect([1, 2, 3, 5000].map(getRoundDelayMs)).toEqual([
    1000,
    2000,
    4000,
    MAX_RETRY_MS,
  ]);
});

test('an expired session locks the app only after the payment in progress', () => {
  store.dispatch(signedIn(client.ownerId));
  store.dispatch({type: 'payment', isPaying: true});
  store.dispatch(sessionExpired({userId: client.ownerId}));
  expect(selectUserId(store.getState())).toBe(client.ownerId);

  store.dispatch({type: 'payment', isPaying: false});

  expect(selectUserId(store.getState())).toBeNull();
});

test("another user's expired session locks nothing", () => {
  store.dispatch(signedIn(client.ownerId));

  store.dispatch(sessionExpired({userId: shop.userIds.manager}));

  expect(selectUserId(store.getState())).toBe(client.ownerId);
});
