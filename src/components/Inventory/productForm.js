import {RECORD_INPUT_SCHEMAS, stockField} from '@tillwell/core';
import {z} from 'zod';

export const TAX_MODES = ['store', 'own', 'none'];

const NEW_PRODUCT = {
  name: '',
  sku: '',
  barcode: '',
  categoryId: null,
  supplierId: null,
  price: null,
  cost: null,
  taxable: true,
  taxRate: null,
  stock: null,
  reorderLevel: null,
  icon: null,
  photoId: null,
  photoUri: null,
};

export function getTaxMode({taxable, taxRate}) {
  if (!taxable) {
    return 'none';
  }
  return taxRate === null ? 'store' : 'own';
}

/** Returns the form's values for `product`, or for a new one that starts from `defaultValues`. */
export function createFormValues(product, defaultValues) {
  const values = {...NEW_PRODUCT, ...defaultValues, ...product};
  return {
    ...values,
    isPriceAsked: product?.price === null,
    taxMode: getTaxMode(values),
  };
}

/** An empty price or own rate becomes NaN, which the schema refuses; other empty numbers are 0. */
function convertFormValues({isPriceAsked, taxMode, ...values}) {
  return {
    ...values,
    price: isPriceAsked ? null : values.price ?? NaN,
    taxable: taxMode !== 'none',
    taxRate: taxMode === 'own' ? values.taxRate ?? NaN : null,
    cost: values.cost ?? 0,
    stock: values.stock ?? 0,
    reorderLevel: values.reorderLevel ?? 0,
  };
}

export const productFormSchema = z.preprocess(
  convertFormValues,
  RECORD_INPUT_SCHEMAS.products.extend({
    stock: stockField,
    photoUri: z.string().nullable(),
  }),
);
