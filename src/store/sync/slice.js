import {createAction, createSlice} from '@reduxjs/toolkit';
import {INITIAL_SYNC_STATUS} from 'services/sync/synchronize';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    syncStatusChanged: (state, {payload: status}) => status,
  },
  selectors: {selectSyncStatus: state => state},
});

/** The user `payload.userId`, or every user when it is null, must sign in again. */
export const sessionExpired = createAction('sync/sessionExpired');

export const {syncStatusChanged} = syncSlice.actions;
export const {selectSyncStatus} = syncSlice.selectors;
