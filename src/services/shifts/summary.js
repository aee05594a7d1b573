import {groupBy, sumBy} from '@tillwell/core';

const sumAmounts = rows => sumBy(rows, row => row.amount);

/**
 * Turns sumShiftRows into a shift's figures. Trashed orders count nowhere;
 * where their cash did not simply go back, trashing booked a cash movement.
 */
export function summarizeShift(openingFloat, {payments, movements, ...sums}) {
  const sumCash = kind =>
    sumAmounts(
      payments.filter(
        payment => payment.method === 'cash' && payment.kind === kind,
      ),
    );
  const sumMovements = kind =>
    sumAmounts(movements.filter(movement => movement.kind === kind));

  const drawer = {
    openingFloat,
    cashSales: sumCash('sale'),
    cashGiftCards: sumCash('gift_card'),
    cashRefunds: sumCash('refund'),
    payIns: sumMovements('pay_in'),
    payOuts: sumMovements('pay_out'),
    trashedOrders: sumMovements('trash_return'),
  };
  return {
    drawer,
    movements,
    expectedCash: sumBy(Object.values(drawer), Number),
    takings: {
      ...sums,
      giftCardTotal: sumAmounts(
        payments.filter(payment => payment.kind === 'gift_card'),
      ),
      cashRounding: sumBy(payments, payment => payment.rounding),
      tenders: [...groupBy(payments, payment => payment.method)]
        .map(([method, rows]) => ({method, amount: sumAmounts(rows)}))
        .filter(tender => tender.amount !== 0),
    },
  };
}
