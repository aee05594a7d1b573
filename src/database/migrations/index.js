import {INDEX_STATEMENTS} from './indexes';
import {DEVICE_STATEMENTS} from './initial/device';
import {ORDER_STATEMENTS} from './initial/orders';
import {RECORD_STATEMENTS} from './initial/records';
import {REPORT_STATEMENTS} from './initial/reports';
import {SHIFT_STATEMENTS} from './initial/shifts';
import {STOCK_STATEMENTS} from './initial/stock';
import {SYNC_STATEMENTS} from './initial/sync';

/** Migration N takes the database to `user_version` N. Never edit a released one. */
export const MIGRATIONS = [
  [
    ...DEVICE_STATEMENTS,
    ...RECORD_STATEMENTS,
    ...ORDER_STATEMENTS,
    ...STOCK_STATEMENTS,
    ...SHIFT_STATEMENTS,
    ...REPORT_STATEMENTS,
    ...SYNC_STATEMENTS,
  ],
  INDEX_STATEMENTS,
];
