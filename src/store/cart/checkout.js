import {
  calculateTotals,
  exceedsDiscountLimit,
  getProductTaxRate,
  listTypedDiscountTerms,
} from '@tillwell/core';

/** Returns the totals of `sale`, with the distinct `taxRates` of its taxed lines. */
export function calculateSaleTotals({lines, orderDiscount, promoCode}, store) {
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
    taxRates: [...new Set(ratedLines.map(line => line.taxRate))].filter(
      Boolean,
    ),
  };
}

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
