import {MAX_QUANTITY} from '@tillwell/core';
import {
  createCheckoutCart,
  createDiscountApproval,
  needsDiscountApproval,
} from './checkout';
import {
  cartCleared,
  cartSlice,
  discountsApproved,
  INITIAL_CART_STATE,
  lineChanged,
  lineRemoved,
  lineRestored,
  orderDiscountChanged,
  orderIdAssigned,
  productAdded,
  saleResumed,
} from './slice';

const addTea = productAdded({product: {id: 'tea', name: 'Tea', price: 400}});
const addJam = productAdded({product: {id: 'jam', name: 'Jam', price: 600}});
const createPercent = value => ({kind: 'percent', value});
const changeLine = (lineId, changes) => lineChanged({lineId, changes});
const reduceActions = (actions, state = INITIAL_CART_STATE) =>
  actions.reduce(cartSlice.reducer, state);
const getLines = (...args) => reduceActions(...args).sale.lines;

describe('adding a product', () => {
  test('again raises the quantity of its line', () => {
    expect(getLines([addTea, addJam, addTea])).toMatchObject([
      {productId: 'tea', qty: 2},
      {productId: 'jam', qty: 1},
    ]);
  });

  test('does not extend a discounted line', () => {
    const discount = createPercent(10);

    expect(getLines([addTea, changeLine(1, {discount}), addTea])).toMatchObject(
      [
        {qty: 1, discount},
        {qty: 1, discount: null},
      ],
    );
  });

  test('at another asked price makes another line', () => {
    const product = {id: 'wrap', name: 'Gift wrap', price: null};

    expect(
      getLines([200, 300].map(unitPrice => productAdded({product, unitPrice}))),
    ).toMatchObject([{unitPrice: 200}, {unitPrice: 300}]);
  });

  test('stops at MAX_QUANTITY', () => {
    expect(
      getLines([addTea, changeLine(1, {qty: MAX_QUANTITY}), addTea]),
    ).toMatchObject([{qty: MAX_QUANTITY}]);
  });
});

describe('undoing a removal', () => {
  const state = reduceActions([addTea, addJam, orderIdAssigned('first')]);
  const undo = lineRestored({
    orderId: 'first',
    line: state.sale.lines[0],
    index: 0,
  });

  test('restores the line at its index, once', () => {
    expect(getLines([lineRemoved(1), undo, undo], state)).toEqual(
      state.sale.lines,
    );
  });

  test("adds nothing to the next customer's cart", () => {
    expect(getLines([lineRemoved(1), cartCleared(), undo], state)).toEqual([]);
  });
});

test('a resumed sale gives up its orderId', () => {
  const {sale} = reduceActions([addTea, orderIdAssigned('first')]);

  expect(reduceActions([saleResumed(sale)]).sale.orderId).toBeNull();
});

describe('an approval of 50 % off one line', () => {
  const store = {discountLimit: 25};
  const discounted = reduceActions([
    addTea,
    addJam,
    changeLine(1, {discount: createPercent(50)}),
  ]);
  const approved = reduceActions(
    [discountsApproved(createDiscountApproval(discounted.sale, 'manager'))],
    discounted,
  );

  test('still holds when other items are added', () => {
    const {sale} = reduceActions([addJam, addTea], approved);

    expect(needsDiscountApproval(sale, store)).toBe(false);
    expect(createCheckoutCart(sale).discountApproverId).toBe('manager');
  });

  test.each([
    ['a higher discount', changeLine(1, {discount: createPercent(90)})],
    ['a higher quantity', changeLine(1, {qty: 10})],
    ['another line', changeLine(2, {discount: createPercent(50)})],
    ['an order discount', orderDiscountChanged(createPercent(20))],
  ])('does not cover %s', (title, action) => {
    const {sale} = reduceActions([action], approved);

    expect(needsDiscountApproval(sale, store)).toBe(true);
    expect(createCheckoutCart(sale).discountApproverId).toBeNull();
  });
});
