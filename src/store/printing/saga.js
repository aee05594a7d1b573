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
  takeLeading,
} from 'redux-saga/effects';
import {
  drawerOpenRequested,
  jobDropped,
  jobQueued,
  jobRemoved,
  jobsRestored,
  paymentCompleted,
  printerFailed,
  printerReached,
  printerRemoved,
  printRequested,
  queueCleared,
  retryRequested,
  selectPrintJobs,
} from './slice';

const RETRY_DELAYS_MS = [2000, 5000, 10000, 30000];
const QUEUE_CHANGES = [
  jobQueued,
  jobRemoved,
  jobDropped,
  queueCleared,
  printerRemoved,
].map(action => action.type);

/** Printing is optional, so a failed read or write here must end neither the saga nor a sale. */
function ignoreFailure(promise, fallbackValue) {
  return promise.catch(() => fallbackValue);
}

function* getPrinter({printing}) {
  return yield ignoreFailure(printing.getPrinter(), null);
}

function* queueJob(services, {payload: {title, blocks}}) {
  if (yield call(getPrinter, services)) {
    yield put(jobQueued({id: services.createId(), title, blocks}));
  }
}

/** A pulse is never retried: the drawer must not spring open later, unattended. */
function* openDrawer(services) {
  const printer = yield call(getPrinter, services);
  if (printer?.hasDrawer) {
    try {
      yield call(services.printing.openDrawer, {printer});
      yield put(printerReached());
    } catch {
      yield put(printerFailed());
    }
  }
}

function* handlePayment(services, {payload: {orderId, refundId, hasCash}}) {
  if (hasCash) {
    yield put(drawerOpenRequested());
  }
  const printer = yield call(getPrinter, services);
  if (printer?.isAutoPrint) {
    const receipt = yield ignoreFailure(
      services.receipts.getReceipt({orderId, refundId}),
    );
    yield put(receipt ? printRequested(receipt) : jobDropped());
  }
}

/** Returns false when the job stays queued for another attempt. */
function* printJob({printing}, job) {
  try {
    const printer = yield call(printing.getPrinter);
    if (!printer) {
      yield put(printerRemoved());
      return true;
    }
    yield call(printing.printBlocks, {printer, blocks: job.blocks});
    yield put(printerReached());
    yield put(jobRemoved(job.id));
    return true;
  } catch (error) {
    // Any other error would recur, and block the jobs behind this one.
    const isRetryable = error.code === 'printerUnreachable';
    yield put(isRetryable ? printerFailed() : jobDropped(job.id));
    return !isRetryable;
  }
}

function* processQueue(services) {
  let failureCount = 0;
  while (true) {
    const [job] = yield select(selectPrintJobs);
    if (!job) {
      failureCount = 0;
      yield take(jobQueued.type);
    } else if (yield call(printJob, services, job)) {
      failureCount = 0;
    } else {
      const delayIndex = Math.min(failureCount++, RETRY_DELAYS_MS.length - 1);
      yield race([
        delay(RETRY_DELAYS_MS[delayIndex]),
        take([jobQueued.type, retryRequested.type, printerReached.type]),
      ]);
    }
  }
}

function* saveQueue({printing}) {
  yield ignoreFailure(printing.saveQueue(yield select(selectPrintJobs)));
}

export function* runPrintingSaga() {
  const services = yield getContext('services');
  yield takeEvery(printRequested.type, queueJob, services);
  yield takeEvery(paymentCompleted.type, handlePayment, services);
  yield takeLeading(drawerOpenRequested.type, openDrawer, services);

  const savedJobs = yield ignoreFailure(services.printing.loadQueue(), []);
  yield put(jobsRestored(savedJobs));
  yield takeEvery(QUEUE_CHANGES, saveQueue, services);
  yield fork(processQueue, services);
}
