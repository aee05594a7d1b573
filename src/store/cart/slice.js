import {createSlice} from '@reduxjs/toolkit';

// PLACEHOLDER
export const cartSlice = createSlice({
  name: 'cart',
  initialState: {},
  reducers: {},
});
