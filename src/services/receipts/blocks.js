import {
  getLineDiscountLabel,
  getRefundLineLabel,
  getTaxRows,
  getTotalRows,
} from '../orders/amountRows';

/* The parts of a receipt. The preview, the image, the email and the printer all draw these blocks. */

export const DIVIDER = {type: 'divider'};

export function createText(text, style) {
  return {
    type: 'text',
    text,
    align: 'left',
    isBold: false,
    isLarge: false,
    ...style,
  };
}

export function createRow(left, right, style) {
  return {type: 'row', left, right, isBold: false, isLarge: false, ...style};
}

export function createAmountRows({formatMoney}, rows, style) {
  return rows.map(({label, amount}) =>
    createRow(label, formatMoney(amount), style),
  );
}

export function createCenteredTexts(texts, style) {
  return texts
    .filter(Boolean)
    .flatMap(text => text.split(/\r?\n/))
    .map(text => createText(text, {align: 'center', ...style}));
}

/** The shop's address and contact lines; a location's own address comes first. */
export function getShopLines({t}, store, location) {
  return [
    location?.address || store.address,
    store.phone,
    store.email,
    store.taxNumber && t('receipt.taxNumber', {number: store.taxNumber}),
  ].filter(Boolean);
}

export function createHeaderBlocks(localizer, store, location) {
  return createCenteredTexts([store.name], {
    isBold: true,
    isLarge: true,
  }).concat(
    createCenteredTexts([
      location?.name,
      ...getShopLines(localizer, store, location),
      store.receiptHeader,
    ]),
  );
}

export function createLineBlocks(localizer, lines) {
  const {formatMoney, formatNumber, formatPercent} = localizer;
  const hasMixedRates = lines.some(line => line.taxRate !== lines[0].taxRate);
  return lines.flatMap(line => {
    const rate = hasMixedRates ? ` (${formatPercent(line.taxRate)})` : '';
    return [
      createRow(
        line.nameSnapshot + rate,
        formatMoney(line.unitPrice * line.qty),
      ),
      line.qty > 1 &&
        createText(
          `${formatNumber(line.qty)} x ${formatMoney(line.unitPrice)}`,
        ),
      line.lineDiscount > 0 &&
        createRow(
          getLineDiscountLabel(localizer, line),
          formatMoney(-line.lineDiscount),
        ),
    ].filter(Boolean);
  });
}

export function createTotalBlocks(localizer, order, {label, isLarge}) {
  const {beforeTotal, afterTotal} = getTotalRows(localizer, order);
  return [
    ...createAmountRows(localizer, beforeTotal),
    createRow(label, localizer.formatMoney(order.total), {
      isBold: true,
      isLarge,
    }),
    ...createAmountRows(localizer, afterTotal),
  ];
}

/** Returned lines show what was paid for them, after discounts and with tax. */
export function createRefundLineBlocks(localizer, refund) {
  return refund.lines.map(line =>
    createRow(
      getRefundLineLabel(localizer, line),
      localizer.formatMoney(-line.total),
    ),
  );
}

export function createRefundTotalBlocks(localizer, refund, {label, isLarge}) {
  const negatedLines = refund.lines.map(({taxRate, tax, total}) => ({
    taxRate,
    tax: -tax,
    total: -total,
  }));
  return [
    createRow(label, localizer.formatMoney(-refund.total), {
      isBold: true,
      isLarge,
    }),
    ...createAmountRows(
      localizer,
      getTaxRows(localizer, negatedLines, 'receipt.includedTax'),
    ),
  ];
}
