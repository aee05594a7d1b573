import {PDF_COLORS} from '../documents/pdf';
import {
  getLineAmount,
  getLineDiscountLabel,
  getPaymentLabel,
  getTotalRows,
} from '../orders/amountRows';
import {getShopLines} from '../receipts/blocks';

/* Each function writes one section from `{writer, localizer, store, order, accentColor}`. */

const SECONDARY = {color: PDF_COLORS.textSecondary};
const SECTION_SPACING = 26;
const ROW_HEIGHT = 18;
const SUMMARY_LEFT = 0.42;

const COLUMNS = {
  item: {left: 0, width: 0.44},
  quantity: {left: 0.45, width: 0.09, align: 'right'},
  unitPrice: {left: 0.54, width: 0.18, align: 'right'},
  taxRate: {left: 0.72, width: 0.1, align: 'right'},
  amount: {left: 0.82, width: 0.18, align: 'right'},
};

export function writeLetterhead({
  writer,
  localizer,
  store,
  order,
  accentColor,
}) {
  const {t} = localizer;
  writer.writeRow([
    {text: store.name, width: 0.62, size: 17, isBold: true},
    {
      text: t('receipt.invoice.title'),
      left: 0.64,
      align: 'right',
      size: 22,
      isBold: true,
      color: accentColor,
    },
  ]);
  const shopLines = getShopLines(localizer, store, order.location);
  writer.writeRow([{text: shopLines.join('\n'), width: 0.62, ...SECONDARY}]);
  if (order.status === 'trashed') {
    writer.addSpace(ROW_HEIGHT);
    writer.writeRow([{text: t('receipt.void'), size: 14, isBold: true}]);
  }
  writer.addSpace(SECTION_SPACING);
}

export function writeParties({writer, localizer, order}) {
  const {t, formatDate, formatMoment} = localizer;
  const {customer} = order;
  const facts = [
    [t('receipt.invoice.number'), order.printedNumber],
    [t('receipt.invoice.date'), formatMoment(order, 'date')],
    [t('receipt.invoice.supplyDate'), formatMoment(order, 'date')],
    order.dueDate && [t('receipt.dueDate'), formatDate(order.dueDate)],
  ].filter(Boolean);
  const addressLines = [customer?.name, customer?.address, customer?.email];

  if (customer) {
    writer.writeRow([{text: t('receipt.invoice.billTo'), isBold: true}]);
  }
  writer.writeRow([
    {text: addressLines.filter(Boolean).join('\n'), width: 0.55},
    {text: facts.map(([label]) => label).join('\n'), left: 0.62, ...SECONDARY},
    {
      text: facts.map(([, value]) => value).join('\n'),
      left: 0.8,
      align: 'right',
      isBold: true,
    },
  ]);
  writer.addSpace(SECTION_SPACING);
}

function writeLine({writer, localizer}, line) {
  const {formatMoney, formatNumber, formatPercent} = localizer;
  writer.reserveHeight(2 * ROW_HEIGHT);
  writer.writeRow([
    {...COLUMNS.item, text: line.nameSnapshot},
    {...COLUMNS.quantity, text: formatNumber(line.qty)},
    {...COLUMNS.unitPrice, text: formatMoney(line.unitPrice)},
    {...COLUMNS.taxRate, text: formatPercent(line.taxRate)},
    {...COLUMNS.amount, text: formatMoney(getLineAmount(line))},
  ]);
  if (line.lineDiscount > 0) {
    const label = getLineDiscountLabel(localizer, line);
    const text = `${label}: ${formatMoney(-line.lineDiscount)}`;
    writer.writeRow([{...COLUMNS.item, ...SECONDARY, size: 8.5, text}]);
  }
  writer.writeRule();
}

export function writeLineTable(invoice) {
  const {writer, localizer, order, accentColor} = invoice;
  function writeTableHeader() {
    writer.writeRow(
      Object.entries(COLUMNS).map(([name, column]) => ({
        ...column,
        text: localizer.t(`receipt.invoice.${name}`),
        isBold: true,
      })),
    );
    writer.writeRule({thickness: 1.25, color: accentColor});
  }

  writer.reserveHeight(4 * ROW_HEIGHT);
  writeTableHeader();
  writer.setPageHeader(writeTableHeader);
  order.lines.forEach(line => writeLine(invoice, line));
  writer.setPageHeader(null);
}

/** Each payment and refund with its date. Cash shows what settled the order, without its rounding. */
function getSettlementRows(localizer, order) {
  const {t, formatMoment} = localizer;
  return [...order.settlements, ...order.refunds]
    .flatMap(event => event.payments)
    .map(payment => ({
      label: t(
        payment.kind === 'refund'
          ? 'receipt.invoice.refundedOn'
          : 'receipt.invoice.paidOn',
        {
          date: formatMoment(payment, 'numericDate'),
          method: getPaymentLabel(localizer, payment),
        },
      ),
      amount: payment.amount - payment.rounding,
    }));
}

export function writeTotals({writer, localizer, order}) {
  const {t, formatMoney} = localizer;
  const {beforeTotal, afterTotal} = getTotalRows(localizer, order);
  const closingRows = [...afterTotal, ...getSettlementRows(localizer, order)];
  function writeAmountRow({label, amount}, style) {
    writer.writeRow([
      {text: label, left: SUMMARY_LEFT, width: 0.38, ...(style ?? SECONDARY)},
      {text: formatMoney(amount), left: 0.72, align: 'right', ...style},
    ]);
    writer.addSpace(3);
  }

  writer.reserveHeight(
    (beforeTotal.length + afterTotal.length + 3) * ROW_HEIGHT,
  );
  writer.addSpace(4);
  beforeTotal.forEach(row => writeAmountRow(row));
  if (beforeTotal.length > 0) {
    writer.writeRule({left: SUMMARY_LEFT, padding: 4});
  }
  writeAmountRow(
    {label: t('common.total'), amount: order.total},
    {size: 13, isBold: true},
  );
  closingRows.forEach(row => writeAmountRow(row));
  writer.addSpace(SECTION_SPACING);
}

export function writeTerms({writer, localizer, store, order}) {
  const {t, formatDate, formatMoney} = localizer;
  if (order.status === 'invoice') {
    const text = t('receipt.invoice.paymentTerms', {
      amount: formatMoney(order.total),
      date: formatDate(order.dueDate),
      number: order.printedNumber,
    });
    writer.writeRow([{text, isBold: true}]);
  } else if (order.status !== 'trashed') {
    writer.writeRow([{text: t('receipt.invoice.paidInFull'), isBold: true}]);
  }
  writer.addSpace(4);
  writer.writeRow([
    {text: store.receiptFooter || t('receipt.thanks'), ...SECONDARY},
  ]);
}
