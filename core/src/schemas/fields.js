import {z} from 'zod';
import {MAX_AMOUNT} from '../money/decimalText.js';

// The messages are error codes, which the app translates.

export const MAX_QUANTITY = 999_999;
export const MAX_STOCK = 999_999_999;
export const MAX_NAME_LENGTH = 200;
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

// PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

export function createTextField(maxLength) {
  return z
    .string('required')
    .trim()
    .max(maxLength, 'tooLong')
    .regex(STORABLE_TEXT_PATTERN, 'invalidCharacter');
}

export function makeOptional(field) {
  return field.nullable().default(null);
}

export const idField = z
  .string('required')
  .regex(/^[\w:.-]{1,80}$/, 'required');
export const optionalIdField = makeOptional(idField);
export const nameField = createTextField(MAX_NAME_LENGTH).min(1, 'required');
export const shortTextField = createTextField(MAX_NAME_LENGTH).default('');
export const longTextField = createTextField(1000).default('');
export const emailField = createTextField(254)
  .regex(/^$|^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;"]+$/, 'invalidEmail')
  .default('');
export const codeField = z
  .string('required')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9_-]{3,32}$/, 'invalidCode');
export const pinField = z.string('invalidPin').regex(/^\d{4,6}$/, 'invalidPin');

export const signedAmountField = z
  .int('invalidAmount')
  .min(-MAX_AMOUNT, 'amountTooLarge')
  .max(MAX_AMOUNT, 'amountTooLarge');
export const amountField = signedAmountField.min(0, 'invalidAmount');
export const positiveAmountField = signedAmountField.min(1, 'invalidAmount');
export const percentField = z
  .number('invalidPercent')
  .min(0, 'invalidPercent')
  .max(100, 'invalidPercent');
export const quantityField = z
  .int('invalidQuantity')
  .min(1, 'invalidQuantity')
  .max(MAX_QUANTITY, 'invalidQuantity');
export const stockField = z
  .int('invalidInteger')
  .min(-MAX_STOCK, 'invalidInteger')
  .max(MAX_STOCK, 'invalidInteger');
export const countField = stockField.min(0, 'invalidInteger');
export const stockDeltaField = z
  .int()
  .min(-2 * MAX_STOCK)
  .max(2 * MAX_STOCK);

export const timestampField = z.int().min(0).max(MAX_TIMESTAMP);
export const utcOffsetField = z
  .int()
  .min(-24 * 60)
  .max(24 * 60);
export const dateField = z.iso.date('invalidDate');
export const discountKindField = z.enum(['percent', 'amount']);
export const discountValueField = z
  .number('invalidAmount')
  .min(0, 'invalidAmount')
  .max(MAX_AMOUNT, 'amountTooLarge');

export function isValidDiscount({kind, value}) {
  return kind === 'percent' ? value <= 100 : Number.isInteger(value);
}
