import {sumBy} from '../collections.js';
import {idField, timestampField} from '../schemas/fields.js';
import {MUTATION_TYPES} from '../schemas/mutations.js';

/** A valid mutation has 4 levels. Thousands would overflow the stack of JSON.stringify. */
const MAX_KEPT_DEPTH = 8;

function limitDepth(value, depth) {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth === 0) {
    return null;
  }
  const limitChild = child => limitDepth(child, depth - 1);
  return Array.isArray(value)
    ? value.map(limitChild)
    : Object.fromEntries(
        Object.entries(value).map(([key, child]) => [key, limitChild(child)]),
      );
}

/** Returns what the money rows of a parsed mutation come to, or null when it has none. */
export function getMutationAmount({rows}) {
  const moneyRows = [rows.payments, rows.cashMovements, rows.orders].find(
    tableRows => tableRows?.length > 0,
  );
  const amount = moneyRows && sumBy(moneyRows, row => row.amount ?? row.total);
  return Number.isSafeInteger(amount) ? amount : null;
}

/** Describes an entry of parsePushBatch with the result that it received. */
export function createRejection({input, mutation}, result, {deviceId, now}) {
  return {
    message: '',
    ...result,
    deviceId,
    type: Object.keys(MUTATION_TYPES).find(type => type === input.type) ?? null,
    userId: idField.safeParse(input.userId).data ?? null,
    amount: mutation ? getMutationAmount(mutation) : null,
    createdAt: timestampField.safeParse(input.createdAt).data ?? now,
    rejectedAt: now,
    mutationJson: JSON.stringify(limitDepth(input, MAX_KEPT_DEPTH)),
  };
}
