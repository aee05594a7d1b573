import fc from 'fast-check';
import {sumBy} from '../collections.js';
import {
  addRefundedAmounts,
  calculateRefund,
  getDefaultRefundTenders,
  priceRefundItems,
  roundCashTenders,
} from './refunds.js';

const createLine = fields =>
  addRefundedAmounts([{id: 'line', tax: 0, ...fields}], [])[0];

/** Refunds `line` in steps of `quantities`; returns each step's refund line. */
function refundInSteps(line, quantities) {
  return quantities.reduce(
    (refundLines, qty) => [
      ...refundLines,
      ...priceRefundItems(addRefundedAmounts([line], refundLines), [
        {orderLineId: line.id, qty},
      ]).lines,
    ],
    [],
  );
}

const stepwiseRefundArbitrary = fc
  .record({
    quantities: fc.array(fc.integer({min: 1, max: 50}), {minLength: 1}),
    net: fc.nat(1e9),
    tax: fc.nat(1e8),
  })
  .map(({quantities, net, tax}) => ({
    quantities,
    line: createLine({qty: sumBy(quantities, Number), tax, total: net + tax}),
  }));

describe('calculateRefund', () => {
  test('pays back 29.00 for three units as 9.67, 9.66 and 9.67', () => {
    const steps = refundInSteps(createLine({qty: 3, total: 2900}), [1, 1, 1]);

    expect(steps.map(step => step.total)).toEqual([967, 966, 967]);
  });

  test('pays back the tax that the units include', () => {
    expect(
      calculateRefund(createLine({qty: 2, tax: 3800, total: 23800}), 1),
    ).toEqual({tax: 1900, total: 11900});
  });

  test.each([3, -1, 0.5, NaN])('refuses refundQty %d of 2 left', refundQty => {
    const line = {...createLine({qty: 3, total: 300}), refundedQty: 1};

    expect(() => calculateRefund(line, refundQty)).toThrow(
      expect.objectContaining({code: 'refundExceedsQuantity'}),
    );
  });

  test('is never negative after concurrent refunds exceeded the share', () => {
    const line = {
      ...createLine({qty: 4, total: 2}),
      refundedQty: 2,
      refundedTotal: 3,
    };

    expect(calculateRefund(line, 1).total).toBe(0);
  });

  test('returns exactly the line’s total and tax in any steps', () => {
    fc.assert(
      fc.property(stepwiseRefundArbitrary, ({line, quantities}) => {
        const steps = refundInSteps(line, quantities);

        expect(sumBy(steps, step => step.total)).toBe(line.total);
        expect(sumBy(steps, step => step.tax)).toBe(line.tax);
      }),
    );
  });

  test('keeps each step within one minor unit of its exact share', () => {
    fc.assert(
      fc.property(stepwiseRefundArbitrary, ({line, quantities}) => {
        for (const {qty, total} of refundInSteps(line, quantities)) {
          const exactShare = (line.total * qty) / line.qty;
          expect(Math.abs(total - exactShare)).toBeLessThan(1);
        }
      }),
    );
  });
});

test('addRefundedAmounts caps refundedQty at qty and keeps the money', () => {
  const refundLine = {orderLineId: 'line', qty: 2, tax: 10, total: 200};

  expect(
    addRefundedAmounts([{id: 'line', qty: 2}], [refundLine, refundLine]),
  ).toMatchObject([{refundedQty: 2, refundedTax: 20, refundedTotal: 400}]);
});

describe('priceRefundItems', () => {
  const lines = [createLine({qty: 3, total: 2900})];
  const createItems = (intactQty, damagedQty) => [
    {orderLineId: 'line', qty: intactQty},
    {orderLineId: 'line', qty: damagedQty, isDamaged: true},
  ];

  test('prices the intact and damaged units of a line cumulatively', () => {
    expect(priceRefundItems(lines, createItems(1, 1))).toMatchObject({
      total: 1933,
      lines: [
        {isDamaged: false, total: 967},
        {isDamaged: true, total: 966},
      ],
    });
  });

  test('refuses intact and damaged units that together exceed qty', () => {
    expect(() => priceRefundItems(lines, createItems(2, 2))).toThrow(
      expect.objectContaining({code: 'refundExceedsQuantity'}),
    );
  });

  test('refuses an unknown orderLineId', () => {
    expect(() =>
      priceRefundItems(lines, [{orderLineId: 'other', qty: 1}]),
    ).toThrow(expect.objectContaining({code: 'notFound'}));
  });
});

describe('getDefaultRefundTenders', () => {
  const createPayment = (method, amount, giftCardId = null) => ({
    method,
    amount,
    giftCardId,
  });

  test('fills the non-cash methods first', () => {
    const payments = [
      createPayment('cash', 1500),
      createPayment('gift_card', 1000, 'gift:A'),
    ];

    expect(getDefaultRefundTenders(payments, 1200)).toEqual([
      createPayment('gift_card', 1000, 'gift:A'),
      createPayment('cash', 200),
    ]);
  });

  test('pays back exchange credit in cash', () => {
    expect(
      getDefaultRefundTenders([createPayment('exchange', 500)], 500),
    ).toEqual([createPayment('cash', 500)]);
  });

  test('returns to each method what it paid, in any steps', () => {
    const paymentArbitrary = fc
      .tuple(
        fc.constantFrom('cash', 'card_external', 'check'),
        fc.integer({min: 1, max: 1e6}),
      )
      .map(([method, amount]) => createPayment(method, amount));

    fc.assert(
      fc.property(
        fc.array(paymentArbitrary, {minLength: 1}),
        fc.integer({min: 1, max: 6}),
        (salePayments, qty) => {
          const total = sumBy(salePayments, payment => payment.amount);
          const payments = [...salePayments];
          const line = createLine({qty, total});
          for (const step of refundInSteps(line, Array(qty).fill(1))) {
            getDefaultRefundTenders(payments, step.total).forEach(tender =>
              payments.push({...tender, amount: -tender.amount}),
            );
          }

          for (const {method} of payments) {
            expect(
              sumBy(payments, payment =>
                payment.method === method ? payment.amount : 0,
              ),
            ).toBe(0);
          }
        },
      ),
    );
  });
});

test('roundCashTenders rounds the sum of the cash and nothing else', () => {
  const card = {method: 'card_external', amount: 101};
  const cash = {method: 'cash', amount: 102};

  expect(roundCashTenders([cash, card, cash], 5)).toEqual([
    card,
    {method: 'cash', amount: 205},
  ]);
});
