import {groupBy, sortChronologically} from '../collections.js';
import {MAX_AMOUNT} from '../money/decimalText.js';
import {getMissingOrderEffects} from '../orders/effects.js';
import {calculateCountCorrection} from '../records/stockCounts.js';
import {MAX_STOCK} from '../schemas/fields.js';
import {mutationSchema} from '../schemas/mutations.js';
import {addRowsToLedgers} from './ledgers.js';

const HOST_DEVICE_ID = 'host';

/** Attributes the rows of `effects` to whoever made `cause`, the latest row involved. */
function createCorrection({cause, effects, fields}, {now, createId}) {
  const {userId, locationId, utcOffset} = cause;
  const createRow = effect => ({
    id: createId(),
    userId,
    locationId,
    createdAt: now,
    utcOffset,
    ...fields,
    ...effect,
  });
  const {stockMoves, giftCardEntries = []} = effects;
  if (stockMoves.length + giftCardEntries.length === 0) {
    return [];
  }
  const {success, data} = mutationSchema.safeParse({
    id: createId(),
    type: 'correction',
    userId,
    deviceId: HOST_DEVICE_ID,
    createdAt: now,
    rows: {
      stockMoves: stockMoves.map(createRow),
      giftCardEntries: giftCardEntries.map(createRow),
    },
  });
  // Only a forged count gives a delta beyond the schema's range, and no device could pull it.
  return success ? [data] : [];
}

/** Several forged rows can add up to more than one row may hold, and must still be undone. */
function splitEffects(effects, maxDelta) {
  return effects.flatMap(effect => {
    const size = Math.abs(effect.delta);
    return Array.from({length: Math.ceil(size / maxDelta)}, (_, index) => ({
      ...effect,
      delta:
        Math.sign(effect.delta) * Math.min(maxDelta, size - index * maxDelta),
    }));
  });
}

function correctOrder(ledger, stamp) {
  const {orders, settlements, refunds, trashRecords} = ledger;
  if (orders.length === 0) {
    return [];
  }
  const events = [...orders, ...settlements, ...refunds, ...trashRecords];
  const {stockMoves, giftCardEntries} = getMissingOrderEffects(ledger);
  return createCorrection(
    {
      cause: sortChronologically(events).pop(),
      effects: {
        stockMoves: splitEffects(stockMoves, MAX_STOCK),
        giftCardEntries: splitEffects(giftCardEntries, MAX_AMOUNT),
      },
      fields: {orderId: orders[0].id, reason: 'order_correction'},
    },
    stamp,
  );
}

function correctCount(adjustments, stamp) {
  const cause = sortChronologically(adjustments).pop();
  const delta = calculateCountCorrection(adjustments);
  return createCorrection(
    {
      cause,
      effects: {stockMoves: delta === 0 ? [] : [{delta}]},
      fields: {productId: cause.productId, reason: 'count_correction'},
    },
    stamp,
  );
}

/**
 * Returns the mutations that bring orders and stock counts back to the rules.
 * `ledger` holds all rows of some orders by table, and `adjustments` all of some products.
 */
export function planCorrections({ledger, adjustments, now, createId}) {
  const stamp = {now, createId};
  const adjustmentGroups = groupBy(
    adjustments,
    move => `${move.productId}/${move.locationId}`,
  );
  return [
    ...[...addRowsToLedgers(new Map(), ledger).values()].flatMap(orderLedger =>
      correctOrder(orderLedger, stamp),
    ),
    ...[...adjustmentGroups.values()].flatMap(moves =>
      correctCount(moves, stamp),
    ),
  ];
}
