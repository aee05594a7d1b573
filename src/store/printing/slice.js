import {createSlice} from '@reduxjs/toolkit';

// PLACEHOLDER
export const printingSlice = createSlice({
  name: 'printing',
  initialState: {},
  reducers: {},
});
