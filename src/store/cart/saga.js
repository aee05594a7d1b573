import {buffers, eventChannel} from 'redux-saga';
import {
  actionChannel,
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
import {saveCartState} from './persistence';
import {createReferenceRequest} from './references';
import {
  cartRefreshed,
  cartRefreshRequested,
  cartSlice,
  EMPTY_SALE,
  exchangeStarted,
  lineRestored,
  orderIdAssigned,
  paymentOpened,
  saleResumed,
  selectSale,
} from './slice';

const REFRESH_TRIGGERS = [
  cartRefreshRequested,
  exchangeStarted,
  lineRestored,
  paymentOpened,
  saleResumed,
].map(actionCreator => actionCreator.type);

const isCartAction = ({type}) => type.startsWith(`${cartSlice.name}/`);

/** A failed step is repeated at the next trigger, and checkout verifies the cart regardless. */
async function ignoreFailure(promise) {
  return (await Promise.allSettled([promise]))[0].value;
}

function* assignOrderId({createId}) {
  const {orderId, lines} = yield select(selectSale);
  if (orderId === null && lines.length > 0) {
    yield put(orderIdAssigned(createId()));
  }
}

/** Writes one at a time and always the newest state, so no write overtakes another. */
function* persistCart(services) {
  const actions = yield actionChannel(isCartAction, buffers.sliding(1));
  let savedState = yield select(cartSlice.selectSlice);
  while (true) {
    yield take(actions);
    const state = yield select(cartSlice.selectSlice);
    if (state !== savedState) {
      yield call(ignoreFailure, saveCartState(services, state));
      savedState = state;
    }
  }
}

/** Follows changes of the prices, tax rates, stock and discounts that the cart has copied. */
function* refreshCart({changes, sales}) {
  const commits = eventChannel(changes.subscribe, buffers.sliding(1));
  const requests = yield actionChannel(REFRESH_TRIGGERS, buffers.sliding(1));
  while (true) {
    yield race([take(commits), take(requests)]);
    // A checkout clears its cart just after its commit, which leaves nothing to read.
    yield delay(0);
    const sale = yield select(selectSale);
    const references =
      sale !== EMPTY_SALE &&
      (yield call(
        ignoreFailure,
        sales.getCartReferences(createReferenceRequest(sale)),
      ));
    if (references) {
      yield put(cartRefreshed(references));
    }
  }
}

export function* runCartSaga() {
  const services = yield getContext('services');
  yield takeEvery(isCartAction, assignOrderId, services);
  yield fork(persistCart, services);
  yield fork(refreshCart, services);
  yield call(assignOrderId, services);
}
