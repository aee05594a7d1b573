import {z} from 'zod';
import {hostField, portField} from '../networkFields';
import {COLUMNS_BY_PAPER} from './escPos';

export const PAPERS = Object.keys(COLUMNS_BY_PAPER);

export const DEFAULT_PRINTER = {
  host: '',
  port: 9100,
  paper: 'mm80',
  isAutoPrint: false,
  hasDrawer: false,
};

export const printerSchema = z.object({
  host: hostField,
  port: portField,
  paper: z.enum(PAPERS),
  isAutoPrint: z.boolean(),
  hasDrawer: z.boolean(),
});
