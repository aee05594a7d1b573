import fc from 'fast-check';
import {exceedsDiscountLimit, isPromoCodeValid} from './discounts.js';

const createPercent = value => ({kind: 'percent', value});
const createAmount = value => ({kind: 'amount', value});
const createLine = (unitPrice, discount) => ({unitPrice, qty: 1, discount});

describe('exceedsDiscountLimit at 25 %', () => {
  test.each([
    ['25 % off a line', [createLine(1000, createPercent(25))], null, false],
    ['26 % off a line', [createLine(1000, createPercent(26))], null, true],
    ['2.51 off 10.00', [createLine(1000, createAmount(251))], null, true],
    ['26 % off the order', [createLine(1000)], createPercent(26), true],
    [
      'a free line in a large order',
      [createLine(100, createPercent(100)), createLine(100000)],
      null,
      true,
    ],
    [
      '20 % off a line and 20 % off the order',
      [createLine(1000, createPercent(20))],
      createPercent(20),
      true,
    ],
    [
      'a saved discount of 50 %',
      [createLine(1000)],
      {...createPercent(50), discountId: 'staff'},
      false,
    ],
  ])('%s', (title, lines, orderDiscount, isExceeded) => {
    expect(exceedsDiscountLimit({lines, orderDiscount}, 25)).toBe(isExceeded);
  });

  test('rounding never pushes a discount of exactly the limit over it', () => {
    const prices = fc.array(fc.nat(9999), {minLength: 1, maxLength: 20});
    fc.assert(
      fc.property(
        prices,
        fc.nat(100),
        fc.boolean(),
        (unitPrices, limit, isOnLines) => {
          const discount = createPercent(limit);
          const cart = {
            lines: unitPrices.map(price =>
              createLine(price, isOnLines ? discount : null),
            ),
            orderDiscount: isOnLines ? null : discount,
          };
          expect(exceedsDiscountLimit(cart, limit)).toBe(false);
        },
      ),
    );
  });
});

describe('isPromoCodeValid', () => {
  const record = {archived: false, deletedAt: null};
  const promoCode = {
    ...record,
    validFrom: '2026-03-01',
    validTo: '2026-03-31',
    maxUses: 2,
  };
  const discount = {...record, active: true};

  test.each([
    ['on its first day', {today: '2026-03-01'}, true],
    ['on its last day', {today: '2026-03-31'}, true],
    ['before its first day', {today: '2026-02-28'}, false],
    ['after its last day', {today: '2026-04-01'}, false],
    ['with one use left', {uses: 1}, true],
    ['at maxUses', {uses: 2}, false],
    [
      'without maxUses',
      {promoCode: {...promoCode, maxUses: null}, uses: 999},
      true,
    ],
    [
      'with an inactive discount',
      {discount: {...discount, active: false}},
      false,
    ],
    ['when archived', {promoCode: {...promoCode, archived: true}}, false],
    ['when unknown', {promoCode: null, discount: null}, false],
  ])('%s', (title, changes, isValid) => {
    expect(
      isPromoCodeValid({
        promoCode,
        discount,
        uses: 0,
        today: '2026-03-10',
        ...changes,
      }),
    ).toBe(isValid);
  });
});
