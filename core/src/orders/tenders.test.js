import fc from 'fast-check';
import {sumBy} from '../collections.js';
import {
  getGiftCardTenderLimit,
  getQuickCashAmounts,
  settleTenders,
  TENDER_METHODS,
} from './tenders.js';

const createTender = method => amount => ({method, amount});
const payCash = createTender('cash');
const payCard = createTender('card_external');

describe('settleTenders', () => {
  test('keeps 14.50 of 20.00 in cash and gives 5.50 change', () => {
    expect(
      settleTenders({total: 1450, tenders: [payCash(2000)]}),
    ).toMatchObject({
      payments: [{method: 'cash', amount: 1450, tendered: 2000}],
      change: 550,
      isComplete: true,
    });
  });

  test('reports what remains after a partial tender', () => {
    expect(
      settleTenders({total: 2500, tenders: [payCard(1000), payCash(500)]}),
    ).toMatchObject({remaining: 1000, change: 0, isComplete: false});
  });

  test('joins all cash into one payment', () => {
    const tenders = [payCash(500), payCard(1000), payCash(2000)];

    expect(settleTenders({total: 2500, tenders}).payments).toMatchObject([
      {method: 'card_external', amount: 1000},
      {method: 'cash', amount: 1500, tendered: 2500},
    ]);
  });

  test('does not complete when a card overpays', () => {
    expect(
      settleTenders({total: 1000, tenders: [payCard(1001)]}),
    ).toMatchObject({excess: 1, isComplete: false});
  });

  test('completes a total of 0 with no tender', () => {
    expect(settleTenders({total: 0, tenders: []})).toMatchObject({
      payments: [],
      isComplete: true,
    });
  });

  test.each([
    ['15.72 in cash down', [payCash(1570)], -2],
    ['only the cash part', [payCard(1004), payCash(570)], 2],
    ['no card payment', [payCard(1572)], 0],
  ])('at an increment of 0.05 rounds %s', (title, tenders, rounding) => {
    expect(
      settleTenders({total: 1572, tenders, cashIncrement: 5}),
    ).toMatchObject({rounding, change: 0, isComplete: true});
  });

  describe('for any tenders', () => {
    const amount = fc.nat(5000);
    const request = fc.record({
      total: amount,
      cashIncrement: fc.constantFrom(0, 5, 10),
      tenders: fc.array(
        fc.record({method: fc.constantFrom(...TENDER_METHODS), amount}),
        {maxLength: 4},
      ),
    });
    const sumAmounts = rows => sumBy(rows, row => row.amount);

    function assertWhenComplete(assertSettlement) {
      fc.assert(
        fc.property(request, input => {
          const settlement = settleTenders(input);
          fc.pre(settlement.isComplete);
          assertSettlement(settlement, input);
        }),
      );
    }

    test('the payments sum to the total plus the rounding', () => {
      assertWhenComplete(({payments, rounding}, {total}) =>
        expect(sumAmounts(payments)).toBe(total + rounding),
      );
    });

    test('all money handed over is kept or returned as change', () => {
      assertWhenComplete(({payments, change}, {tenders}) =>
        expect(sumAmounts(payments) + change).toBe(sumAmounts(tenders)),
      );
    });

    test('the rounding is at most half an increment', () => {
      assertWhenComplete(({rounding}, {cashIncrement}) =>
        expect(2 * Math.abs(rounding)).toBeLessThanOrEqual(cashIncrement),
      );
    });

    test('adding cashDue leaves nothing remaining', () => {
      fc.assert(
        fc.property(request, input => {
          const {cashDue} = settleTenders(input);
          const tenders = [...input.tenders, payCash(cashDue)];
          expect(settleTenders({...input, tenders}).remaining).toBe(0);
        }),
      );
    });
  });
});

describe('getGiftCardTenderLimit', () => {
  const giftCardId = 'gift:A';
  const draftedTender = {method: 'gift_card', giftCardId, amount: 1000};

  test.each([
    ['the balance', {balance: 1000, remaining: 2500, tenders: []}, 1000],
    [
      'the remaining amount',
      {balance: 5000, remaining: 2500, tenders: []},
      2500,
    ],
    [
      '0 for a card of 10.00 that is added twice',
      {balance: 1000, remaining: 1500, tenders: [draftedTender]},
      0,
    ],
    [
      '0 for an overdrawn card',
      {balance: -300, remaining: 100, tenders: []},
      0,
    ],
  ])('is %s', (title, input, expectedLimit) => {
    expect(getGiftCardTenderLimit({giftCardId, ...input})).toBe(expectedLimit);
  });

  test("ignores another card's tenders", () => {
    expect(
      getGiftCardTenderLimit({
        giftCardId: 'gift:B',
        balance: 700,
        remaining: 1500,
        tenders: [draftedTender],
      }),
    ).toBe(700);
  });
});

describe('getQuickCashAmounts', () => {
  test.each([
    [1252, 2, [1300, 1500, 2000, 5000]],
    [2000, 2, [5000, 10000, 50000, 100000]],
    [1280, 0, [1300, 1500, 2000, 5000]],
  ])('for %i at exponent %i offers %j', (amountDue, exponent, expected) => {
    expect(getQuickCashAmounts(amountDue, {exponent})).toEqual(expected);
  });

  test('offers no note above largestNote', () => {
    expect(
      getQuickCashAmounts(2000, {exponent: 2, largestNote: 10000}),
    ).toEqual([5000, 10000]);
  });

  test('offers ascending whole amounts above the amount due', () => {
    fc.assert(
      fc.property(fc.nat(10_000_000), amountDue => {
        const amounts = getQuickCashAmounts(amountDue, {exponent: 2});
        amounts.forEach((amount, index) => {
          expect(amount).toBeGreaterThan(amounts[index - 1] ?? amountDue);
          expect(amount % 100).toBe(0);
        });
      }),
    );
  });
});
