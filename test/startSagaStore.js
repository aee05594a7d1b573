import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

/** Runs one feature's `slice` and `saga` on `services`. Call `stop` when the test ends. */
export function startSagaStore({slice, saga, services, initialState}) {
  const sagaMiddleware = createSagaMiddleware({context: {services}});
  const store = configureStore({
    reducer: combineSlices(slice),
    preloadedState: {[slice.name]: initialState},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: false}).concat(sagaMiddleware),
  });
  const task = sagaMiddleware.run(saga);
  return {...store, stop: () => task.cancel()};
}
