import {
  amountField,
  countField,
  longTextField,
  MAX_QUANTITY,
  nameField,
  positiveAmountField,
  sumBy,
} from '@tillwell/core';
import {z} from 'zod';

export const shiftOpeningSchema = z.object({openingFloat: amountField});

export const cashMovementSchema = z.object({
  amount: positiveAmountField,
  reason: nameField,
});

/** `counts` holds the pieces of each denomination; `otherAmount` is cash that was counted as one sum. */
export const cashCountSchema = z.object({
  counts: z.array(
    z.object({
      denomination: positiveAmountField,
      count: countField.max(MAX_QUANTITY, 'invalidInteger').nullable(),
    }),
  ),
  otherAmount: amountField.nullable().default(null),
  note: longTextField,
});

/** An empty or unreadable field counts as 0. */
export function sumCashCount({counts, otherAmount}) {
  return (
    sumBy(counts, ({denomination, count}) => denomination * (count || 0)) +
    (otherAmount || 0)
  );
}
