import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {userId: null},
  reducers: {
    signedIn(state, {payload: userId}) {
      state.userId = userId;
    },
    locked(state) {
      state.userId = null;
    },
    /** Restarts the saga's auto-lock timeout. */
    activityDetected() {},
  },
  selectors: {selectUserId: state => state.userId},
});

export const {activityDetected, signedIn, locked} = sessionSlice.actions;
export const {selectUserId} = sessionSlice.selectors;
