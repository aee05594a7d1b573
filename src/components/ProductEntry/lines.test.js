import {incrementLine, upsertLine} from './lines';

const TEA = {productId: 'tea', qty: 1};
const JAM = {productId: 'jam', qty: 4};

test('upsertLine adds a new product at the top', () => {
  expect(upsertLine([TEA], JAM)).toEqual([JAM, TEA]);
});

test('upsertLine keeps the position of a listed product', () => {
  expect(upsertLine([TEA, JAM], {...JAM, qty: 9})).toEqual([
    TEA,
    {...JAM, qty: 9},
  ]);
});

test('incrementLine adds 1 to a listed product and moves it to the top', () => {
  expect(incrementLine([TEA, JAM], {productId: 'jam'}, 'qty')).toEqual([
    {...JAM, qty: 5},
    TEA,
  ]);
});
