import {createAction, createSlice} from '@reduxjs/toolkit';

export const MAX_JOB_COUNT = 20;

/** `{title, blocks}`: prints receipt blocks. Like the next two, it does nothing without a printer. */
export const printRequested = createAction('printing/printRequested');
export const drawerOpenRequested = createAction('printing/drawerOpenRequested');
/** `{orderId, refundId, hasCash}`: prints and opens the drawer as the printer's settings say. */
export const paymentCompleted = createAction('printing/paymentCompleted');
/** Ends the wait before the next attempt. */
export const retryRequested = createAction('printing/retryRequested');

const initialState = {
  /** `{id, title, blocks}`, oldest first. */
  jobs: [],
  /** Jobs that left the queue unprinted, until the user has seen the number. */
  droppedCount: 0,
  isOffline: false,
};

/** A full queue drops its oldest jobs: the customer at the counter comes first, and Orders can reprint. */
function setJobs(state, jobs) {
  state.droppedCount += Math.max(0, jobs.length - MAX_JOB_COUNT);
  state.jobs = jobs.slice(-MAX_JOB_COUNT);
}

function removeJob(state, jobId) {
  state.jobs = state.jobs.filter(job => job.id !== jobId);
}

export const printingSlice = createSlice({
  name: 'printing',
  initialState,
  reducers: {
    jobsRestored: (state, {payload}) =>
      setJobs(state, [...payload, ...state.jobs]),
    jobQueued: (state, {payload}) => setJobs(state, [...state.jobs, payload]),
    jobRemoved: (state, {payload}) => removeJob(state, payload),
    jobDropped(state, {payload}) {
      removeJob(state, payload);
      state.droppedCount += 1;
    },
    droppedJobsSeen(state) {
      state.droppedCount = 0;
    },
    queueCleared(state) {
      state.jobs = [];
    },
    printerRemoved: () => initialState,
    printerReached(state) {
      state.isOffline = false;
    },
    printerFailed(state) {
      state.isOffline = true;
    },
  },
});

export const {
  droppedJobsSeen,
  jobDropped,
  jobQueued,
  jobRemoved,
  jobsRestored,
  printerFailed,
  printerReached,
  printerRemoved,
  queueCleared,
} = printingSlice.actions;

export const selectPrinting = printingSlice.selectSlice;
export const selectPrintJobs = state => selectPrinting(state).jobs;
