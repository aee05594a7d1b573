import {groupBy, sortChronologically} from '../collections.js';
import {getMissingOrderEffects} from '../orders/effects.js';
import {calculateCountCorrection} from '../records/stockCounts.js';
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
  // Only forged rows give a delta beyond the schema's range, and no device could pull it.
  return success ? [data] : [];
}

function correctOrder(ledger, stamp) {
  const {orders, settlements, refunds, trashRecords} = ledger;
  if (orders.length === 0) {
    return [];
  }
  const events = [...orders, ...settlements, ...refunds, ...trashRecords];
  return createCorrection(
    {
      cause: sortChronologically(events).pop(),
      effects: getMissingOrderEffects(ledger),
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
