import {
  assertPermission,
  DomainError,
  formatSequenceNumber,
  hasPermission,
  parseOrThrow,
} from '@tillwell/core';
import {getDevice, getOpenShiftId} from 'database/repositories/device';
import {
  getNextClosingNumber,
  listShifts,
  sumShiftRows,
} from 'database/repositories/shifts';
import {findRowById} from 'database/rows';
import {
  cashCountSchema,
  cashMovementSchema,
  shiftOpeningSchema,
  sumCashCount,
} from './schemas';
import {summarizeShift} from './summary';

async function requireShift(executor, shiftId) {
  const [shift] = shiftId ? await listShifts(executor, {shiftId}) : [];
  if (!shift) {
    throw new DomainError('notFound', `No shift has id ${shiftId}`);
  }
  return shift;
}

/** A closed shift is read from its frozen report; an open one is summed now. */
async function readShift(executor, shiftId) {
  const shift = await requireShift(executor, shiftId);
  if (!shift.closingId) {
    return {
      ...shift,
      closing: null,
      ...summarizeShift(
        shift.openingFloat,
        await sumShiftRows(executor, shift),
      ),
    };
  }
  const {reportJson, ...closing} = await findRowById(
    executor,
    'shiftClosings',
    shift.closingId,
  );
  const {cashCount, closedByName, ...summary} = JSON.parse(reportJson);
  return {...shift, closing: {...closing, cashCount, closedByName}, ...summary};
}

async function createClosing(action, shift, values) {
  const {transaction, device, actor} = action;
  const {counts, otherAmount, note} = parseOrThrow(cashCountSchema, values);
  const summary = summarizeShift(
    shift.openingFloat,
    await sumShiftRows(transaction, shift),
  );
  const cashCount = {
    counts: counts.filter(({count}) => count > 0),
    otherAmount,
  };
  const number = await getNextClosingNumber(transaction, device.registerNumber);
  return action.createDrawerEvent({
    shiftId: shift.id,
    number,
    printedNumber: formatSequenceNumber(number, device),
    expectedCash: summary.expectedCash,
    countedCash: sumCashCount(cashCount),
    note,
    reportJson: JSON.stringify({
      ...summary,
      cashCount,
      closedByName: actor.name,
    }),
  });
}

/** A cashier sees only the drawer of this register's latest shift, without its takings. */
export function createShiftsService({database, runAction, authorize}) {
  async function listLatestOwnShift() {
    const {registerNumber} = await getDevice(database.cached);
    return listShifts(database, {registerNumber, limit: 1});
  }

  return {
    async getOpenShiftId() {
      return getOpenShiftId(
        database,
        (await getDevice(database.cached)).registerNumber,
      );
    },

    async listShifts({actorId, offset, limit}) {
      const actor = await authorize(actorId, 'runShift');
      return hasPermission(actor.role, 'viewReports')
        ? listShifts(database, {offset, limit})
        : listLatestOwnShift();
    },

    async getShift({actorId, shiftId}) {
      const actor = await authorize(actorId, 'runShift');
      const [latestShift] = await listLatestOwnShift();
      if (shiftId !== latestShift?.id) {
        assertPermission(actor, 'viewReports');
      }
      const shift = await database.read(executor =>
        readShift(executor, shiftId),
      );
      return hasPermission(actor.role, 'viewReports')
        ? shift
        : {...shift, takings: null};
    },

    openShift: ({actorId, ...values}) =>
      runAction({type: 'shiftOpening', actorId}, async action => {
        if (action.shiftId) {
          throw new DomainError(
            'shiftStillOpen',
            `Shift ${action.shiftId} is open`,
          );
        }
        const shift = action.createEvent({
          ...parseOrThrow(shiftOpeningSchema, values),
          registerNumber: action.device.registerNumber,
        });
        await action.saveMutation({shifts: [shift]});
        return shift.id;
      }),

    /** `kind` is 'pay_in' or 'pay_out'; `amount` is positive for both. */
    moveCash: ({actorId, kind, ...values}) =>
      runAction({type: 'cashMovement', actorId}, async action => {
        if (!action.shiftId) {
          throw new DomainError(
            'noOpenShift',
            'A cash movement needs an open shift',
          );
        }
        const {amount, reason} = parseOrThrow(cashMovementSchema, values);
        await action.saveMutation({
          cashMovements: [
            action.createDrawerEvent({
              kind,
              reason,
              amount: kind === 'pay_in' ? amount : -amount,
            }),
          ],
        });
      }),

    /** A manager may also close the shift of a register that was lost or restored. */
    closeShift: ({actorId, shiftId, ...values}) =>
      runAction({type: 'shiftClosing', actorId}, async action => {
        const shift = await requireShift(action.transaction, shiftId);
        if (shift.closingId) {
          throw new DomainError(
            'shiftAlreadyClosed',
            `Shift ${shiftId} is closed`,
          );
        }
        if (shiftId !== action.shiftId) {
          assertPermission(action.actor, 'viewReports');
        }
        await action.saveMutation({
          shiftClosings: [await createClosing(action, shift, values)],
        });
      }),
  };
}
