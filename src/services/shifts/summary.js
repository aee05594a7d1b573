import {groupBy, sumBy} from '@tillwell/core';

const sumAmounts = rows => sumBy(rows, row => row.amount);

/**
 * Turns sumShiftRows into a shift's figures. Trashed orders count in no sales
 * figure, but the drawer follows the cash: an order trashed while its shift is
 * open gives its cash back, and a later one only through its cash movement.
 */
export function summarizeShift(openingFloat, {payments, movements, voidedCash, ...sums}) {
  const countedPayments = payments.filter(payment => !payment.isTrashed);
  const sumCash = kind => sumAmounts(countedPayments.filter(payment => payment.method === 'cash' && payment.kind === kind));
  const sumMovements = kind => sumAmounts(movements.filter(movement => movement.kind === kind));
  const trashedCash = sumAmounts(payments.filter(payment => payment.isTrashed && payment.method === 'cash'));

  const drawer = {
    openingFloat,
    cashSales: sumCash('sale'),
    cashGiftCards: sumCash('gift_card'),
    cashRefunds: sumCash('refund'),
    payIns: sumMovements('pay_in'),
    payOuts: sumMovements('pay_out'),
    trashedOrders: trashedCash - voidedCash + sumMovements('trash_return'),
  };
  return {
    drawer,
    movements,
    expectedCash: sumBy(Object.values(drawer), Number),
    takings: {
      ...sums,
      giftCardTotal: sumAmounts(countedPayments.filter(payment => payment.kind === 'gift_card')),
      cashRounding: sumBy(countedPayments, payment => payment.rounding),
      tenders: [...groupBy(countedPayments, payment => payment.method)]
        .map(([method, rows]) => ({method, amount: sumAmounts(rows)}))
        .filter(tender => tender.amount !== 0),
    },
  };
}
