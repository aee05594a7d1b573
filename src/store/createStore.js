import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {runBackupSaga} from './backup/saga';
import {backupSlice} from './backup/slice';
import {loadCartState} from './cart/persistence';
import {runCartSaga} from './cart/saga';
import {cartSlice} from './cart/slice';
import {runPrintingSaga} from './printing/saga';
import {printingSlice} from './printing/slice';
import {runSessionSaga} from './session/saga';
import {sessionSlice} from './session/slice';
import {runSyncSaga} from './sync/saga';
import {syncSlice} from './sync/slice';

const SAGAS = [
  runBackupSaga,
  runCartSaga,
  runPrintingSaga,
  runSessionSaga,
  runSyncSaga,
];

/** Sagas read `services` from their context. Each is its own root task, so one that fails stops no other. */
export async function createStore(services) {
  const sagaMiddleware = createSagaMiddleware({context: {services}});
  const store = configureStore({
    reducer: combineSlices(
      backupSlice,
      cartSlice,
      printingSlice,
      sessionSlice,
      syncSlice,
    ),
    preloadedState: {cart: await loadCartState(services)},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: false}).concat(sagaMiddleware),
  });
  SAGAS.forEach(saga => sagaMiddleware.run(saga));
  return store;
}
