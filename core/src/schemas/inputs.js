import {z} from 'zod';
import {TENDER_METHODS} from '../orders/tenders.js';
import {
  amountField,
  discountKindField,
  discountValueField,
  idField,
  isValidDiscount,
  makeOptional,
  nameField,
  optionalIdField,
  pinField,
  quantityField,
} from './fields.js';
import {RECORD_INPUT_SCHEMAS} from './records.js';

export const MAX_CART_LINES = 2000;

export const setupSchema = RECORD_INPUT_SCHEMAS.stores
  .pick({
    name: true,
    currency: true,
    taxRate: true,
    isTaxInclusive: true,
    receiptLang: true,
    paperSize: true,
  })
  .extend({
    locationName: nameField,
    ownerName: nameField,
    pin: pinField,
    pinConfirmation: z.string(),
  })
  .refine(({pin, pinConfirmation}) => pin === pinConfirmation, {
    path: ['pinConfirmation'],
    error: 'pinMismatch',
  });

/** A saved discount carries its `discountId`; a typed one has none. */
const appliedDiscountSchema = z
  .object({
    kind: discountKindField,
    value: discountValueField,
    discountId: optionalIdField,
  })
  .refine(isValidDiscount, {path: ['value'], error: 'invalidDiscount'});

/** What checkout reads of a cart. `orderId` is chosen up front, so a retry creates no second order. */
export const cartSchema = z.object({
  orderId: idField,
  lines: z
    .array(
      z.object({
        productId: idField,
        qty: quantityField,
        unitPrice: amountField,
        discount: makeOptional(appliedDiscountSchema),
      }),
    )
    .min(1, 'emptyCart')
    .max(MAX_CART_LINES, 'tooManyLines'),
  orderDiscount: makeOptional(appliedDiscountSchema),
  promoCodeId: optionalIdField,
  customerId: optionalIdField,
  discountApproverId: optionalIdField,
});

export const tendersSchema = z.array(
  z
    .object({
      method: z.enum(TENDER_METHODS),
      amount: amountField,
      giftCardId: optionalIdField,
    })
    .refine(
      ({method, giftCardId}) =>
        (method === 'gift_card') === (giftCardId !== null),
      'giftCardNotValid',
    ),
);
