import {
  DomainError,
  getMissingOrderEffects,
  groupBy,
  mergeLedgers,
  sumBy,
} from '@tillwell/core';
import {getDevice, getOpenShiftId} from 'database/repositories/device';
import {getOrderLedger} from 'database/repositories/orderLedgers';
import {findClosedShiftIds} from 'database/repositories/orders';
import {addEffectRows} from './effectRows';

const EXTERNAL_METHODS = ['card_external', 'check', 'other'];

function sumPayments(payments, methods) {
  return sumBy(payments, ({method, amount}) =>
    !methods || methods.includes(method) ? amount : 0,
  );
}

async function requireUntrashedLedger(executor, orderId) {
  const ledger = await getOrderLedger(executor, orderId);
  if (ledger.orders.length === 0 || ledger.trashRecords.length > 0) {
    throw new DomainError(
      'orderAlreadyTrashed',
      `Order ${orderId} is unknown or trashed`,
    );
  }
  return ledger;
}

/** Exchange credit is owed like cash, and nothing that a refund paid back is owed again. */
function calculateOwedCash(payments) {
  return Math.max(
    0,
    Math.min(
      sumPayments(payments, ['cash', 'exchange']),
      sumPayments(payments),
    ),
  );
}

/**
 * An open shift drops the payments of a trashed order. That is right when their
 * cash is what the customer is owed, which a closed shift, an exchange or a refund
 * by another method can prevent. Then the drawers stay as they are (`keptPayments`
 * are booked back), and the manager says whether `returnableCash` was handed back.
 */
async function planCashCorrection(executor, payments, currentShiftId) {
  const shiftIds = payments.map(({shiftId}) => shiftId).filter(Boolean);
  const closedShiftIds = await findClosedShiftIds(executor, shiftIds);
  const openPayments = payments.filter(
    ({method, shiftId}) =>
      method === 'cash' && shiftId && !closedShiftIds.has(shiftId),
  );
  const openCash = sumPayments(openPayments);
  const owedCash = calculateOwedCash(payments);
  const usesShifts = Boolean(currentShiftId) || shiftIds.length > 0;
  return !usesShifts || openCash === owedCash
    ? {droppedCash: openCash, keptPayments: [], returnableCash: 0}
    : {droppedCash: 0, keptPayments: openPayments, returnableCash: owedCash};
}

/** Returns one signed movement per shift whose expected cash needs correcting. */
function createCashMovements(action, orderId, corrections) {
  return [...groupBy(corrections, ({shiftId}) => shiftId).values()]
    .map(shiftCorrections => {
      const [{shiftId, registerNumber, locationId}] = shiftCorrections;
      return action.createDrawerEvent({
        kind: 'trash_return',
        amount: sumBy(shiftCorrections, ({amount}) => amount),
        orderId,
        shiftId,
        registerNumber,
        locationId,
      });
    })
    .filter(({amount}) => amount !== 0);
}

export async function createTrashRows(
  action,
  {orderId, reason, isCashReturned = false},
) {
  const {transaction, shiftId} = action;
  const ledger = await requireUntrashedLedger(transaction, orderId);
  const {keptPayments, returnableCash} = await planCashCorrection(
    transaction,
    ledger.payments,
    shiftId,
  );
  const returnedCash = isCashReturned ? returnableCash : 0;
  if (returnedCash > 0 && !shiftId) {
    throw new DomainError(
      'cashReturnNeedsShift',
      `returnedCash ${returnedCash} needs an open shift`,
      {field: 'isCashReturned'},
    );
  }
  const rows = {
    trashRecords: [action.createDrawerEvent({orderId, reason})],
    cashMovements: createCashMovements(action, orderId, [
      ...keptPayments,
      action.createDrawerEvent({amount: -returnedCash}),
    ]),
  };
  return addEffectRows(action, ledger, rows, 'trash');
}

export async function previewTrashing(executor, orderId) {
  const ledger = await requireUntrashedLedger(executor, orderId);
  const {registerNumber} = await getDevice(executor);
  const shiftId = await getOpenShiftId(executor, registerNumber);
  const {droppedCash, returnableCash} = await planCashCorrection(
    executor,
    ledger.payments,
    shiftId,
  );
  const {stockMoves, giftCardEntries} = getMissingOrderEffects(
    mergeLedgers(ledger, {trashRecords: [{orderId}]}),
  );
  return {
    restockedQty: sumBy(stockMoves, move => move.delta),
    giftCardAmount: sumBy(giftCardEntries, entry => entry.delta),
    externalAmount: sumPayments(ledger.payments, EXTERNAL_METHODS),
    droppedCash,
    returnableCash,
    hasOpenShift: shiftId !== null,
  };
}
