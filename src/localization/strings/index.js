import backup from './backup';
import checkout from './checkout';
import common from './common';
import customers from './customers';
import deliveries from './deliveries';
import documents from './documents';
import firstRun from './firstRun';
import importing from './importing';
import inventory from './inventory';
import labels from './labels';
import login from './login';
import mail from './mail';
import navigation from './navigation';
import orders from './orders';
import payment from './payment';
import printers from './printers';
import productEntry from './productEntry';
import promotions from './promotions';
import receipt from './receipt';
import records from './records';
import register from './register';
import reports from './reports';
import review from './review';
import scanner from './scanner';
import settings from './settings';
import shifts from './shifts';
import staff from './staff';
import stockCounts from './stockCounts';
import suppliers from './suppliers';
import sync from './sync';

/** By feature: `{en, de}`. The `errors` of all features share one namespace, keyed by error code. */
export const FEATURE_STRINGS = {
  backup,
  checkout,
  common,
  customers,
  deliveries,
  documents,
  firstRun,
  importing,
  inventory,
  labels,
  login,
  mail,
  navigation,
  orders,
  payment,
  printers,
  productEntry,
  promotions,
  receipt,
  records,
  register,
  reports,
  review,
  scanner,
  settings,
  shifts,
  staff,
  stockCounts,
  suppliers,
  sync,
};
