/* Builds valid mutations as a register would, without the app. */
import {pbkdf2Sync, randomBytes} from 'node:crypto';
import {
  calculateTotals,
  createIdGenerator,
  formatPinHash,
  getMissingOrderEffects,
  mergeLedgers,
  mutationSchema,
  PIN_HASH_ITERATIONS,
  sumBy,
} from '@tillwell/core';

// Before the clock of any host under test, so that no version is clamped.
const CREATED_AT = Date.UTC(2024, 0, 1);
const LOCATION_ID = 'location';
const DEFAULT_ITEMS = [{productId: 'product', qty: 3, unitPrice: 500}];

export const createId = createIdGenerator({
  getTime: Date.now,
  getRandomBytes: randomBytes,
});

export function hashPin(pin) {
  const iterations = PIN_HASH_ITERATIONS;
  const salt = randomBytes(16).toString('hex');
  const digest = pbkdf2Sync(pin, salt, iterations, 32, 'sha256');
  return formatPinHash({iterations, salt, digest: digest.toString('hex')});
}

/** Returns builders of the mutations of one user at one device. */
export function createMutationFactory({deviceId, userId, registerNumber = 1}) {
  let orderCount = 0;

  const createEvent = fields => ({
    id: createId(),
    userId,
    locationId: LOCATION_ID,
    createdAt: CREATED_AT,
    utcOffset: 0,
    registerNumber,
    ...fields,
  });

  const createRecord = fields => ({
    id: createId(),
    updatedAt: CREATED_AT,
    ...fields,
    deviceId,
  });

  function createMutation(type, rows) {
    return mutationSchema.parse({
      id: createId(),
      type,
      userId,
      deviceId,
      createdAt: CREATED_AT,
      rows: Object.fromEntries(
        Object.entries(rows).filter(([, tableRows]) => tableRows.length > 0),
      ),
    });
  }

  function createOrderRows(items) {
    const lines = items.map(item => ({taxRate: 19, ...item}));
    const totals = calculateTotals({lines, isTaxInclusive: true});
    orderCount += 1;
    const order = createEvent({
      ...totals,
      number: orderCount,
      printedNumber: `${registerNumber}-${orderCount}`,
      isTaxInclusive: true,
    });
    const orderLines = lines.map((line, lineIndex) => ({
      id: createId(),
      orderId: order.id,
      lineIndex,
      nameSnapshot: `Product ${lineIndex}`,
      unitCost: 0,
      ...line,
      ...totals.lines[lineIndex],
    }));
    return {orders: [order], orderLines};
  }

  function createCashPayment(kind, source, amount) {
    const {id: sourceId, orderId} = source;
    return createEvent({kind, sourceId, orderId, method: 'cash', amount});
  }

  /** Adds the stock moves that `rows` cause on top of `earlierRows`. */
  function addStockMoves(rows, earlierRows, reason) {
    const ledger = mergeLedgers(earlierRows, rows);
    const orderId = ledger.orders[0].id;
    const stockMoves = getMissingOrderEffects(ledger).stockMoves.map(move =>
      createEvent({...move, orderId, reason}),
    );
    return {...rows, stockMoves};
  }

  function createSettlementRows(orderRows) {
    const [order] = orderRows.orders;
    const settlement = createEvent({orderId: order.id});
    const payments = [createCashPayment('sale', settlement, order.total)];
    return addStockMoves(
      {settlements: [settlement], payments},
      orderRows,
      'sale',
    );
  }

  return {
    createRecord,
    createMutation,

    /** `items` are `{productId, qty, unitPrice}`. */
    createSale(items = DEFAULT_ITEMS) {
      const orderRows = createOrderRows(items);
      return createMutation('sale', {
        ...orderRows,
        ...createSettlementRows(orderRows),
      });
    },

    createInvoice: (items = DEFAULT_ITEMS) =>
      createMutation('invoice', createOrderRows(items)),

    createInvoicePayment: invoice =>
      createMutation('invoicePayment', createSettlementRows(invoice.rows)),

    /** Refunds all of `sale` in cash. */
    createRefund({rows}) {
      const {id: orderId, tax} = rows.orders[0];
      const total = sumBy(rows.orderLines, line => line.total);
      const refund = createEvent({orderId, tax, total});
      const refundRows = {
        refunds: [refund],
        refundLines: rows.orderLines.map(line => ({
          ...line,
          id: createId(),
          refundId: refund.id,
          orderLineId: line.id,
          isDamaged: false,
        })),
        payments: [createCashPayment('refund', refund, -total)],
      };
      return createMutation(
        'refund',
        addStockMoves(refundRows, rows, 'refund'),
      );
    },

    createTrash({rows}) {
      const trashRecords = [createEvent({orderId: rows.orders[0].id})];
      return createMutation(
        'trash',
        addStockMoves({trashRecords}, rows, 'trash'),
      );
    },

    /** Sets the stock of a product that this device has never seen counted. */
    createStockSetting: ({productId, countedQuantity, createdAt}) =>
      createMutation('product', {
        stockMoves: [
          createEvent({
            productId,
            reason: 'adjust',
            delta: countedQuantity,
            countedQuantity,
            adjustmentTotal: countedQuantity,
            createdAt,
          }),
        ],
      }),

    createProductEdit: fields =>
      createMutation('product', {
        products: [createRecord({name: 'Tea', price: 500, ...fields})],
      }),

    createUserEdit: fields =>
      createMutation('user', {users: [createRecord(fields)]}),
  };
}
