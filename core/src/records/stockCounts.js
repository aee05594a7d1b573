import {sortChronologically, sumBy} from '../collections.js';

/*
 * An "adjustment" is a move that sets a product's stock at one location (it has
 * `countedQuantity`) or a host's correction of such moves. Each setting move
 * stores `adjustmentTotal`: the sum of the adjustments that its device knew,
 * its own included. A host that holds a different sum knows that two devices
 * set the stock unaware of each other.
 */

function getLatestCount(adjustments) {
  return sortChronologically(
    adjustments.filter(move => move.countedQuantity !== null),
  ).pop();
}

/** Returns the fields of the move that sets the stock to `countedQuantity`. */
export function calculateStockSetting({
  stock,
  countedQuantity,
  adjustments,
  now,
}) {
  const delta = countedQuantity - stock;
  return {
    delta,
    countedQuantity,
    adjustmentTotal: sumBy(adjustments, move => move.delta) + delta,
    createdAt: Math.max(now, (getLatestCount(adjustments)?.createdAt ?? 0) + 1),
  };
}

/** Returns the delta that makes the latest count hold, or 0 when it does. */
export function calculateCountCorrection(adjustments) {
  const latestCount = getLatestCount(adjustments);
  return latestCount
    ? latestCount.adjustmentTotal - sumBy(adjustments, move => move.delta)
    : 0;
}
