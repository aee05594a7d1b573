import {z} from 'zod';
import {PAYMENT_METHODS} from '../orders/tenders.js';
import {
  amountField,
  countField,
  createTextField,
  dateField,
  discountKindField,
  discountValueField,
  idField,
  longTextField,
  makeOptional,
  nameField,
  optionalIdField,
  percentField,
  quantityField,
  shortTextField,
  signedAmountField,
  stockDeltaField,
  stockField,
  timestampField,
  utcOffsetField,
} from './fields.js';

export const MAX_PHOTO_LENGTH = 120_000;

const STOCK_MOVE_REASONS = [
  'sale',
  'refund',
  'trash',
  'adjust',
  'import',
  'delivery',
  'count',
  'order_correction',
  'count_correction',
];
const GIFT_CARD_ENTRY_REASONS = [
  'issue',
  'top_up',
  'sale',
  'refund',
  'trash',
  'order_correction',
];

/** Who did it, where and when. */
const EVENT_FIELDS = {
  id: idField,
  userId: idField,
  locationId: idField,
  createdAt: timestampField,
  utcOffset: utcOffsetField,
};

/** An event at a cash drawer; `shiftId` is null outside a shift. */
const DRAWER_EVENT_FIELDS = {
  ...EVENT_FIELDS,
  registerNumber: countField,
  shiftId: optionalIdField,
};

const optionalDiscountKind = makeOptional(discountKindField);
const optionalDiscountValue = makeOptional(discountValueField);

/** Immutable rows, by table. Each is inserted once and never updated. */
export const LEDGER_SCHEMAS = {
  orders: z.object({
    ...EVENT_FIELDS,
    registerNumber: countField,
    number: countField,
    printedNumber: nameField,
    customerId: optionalIdField,
    promoCodeId: optionalIdField,
    // Only an order that was saved as an invoice has a due date.
    dueDate: makeOptional(dateField),
    isTaxInclusive: z.boolean(),
    orderDiscountKind: optionalDiscountKind,
    orderDiscountValue: optionalDiscountValue,
    promoDiscountKind: optionalDiscountKind,
    promoDiscountValue: optionalDiscountValue,
    discountApproverId: optionalIdField,
    subtotal: amountField,
    discountTotal: amountField,
    tax: amountField,
    total: amountField,
  }),
  orderLines: z.object({
    id: idField,
    orderId: idField,
    lineIndex: countField,
    productId: idField,
    nameSnapshot: nameField,
    qty: quantityField,
    unitPrice: amountField,
    unitCost: amountField,
    taxRate: percentField,
    discountKind: optionalDiscountKind,
    discountValue: optionalDiscountValue,
    lineDiscount: amountField,
    orderDiscountShare: amountField,
    tax: amountField,
    total: amountField,
  }),
  // The moment an order was paid. A total of 0 has one, with no payments.
  settlements: z.object({...DRAWER_EVENT_FIELDS, orderId: idField}),
  payments: z.object({
    ...DRAWER_EVENT_FIELDS,
    kind: z.enum(['sale', 'refund', 'gift_card']),
    // The settlement, refund or gift card entry that this pays, by `kind`.
    sourceId: idField,
    orderId: optionalIdField,
    method: z.enum(PAYMENT_METHODS),
    // What the shop keeps, cash rounding included; negative for a refund.
    amount: signedAmountField,
    rounding: signedAmountField.default(0),
    tendered: makeOptional(amountField),
    giftCardId: optionalIdField,
  }),
  refunds: z.object({
    ...DRAWER_EVENT_FIELDS,
    orderId: idField,
    exchangeOrderId: optionalIdField,
    reason: shortTextField,
    tax: amountField,
    total: amountField,
  }),
  refundLines: z.object({
    id: idField,
    refundId: idField,
    orderId: idField,
    orderLineId: idField,
    productId: idField,
    qty: quantityField,
    isDamaged: z.boolean(),
    tax: amountField,
    total: amountField,
  }),
  trashRecords: z.object({
    ...DRAWER_EVENT_FIELDS,
    orderId: idField,
    reason: shortTextField,
  }),
  stockMoves: z.object({
    ...EVENT_FIELDS,
    productId: idField,
    delta: stockDeltaField,
    reason: z.enum(STOCK_MOVE_REASONS),
    orderId: optionalIdField,
    countedQuantity: makeOptional(stockField),
    adjustmentTotal: makeOptional(z.int()),
  }),
  giftCardEntries: z.object({
    ...EVENT_FIELDS,
    giftCardId: idField,
    delta: signedAmountField,
    reason: z.enum(GIFT_CARD_ENTRY_REASONS),
    orderId: optionalIdField,
  }),
  noSaleEvents: z.object({...DRAWER_EVENT_FIELDS, reason: shortTextField}),
  shifts: z.object({
    ...EVENT_FIELDS,
    registerNumber: countField,
    openingFloat: amountField,
  }),
  cashMovements: z.object({
    ...DRAWER_EVENT_FIELDS,
    kind: z.enum(['pay_in', 'pay_out', 'trash_return']),
    // Negative when cash leaves the drawer.
    amount: signedAmountField,
    reason: shortTextField,
    orderId: optionalIdField,
  }),
  shiftClosings: z.object({
    ...DRAWER_EVENT_FIELDS,
    shiftId: idField,
    number: countField,
    printedNumber: nameField,
    expectedCash: signedAmountField,
    countedCash: amountField,
    note: longTextField,
    // The closing report and the count by denomination, frozen at closing.
    reportJson: createTextField(200_000),
  }),
  deliveries: z.object({
    ...EVENT_FIELDS,
    supplierId: optionalIdField,
    reference: shortTextField,
  }),
  deliveryLines: z.object({
    id: idField,
    deliveryId: idField,
    productId: idField,
    nameSnapshot: nameField,
    qty: quantityField,
    unitCost: amountField,
  }),
  stockCounts: z.object({...EVENT_FIELDS, note: shortTextField}),
  stockCountLines: z.object({
    id: idField,
    stockCountId: idField,
    productId: idField,
    nameSnapshot: nameField,
    expectedQuantity: stockField,
    countedQuantity: countField,
    unitCost: amountField,
  }),
  productPhotos: z.object({
    id: idField,
    dataUri: z
      .string()
      .max(MAX_PHOTO_LENGTH, 'photoTooLarge')
      .regex(
        /^data:image\/(jpeg|png|webp);base64,[A-Za-z0-9+/=]+$/,
        'invalidPhoto',
      ),
  }),
  reviewResolutions: z.object({
    ...EVENT_FIELDS,
    reviewKey: nameField,
    note: longTextField,
  }),
};
