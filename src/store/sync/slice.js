import {createSlice} from '@reduxjs/toolkit';

// PLACEHOLDER
export const syncSlice = createSlice({
  name: 'sync',
  initialState: {},
  reducers: {},
});
