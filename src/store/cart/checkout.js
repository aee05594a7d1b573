import {createSelector} from '@reduxjs/toolkit';
import {
  calculateTotals,
  exceedsDiscountLimit,
  getProductTaxRate,
  listTypedDiscountTerms,
} from '@tillwell/core';
import {selectSale} from './slice';

/** Returns the distinct rates of the taxed `lines`. */
export function listTaxRates(lines) {
  return [...new Set(lines.map(line => line.taxRate))].filter(Boolean);
}

function calculateSaleTotals(lines, orderDiscount, promoCode, store) {
  const ratedLines = lines.map(line => ({
    unitPrice: line.unitPrice,
    qty: line.qty,
    discount: line.discount,
    taxRate: getProductTaxRate(line, store),
  }));
  const {subtotal, discountTotal, tax, total} = calculateTotals({
    lines: ratedLines,
    orderDiscount,
    promoDiscount: promoCode?.discount,
    isTaxInclusive: store.isTaxInclusive,
  });
  return {
    subtotal,
    discountTotal,
    tax,
    total,
    isTaxInclusive: store.isTaxInclusive,
    taxRates: listTaxRates(ratedLines),
  };
}

/** Takes the Redux state and the shop's `store` record. */
export const selectSaleTotals = createSelector(
  [
    state => selectSale(state).lines,
    state => selectSale(state).orderDiscount,
    state => selectSale(state).promoCode,
    (state, store) => store,
  ],
  calculateSaleTotals,
);

export function createDiscountApproval(sale, approverId) {
  return {approverId, terms: listTypedDiscountTerms(sale)};
}

/** Returns null unless the approval covers every typed discount that `sale` now holds. */
function getDiscountApproverId(sale) {
  const {approverId = null, terms = []} = sale.discountApproval ?? {};
  const currentTerms = listTypedDiscountTerms(sale);
  return currentTerms.length > 0 &&
    currentTerms.every(term => terms.includes(term))
    ? approverId
    : null;
}

export function needsDiscountApproval(sale, store) {
  return (
    exceedsDiscountLimit(sale, store.discountLimit) &&
    getDiscountApproverId(sale) === null
  );
}

/** Returns `sale` in the shape of `cartSchema`. */
export function createCheckoutCart(sale) {
  return {
    orderId: sale.orderId,
    lines: sale.lines.map(({productId, qty, unitPrice, discount}) => ({
      productId,
      qty,
      unitPrice,
      discount,
    })),
    orderDiscount: sale.orderDiscount,
    promoCodeId: sale.promoCode?.id,
    customerId: sale.customer?.id,
    discountApproverId: getDiscountApproverId(sale),
  };
}
