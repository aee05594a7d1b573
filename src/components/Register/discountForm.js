import {amountField, percentField, quantityField} from '@tillwell/core';
import {z} from 'zod';

/* The form values of a discount: a saved one (`savedDiscount`), or a typed `percent` or `amount`. */

const DISCOUNT_VARIANTS = [
  z.object({kind: z.literal('percent'), percent: percentField.nullable()}),
  z.object({kind: z.literal('amount'), amount: amountField.nullable()}),
];

function createDiscountSchema(extraFields) {
  return z.discriminatedUnion(
    'kind',
    DISCOUNT_VARIANTS.map(variant =>
      variant.extend({savedDiscount: z.any(), ...extraFields}),
    ),
  );
}

export const orderDiscountSchema = createDiscountSchema({});
export const lineSchema = createDiscountSchema({
  qty: quantityField,
  unitPrice: amountField,
});

export function createDiscountValues(discount) {
  const values = {
    savedDiscount: null,
    kind: 'percent',
    percent: null,
    amount: null,
  };
  if (discount?.discountId) {
    return {...values, savedDiscount: discount};
  }
  return discount
    ? {...values, kind: discount.kind, [discount.kind]: discount.value}
    : values;
}

/** Returns null for an empty or zero discount. */
export function readDiscountValues({savedDiscount, kind, ...values}) {
  return savedDiscount ?? (values[kind] ? {kind, value: values[kind]} : null);
}
