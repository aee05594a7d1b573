import {createLocalizer} from 'localization/createLocalizer';
import {calculateChange, getPaymentRows} from '../orders/amountRows';
import {getReceiptCode} from '../orders/receiptCodes';
import {
  createAmountRows,
  createCenteredTexts,
  createHeaderBlocks,
  createLineBlocks,
  createRefundLineBlocks,
  createRefundTotalBlocks,
  createRow,
  createText,
  createTotalBlocks,
  DIVIDER,
} from './blocks';

/** At three pixels per point this is an image of about 7,000 pixels, or 30 MB while it is captured. */
const MAX_IMAGE_BLOCK_COUNT = 100;

/*
 * Each `describe` function returns one kind of receipt: the `event` that it
 * records, its `total` and `payments`, and its `sections` of blocks.
 */

function describeSale(localizer, {order}) {
  const {t, formatDate} = localizer;
  const [settlement] = order.settlements;
  const totalBlocks = createTotalBlocks(localizer, order, {
    label: t('common.total'),
    isLarge: true,
  });
  return {
    kind: settlement ? 'sale' : 'invoice',
    event: settlement ?? order,
    total: order.total,
    payments: settlement?.payments ?? [],
    sections: [
      createLineBlocks(localizer, order.lines),
      totalBlocks,
      order.status === 'invoice' && order.dueDate
        ? [createRow(t('receipt.dueDate'), formatDate(order.dueDate))]
        : [],
    ],
  };
}

function describeRefund(localizer, {refund}) {
  return {
    kind: 'refund',
    event: refund,
    total: -refund.total,
    payments: refund.payments,
    sections: [
      createRefundLineBlocks(localizer, refund),
      createRefundTotalBlocks(localizer, refund, {
        label: localizer.t('common.total'),
        isLarge: true,
      }),
    ],
  };
}

function describeExchange(localizer, {order, refund}) {
  const {t, formatMoney} = localizer;
  const [settlement] = order.settlements;
  const total = order.total - refund.total;
  const number = order.exchangeSource.printedNumber;
  return {
    kind: 'exchange',
    event: settlement,
    total,
    // The credit is the returned items above, so only the difference is a tender.
    payments: [...settlement.payments, ...refund.payments].filter(
      payment => payment.method !== 'exchange',
    ),
    sections: [
      [
        createText(t('receipt.returnedFrom', {number}), {isBold: true}),
        ...createRefundLineBlocks(localizer, refund),
        ...createRefundTotalBlocks(localizer, refund, {
          label: t('receipt.returnedTotal'),
        }),
      ],
      [
        ...createLineBlocks(localizer, order.lines),
        ...createTotalBlocks(localizer, order, {label: t('receipt.newTotal')}),
      ],
      [
        createRow(t('common.total'), formatMoney(total), {
          isBold: true,
          isLarge: true,
        }),
      ],
    ],
  };
}

function describeReceipt(localizer, source) {
  if (!source.refund) {
    return describeSale(localizer, source);
  }
  return source.refund.exchangeOrderId === source.order.id
    ? describeExchange(localizer, source)
    : describeRefund(localizer, source);
}

function createEventBlocks({t, formatMoment}, {title, order, event}) {
  return [
    createText(title, {isBold: true}),
    order.status === 'trashed' && createText(t('receipt.void'), {isBold: true}),
    createRow(formatMoment(event, 'numericDate'), formatMoment(event, 'time')),
    createText(t('receipt.servedBy', {name: event.userName})),
    order.customer &&
      createText(t('receipt.customer', {name: order.customer.name})),
  ].filter(Boolean);
}

export function getFileName(title) {
  return title.replace(/[^\w-]+/g, '-');
}

/** Returns the message that carries the document named `title` to the order's customer. */
function createEmailDraft({t}, {title, store, order}) {
  return {
    to: order.customer?.email ?? '',
    subject: t('receipt.emailSubject', {title, shop: store.name}),
    body: t('receipt.emailBody', {title, shop: store.name}),
  };
}

export function createReceiptLocalizer({receiptLang, currency}) {
  return createLocalizer({language: receiptLang, currency});
}

export function createInvoiceEmailDraft(store, order) {
  const localizer = createReceiptLocalizer(store);
  const number = order.printedNumber;
  const title = localizer.t('receipt.titles.invoice', {number});
  return createEmailDraft(localizer, {title, store, order});
}

/**
 * Returns the receipt of `order` (from loadOrderDetails) in the store's receipt
 * language. With `refund` it is that refund's, or the exchange's if the refund paid for `order`.
 */
export function createReceipt({store, order, refund}) {
  const localizer = createReceiptLocalizer(store);
  const {t} = localizer;
  const {kind, event, total, payments, sections} = describeReceipt(localizer, {
    order,
    refund,
  });
  const title = t(`receipt.titles.${kind}`, {number: order.printedNumber});
  const blocks = [
    createHeaderBlocks(localizer, store, event.location),
    createEventBlocks(localizer, {title, order, event}),
    ...sections,
    createAmountRows(localizer, getPaymentRows(localizer, payments)),
    [
      ...createCenteredTexts([store.receiptFooter || t('receipt.thanks')]),
      {type: 'barcode', value: getReceiptCode(order)},
    ],
  ]
    .filter(section => section.length > 0)
    .flatMap((section, index) => (index > 0 ? [DIVIDER, ...section] : section));

  return {
    kind,
    title,
    blocks,
    isLong: blocks.length > MAX_IMAGE_BLOCK_COUNT,
    total,
    payments,
    change: calculateChange(payments),
    fileName: getFileName(title),
    email: createEmailDraft(localizer, {title, store, order}),
  };
}
