import {createSlice} from '@reduxjs/toolkit';

// PLACEHOLDER
export const backupSlice = createSlice({
  name: 'backup',
  initialState: {},
  reducers: {},
});
