import {calculateDiscount, sumBy, summarizeTaxByRate} from '@tillwell/core';

/* The `{label, amount}` rows that the order screen, the receipt and the invoice share. */

const VISIBLE_CODE_LENGTH = 4;

function appendPercent({formatPercent}, label, {kind, value}) {
  return kind === 'percent' ? `${label} ${formatPercent(value)}` : label;
}

export function getLineAmount(line) {
  return line.unitPrice * line.qty - line.lineDiscount;
}

export function getLineDiscountLabel(localizer, line) {
  return appendPercent(localizer, localizer.t('common.discount'), {
    kind: line.discountKind,
    value: line.discountValue,
  });
}

export function getRefundLineLabel({t, formatNumber}, line) {
  return t(line.isDamaged ? 'receipt.damagedLine' : 'receipt.returnedLine', {
    qty: formatNumber(line.qty),
    name: line.nameSnapshot,
  });
}

function getDiscountRows(localizer, order, linesAmount) {
  const {t} = localizer;
  const discount = {
    kind: order.orderDiscountKind,
    value: order.orderDiscountValue,
  };
  // The lines store the sum of both discounts, so the promo code's part is the rest.
  const discountAmount = calculateDiscount(
    linesAmount,
    discount.kind && discount,
  );
  const promoAmount =
    sumBy(order.lines, line => line.orderDiscountShare) - discountAmount;
  return [
    {
      label: appendPercent(localizer, t('common.discount'), discount),
      amount: -discountAmount,
    },
    {
      label: t('receipt.promoCode', {code: order.promoCode}),
      amount: -promoAmount,
    },
  ].filter(row => row.amount !== 0);
}

/** One row per rate with its net amount, or none when no line is taxed. `key` names the label. */
export function getTaxRows({t, formatMoney, formatPercent}, lines, key) {
  if (lines.every(line => line.taxRate === 0)) {
    return [];
  }
  return summarizeTaxByRate(lines).map(({taxRate, net, tax}) => ({
    label: t(key, {rate: formatPercent(taxRate), net: formatMoney(net)}),
    amount: tax,
  }));
}

/** `beforeTotal` sums to the order's total; `afterTotal` is the tax that the total includes. */
export function getTotalRows(localizer, order) {
  const {lines, isTaxInclusive} = order;
  const linesAmount = sumBy(lines, getLineAmount);
  const adjustmentRows = [
    ...getDiscountRows(localizer, order, linesAmount),
    ...(isTaxInclusive ? [] : getTaxRows(localizer, lines, 'receipt.addedTax')),
  ];
  const subtotalRow = {
    label: localizer.t('common.subtotal'),
    amount: linesAmount,
  };
  return {
    beforeTotal:
      adjustmentRows.length > 0 ? [subtotalRow, ...adjustmentRows] : [],
    afterTotal: isTaxInclusive
      ? getTaxRows(localizer, lines, 'receipt.includedTax')
      : [],
  };
}

/** A gift card's code spends its balance, so only the end of it is shown. */
export function getPaymentLabel({t}, {method, giftCardCode}) {
  const label = t(`common.methods.${method}`);
  if (!giftCardCode) {
    return label;
  }
  const visibleLength = Math.min(
    VISIBLE_CODE_LENGTH,
    Math.floor(giftCardCode.length / 2),
  );
  return `${label} ***${giftCardCode.slice(-visibleLength)}`;
}

export function calculateChange(payments) {
  return sumBy(payments, ({tendered, amount}) => (tendered ?? amount) - amount);
}

/** The cash rounding, each tender as it was handed over, and the change. */
export function getPaymentRows(localizer, payments) {
  const {t} = localizer;
  return [
    {
      label: t('receipt.cashRounding'),
      amount: sumBy(payments, payment => payment.rounding),
    },
    ...payments.map(payment => ({
      label: getPaymentLabel(localizer, payment),
      amount: payment.tendered ?? payment.amount,
    })),
    {label: t('receipt.change'), amount: calculateChange(payments)},
  ].filter(row => row.amount !== 0);
}
