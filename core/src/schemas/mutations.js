import {z} from 'zod';
import {idField, timestampField} from './fields.js';
import {LEDGER_SCHEMAS} from './ledger.js';
import {RECORD_SCHEMAS} from './records.js';

export const TABLE_SCHEMAS = {...RECORD_SCHEMAS, ...LEDGER_SCHEMAS};
export const RECORD_TABLES = Object.keys(RECORD_SCHEMAS);
export const LEDGER_TABLES = Object.keys(LEDGER_SCHEMAS);

/** The synced columns of each table, in schema order. */
export const TABLE_COLUMNS = Object.fromEntries(
  Object.entries(TABLE_SCHEMAS).map(([table, schema]) => [
    table,
    Object.keys(schema.shape),
  ]),
);

const ORDER_TABLES = ['orders', 'orderLines'];
const EFFECT_TABLES = ['stockMoves', 'giftCardEntries'];
const SETTLEMENT_TABLES = ['settlements', 'payments', ...EFFECT_TABLES];
const REFUND_TABLES = ['refunds', 'refundLines'];

/** Each user action with the permission that it needs and the tables that it may write. */
export const MUTATION_TYPES = {
  sale: {permission: 'sell', tables: [...ORDER_TABLES, ...SETTLEMENT_TABLES]},
  invoice: {permission: 'sell', tables: ORDER_TABLES},
  invoicePayment: {permission: 'sell', tables: SETTLEMENT_TABLES},
  noSale: {permission: 'sell', tables: ['noSaleEvents']},
  parkedSale: {permission: 'sell', tables: ['parkedSales']},
  refund: {
    permission: 'refund',
    tables: [...REFUND_TABLES, 'payments', ...EFFECT_TABLES],
  },
  exchange: {
    permission: 'refund',
    tables: [...ORDER_TABLES, ...REFUND_TABLES, ...SETTLEMENT_TABLES],
  },
  trash: {
    permission: 'trashOrder',
    tables: ['trashRecords', 'cashMovements', ...EFFECT_TABLES],
  },
  shiftOpening: {permission: 'runShift', tables: ['shifts']},
  cashMovement: {permission: 'runShift', tables: ['cashMovements']},
  shiftClosing: {permission: 'runShift', tables: ['shiftClosings']},
  newCustomer: {permission: 'addCustomer', tables: ['customers']},
  customer: {permission: 'editCustomers', tables: ['customers']},
  product: {
    permission: 'manageProducts',
    tables: ['products', 'productPhotos', 'stockMoves'],
  },
  category: {permission: 'manageProducts', tables: ['categories', 'products']},
  delivery: {
    permission: 'manageStock',
    tables: ['deliveries', 'deliveryLines', 'products', 'stockMoves'],
  },
  stockCount: {
    permission: 'manageStock',
    tables: ['stockCounts', 'stockCountLines', 'stockMoves'],
  },
  reviewResolution: {
    permission: 'resolveReviews',
    tables: ['reviewResolutions'],
  },
  setup: {
    permission: 'manageSettings',
    tables: ['stores', 'locations', 'users'],
  },
  store: {permission: 'manageSettings', tables: ['stores']},
  user: {permission: 'manageUsers', tables: ['users']},
  location: {permission: 'manageLocations', tables: ['locations']},
  supplier: {permission: 'manageSuppliers', tables: ['suppliers']},
  discount: {permission: 'managePromotions', tables: ['discounts']},
  promoCode: {permission: 'managePromotions', tables: ['promoCodes']},
  giftCard: {
    permission: 'managePromotions',
    tables: ['giftCards', 'giftCardEntries', 'payments'],
  },
  import: {
    permission: 'transferData',
    tables: ['products', 'categories', 'suppliers', 'customers', 'stockMoves'],
  },
  // Written by a host that reconciles conflicting actions.
  correction: {permission: 'resolveReviews', tables: EFFECT_TABLES},
};

/** `wrapRows` takes and returns the schema of one type's `rows`. */
function createMutationSchema(wrapRows) {
  const typeSchemas = Object.entries(MUTATION_TYPES).map(([type, {tables}]) => {
    const rowFields = tables.map(table => [
      table,
      z.array(TABLE_SCHEMAS[table]).optional(),
    ]);
    return z.object({
      id: idField,
      type: z.literal(type),
      userId: idField,
      deviceId: idField,
      createdAt: timestampField,
      rows: wrapRows(z.strictObject(Object.fromEntries(rowFields))),
    });
  });
  return z.discriminatedUnion('type', typeSchemas);
}

/** One user action with all its rows: `rows` maps a table name to an array. */
export const mutationSchema = createMutationSchema(rowsSchema => rowsSchema);

/**
 * The same rules, several times faster for many mutations. Each type is compiled on
 * first use, which takes too long for a sale at the counter.
 */
export const bulkMutationSchema = z.lazy(() =>
  createMutationSchema(rowsSchema => z.lazy(() => z.compile(rowsSchema))),
);
