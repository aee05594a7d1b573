import {sumGiftCards} from 'database/reports/balances';
import {createColumns, createFigures} from '../columns';
import {sumMeasures} from '../figures';

export async function loadGiftCardsReport({database, scope, t}) {
  const rows = (await sumGiftCards(database, scope))
    .filter(row => row.balance !== 0 || row.loaded !== 0 || row.redeemed !== 0)
    .map(row => ({
      ...row,
      code: row.code ?? t('reports.unknown'),
      status: t(row.active ? 'reports.active' : 'reports.inactive'),
    }));
  const totals = sumMeasures(rows, ['loaded', 'redeemed', 'balance']);
  const cardCount = rows.filter(row => row.balance > 0).length;
  return {
    note: t('reports.notes.giftCards'),
    figures: createFigures(t, {...totals, cardCount}, [
      'balance',
      'cardCount',
      'loaded',
      'redeemed',
    ]),
    sections: [
      {
        key: 'cards',
        columns: createColumns(t, [
          'code',
          'status',
          'loaded',
          'redeemed',
          {key: 'balance', isStrong: true},
        ]),
        rows,
        totals,
        defaultSort: {key: 'balance', isDescending: true},
      },
    ],
  };
}
