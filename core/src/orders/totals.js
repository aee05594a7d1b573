import {groupBy, sumBy} from '../collections.js';
import {
  allocateAmount,
  calculateIncludedTax,
  calculatePercentage,
} from '../money/arithmetic.js';

/** Returns what `discount` takes off `amount`, at most all of it. */
export function calculateDiscount(amount, discount) {
  if (!discount) {
    return 0;
  }
  const uncappedDiscount =
    discount.kind === 'percent'
      ? calculatePercentage(amount, discount.value)
      : discount.value;
  return Math.min(amount, uncappedDiscount);
}

/** Rounds tax once per rate and allocates it to that rate's lines. */
function calculateLineTaxes(taxRates, amounts, isTaxInclusive) {
  const calculateTax = isTaxInclusive
    ? calculateIncludedTax
    : calculatePercentage;
  const indexesByRate = groupBy([...taxRates.keys()], index => taxRates[index]);
  const taxes = [];
  for (const [taxRate, indexes] of indexesByRate) {
    const weights = indexes.map(index => amounts[index]);
    const tax = calculateTax(sumBy(weights, Number), taxRate);
    allocateAmount(tax, weights).forEach((share, shareIndex) => {
      taxes[indexes[shareIndex]] = share;
    });
  }
  return taxes;
}

/** Applies line discounts, the order discount, the promo code, then tax. */
export function calculateTotals({
  lines,
  orderDiscount,
  promoDiscount,
  isTaxInclusive,
}) {
  const grossAmounts = lines.map(line => line.unitPrice * line.qty);
  const lineDiscounts = lines.map((line, index) =>
    calculateDiscount(grossAmounts[index], line.discount),
  );
  const lineAmounts = grossAmounts.map(
    (amount, index) => amount - lineDiscounts[index],
  );

  const linesAmount = sumBy(lineAmounts, Number);
  const orderDiscountAmount = calculateDiscount(linesAmount, orderDiscount);
  const promoAmount = calculateDiscount(
    linesAmount - orderDiscountAmount,
    promoDiscount,
  );
  const shares = allocateAmount(orderDiscountAmount + promoAmount, lineAmounts);
  const netAmounts = lineAmounts.map((amount, index) => amount - shares[index]);

  const taxRates = lines.map(line => line.taxRate ?? 0);
  const taxes = calculateLineTaxes(taxRates, netAmounts, isTaxInclusive);
  const lineTotals = netAmounts.map((amount, index) => ({
    lineDiscount: lineDiscounts[index],
    orderDiscountShare: shares[index],
    tax: taxes[index],
    total: isTaxInclusive ? amount : amount + taxes[index],
  }));

  return {
    subtotal: sumBy(grossAmounts, Number),
    discountTotal:
      sumBy(lineDiscounts, Number) + orderDiscountAmount + promoAmount,
    tax: sumBy(taxes, Number),
    total: sumBy(lineTotals, line => line.total),
    lines: lineTotals,
  };
}

/** Sums priced lines (`taxRate`, `tax`, `total`) by rate, in ascending order. */
export function summarizeTaxByRate(lines) {
  return [...groupBy(lines, line => line.taxRate)]
    .map(([taxRate, rateLines]) => {
      const tax = sumBy(rateLines, line => line.tax);
      const gross = sumBy(rateLines, line => line.total);
      return {taxRate, net: gross - tax, tax, gross};
    })
    .sort((left, right) => left.taxRate - right.taxRate);
}

export function getProductTaxRate(product, store) {
  return product.taxable ? product.taxRate ?? store.taxRate : 0;
}
