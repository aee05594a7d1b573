import {sumBy} from '@tillwell/core';

/* A shift's report as sections of `{label, count, amount, isTotal}`, for the screen, the PDF and the printer. */

const ALWAYS_SHOWN_DRAWER_LINES = ['openingFloat', 'cashSales'];

function getDrawerRows({drawer, expectedCash, closing}, {t}) {
  const rows = Object.entries(drawer)
    .filter(
      ([key, amount]) =>
        amount !== 0 || ALWAYS_SHOWN_DRAWER_LINES.includes(key),
    )
    .map(([key, amount]) => ({label: t(`shifts.drawerLines.${key}`), amount}));
  rows.push({
    label: t('shifts.expectedCash'),
    amount: expectedCash,
    isTotal: true,
  });
  if (closing) {
    rows.push(
      {label: t('shifts.countedCash'), amount: closing.countedCash},
      {
        label: t('shifts.difference'),
        amount: closing.countedCash - expectedCash,
        isTotal: true,
      },
    );
  }
  return rows;
}

function getTakingsSections(takings, {t, formatMoney, formatPercent}) {
  const {
    sales,
    refunds,
    trash,
    noSales,
    taxes,
    tenders,
    giftCardTotal,
    cashRounding,
  } = takings;
  const taxTotal = sumBy(taxes, rate => rate.tax);
  return [
    {
      title: t('shifts.sales'),
      rows: [
        {label: t('shifts.sales'), count: sales.count, amount: sales.total},
        {
          label: t('shifts.refunds'),
          count: refunds.count,
          amount: 0 - refunds.total,
        },
        {label: t('common.tax'), amount: 0 - taxTotal},
        {
          label: t('shifts.netSales'),
          amount: sales.total - refunds.total - taxTotal,
          isTotal: true,
        },
        ...[
          {label: t('shifts.giftCardsSold'), amount: giftCardTotal},
          {label: t('shifts.cashRounding'), amount: cashRounding},
        ].filter(row => row.amount !== 0),
      ],
    },
    {
      title: t('shifts.tenders'),
      rows: tenders.map(({method, amount}) => ({
        label: t(`common.methods.${method}`),
        amount,
      })),
    },
    {
      title: t('shifts.taxByRate'),
      rows: taxes.map(({taxRate, net, tax}) => ({
        label: t('shifts.taxLine', {
          rate: formatPercent(taxRate),
          net: formatMoney(net),
        }),
        amount: tax,
      })),
    },
    {
      title: t('shifts.exceptions'),
      rows: [
        {label: t('shifts.discounts'), amount: sales.discountTotal},
        {
          label: t('shifts.trashedOrders'),
          count: trash.count,
          amount: trash.total,
        },
        {label: t('shifts.noSales'), count: noSales.count},
      ],
    },
  ];
}

function getCashCountRows({counts, otherAmount}, {t, formatMoney}) {
  const rows = counts.map(({denomination, count}) => ({
    label: formatMoney(denomination, {isShort: true}),
    count,
    amount: denomination * count,
  }));
  return otherAmount
    ? [...rows, {label: t('shifts.otherAmount'), amount: otherAmount}]
    : rows;
}

export function getShiftSections(shift, localizer) {
  const {t, formatMoment} = localizer;
  const {takings, movements, closing} = shift;
  const movementRows = movements.map(movement => ({
    label: `${formatMoment(movement, 'time')} · ${
      movement.reason || t('shifts.trashReturn')
    }`,
    amount: movement.amount,
  }));
  return [
    {title: t('shifts.drawer'), rows: getDrawerRows(shift, localizer)},
    ...(takings ? getTakingsSections(takings, localizer) : []),
    {title: t('shifts.movements'), rows: movementRows},
    {
      title: t('shifts.cashCount'),
      rows: closing ? getCashCountRows(closing.cashCount, localizer) : [],
    },
  ].filter(section => section.rows.length > 0);
}

export function getShiftTitle({printedNumber}, {t}) {
  return printedNumber
    ? t('shifts.closingReport', {number: printedNumber})
    : t('shifts.openShiftTitle');
}

/** Where, when and by whom. */
export function getShiftFacts(shift, {t, formatMoment}) {
  const {closing} = shift;
  return [
    t('shifts.registerAt', {
      location: shift.locationName,
      number: shift.registerNumber,
    }),
    t('shifts.openedBy', {time: formatMoment(shift), name: shift.userName}),
    closing &&
      t('shifts.closedBy', {
        time: formatMoment(closing),
        name: closing.closedByName,
      }),
    closing?.note,
  ].filter(Boolean);
}

/** Lays a row out as two texts. */
export function formatShiftRow(
  {label, count, amount},
  {formatMoney, formatNumber},
) {
  if (amount === undefined) {
    return {label, value: formatNumber(count)};
  }
  return {
    label: count === undefined ? label : `${label} (${formatNumber(count)})`,
    value: formatMoney(amount),
  };
}

export function createShiftDocument(shift, localizer) {
  const {t} = localizer;
  const title = getShiftTitle(shift, localizer);
  return {
    title,
    fileName: title,
    subtitle: getShiftFacts(shift, localizer).join(' · '),
    sections: getShiftSections(shift, localizer).map(section => ({
      ...section,
      columns: [
        {key: 'label', label: t('shifts.entry'), type: 'text'},
        {key: 'count', label: t('shifts.count'), type: 'number'},
        {key: 'amount', label: t('shifts.amount'), type: 'money'},
      ],
    })),
  };
}

/** The report for a receipt printer. */
export function createShiftPrintJob(shift, storeName, localizer) {
  const title = getShiftTitle(shift, localizer);
  const createRowBlock = row => {
    const {label, value} = formatShiftRow(row, localizer);
    return {type: 'row', left: label, right: value, isBold: row.isTotal};
  };
  return {
    title,
    blocks: [
      ...[storeName, title].map(text => ({
        type: 'text',
        text,
        align: 'center',
        isBold: true,
      })),
      ...getShiftFacts(shift, localizer).map(text => ({
        type: 'text',
        text,
        align: 'center',
      })),
      ...getShiftSections(shift, localizer).flatMap(section => [
        {type: 'divider'},
        {type: 'text', text: section.title, align: 'left', isBold: true},
        ...section.rows.map(createRowBlock),
      ]),
    ],
  };
}
