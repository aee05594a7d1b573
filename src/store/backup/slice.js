import {createSlice} from '@reduxjs/toolkit';

export const backupSlice = createSlice({
  name: 'backup',
  initialState: {hasFailed: false},
  reducers: {
    backupFailed(state) {
      state.hasFailed = true;
    },
    backupSucceeded(state) {
      state.hasFailed = false;
    },
  },
  selectors: {selectHasBackupFailed: state => state.hasFailed},
});

export const {backupFailed, backupSucceeded} = backupSlice.actions;
export const {selectHasBackupFailed} = backupSlice.selectors;
