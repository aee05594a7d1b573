import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {userId: null, lastUserId: null},
  reducers: {
    signedIn(state, {payload: userId}) {
      state.userId = userId;
      state.lastUserId = userId;
    },
    locked(state) {
      state.userId = null;
    },
    /** Restarts the saga's auto-lock timeout. */
    activityDetected() {},
  },
  selectors: {
    selectUserId: state => state.userId,
    selectLastUserId: state => state.lastUserId,
  },
});

export const {activityDetected, signedIn, locked} = sessionSlice.actions;
export const {selectLastUserId, selectUserId} = sessionSlice.selectors;
