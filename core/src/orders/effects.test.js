import {getMissingOrderEffects, mergeLedgers} from './effects.js';

const stockKey = {productId: 'product', locationId: 'main'};

function createSettlementRows(id, createdAt) {
  return {
    settlements: [{id, createdAt, locationId: 'main'}],
    payments: [
      {
        id,
        createdAt,
        kind: 'sale',
        sourceId: id,
        giftCardId: 'card',
        amount: 1000,
        rounding: 0,
      },
    ],
    stockMoves: [{...stockKey, delta: -1}],
    giftCardEntries: [{giftCardId: 'card', delta: -1000}],
  };
}

function createRefundRows(id, createdAt) {
  return {
    refunds: [{id, createdAt, locationId: 'main'}],
    refundLines: [
      {id, refundId: id, orderLineId: 'line', qty: 1, isDamaged: false},
    ],
    payments: [
      {
        id,
        createdAt,
        kind: 'refund',
        sourceId: id,
        giftCardId: 'card',
        amount: -1000,
        rounding: 0,
      },
    ],
    stockMoves: [{...stockKey, delta: 1}],
    giftCardEntries: [{giftCardId: 'card', delta: 1000}],
  };
}

const paidLedger = mergeLedgers(
  {
    orders: [{total: 1000}],
    orderLines: [{id: 'line', productId: 'product', qty: 1}],
  },
  createSettlementRows('first', 1),
);

test('a complete ledger lacks nothing', () => {
  expect(getMissingOrderEffects(paidLedger)).toEqual({
    stockMoves: [],
    giftCardEntries: [],
  });
});

test('the effects of a second settlement are reversed', () => {
  expect(
    getMissingOrderEffects(
      mergeLedgers(paidLedger, createSettlementRows('second', 2)),
    ),
  ).toEqual({
    stockMoves: [{...stockKey, delta: 1}],
    giftCardEntries: [{giftCardId: 'card', delta: 1000}],
  });
});

test('the effects of a refund beyond the quantity are reversed', () => {
  const ledger = mergeLedgers(
    paidLedger,
    createRefundRows('a', 2),
    createRefundRows('b', 3),
  );

  expect(getMissingOrderEffects(ledger)).toEqual({
    stockMoves: [{...stockKey, delta: -1}],
    giftCardEntries: [{giftCardId: 'card', delta: -1000}],
  });
});
