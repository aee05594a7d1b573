import {createAction, createSlice} from '@reduxjs/toolkit';

/** `{title, blocks}`: prints receipt blocks. Like the next two, it does nothing without a printer. */
export const printRequested = createAction('printing/printRequested');
export const drawerOpenRequested = createAction('printing/drawerOpenRequested');
/** `{orderId, refundId, hasCash}`: prints and opens the drawer as the printer's settings say. */
export const paymentCompleted = createAction('printing/paymentCompleted');

export const printingSlice = createSlice({
  name: 'printing',
  initialState: {},
  reducers: {},
});
