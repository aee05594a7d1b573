import {createFormValues, productFormSchema} from './productForm';

function parseForm(values) {
  return productFormSchema.safeParse({
    ...createFormValues(),
    name: 'Tea',
    price: 350,
    ...values,
  });
}

test.each([
  [
    {},
    {
      price: 350,
      cost: 0,
      stock: 0,
      reorderLevel: 0,
      taxable: true,
      taxRate: null,
    },
  ],
  [{isPriceAsked: true, price: NaN}, {price: null}],
  [
    {taxMode: 'own', taxRate: 7},
    {taxable: true, taxRate: 7},
  ],
  [
    {taxMode: 'store', taxRate: 7},
    {taxable: true, taxRate: null},
  ],
  [
    {taxMode: 'none', taxRate: NaN},
    {taxable: false, taxRate: null},
  ],
])('form values %p become %p', (values, expectedValues) => {
  expect(parseForm(values).data).toMatchObject(expectedValues);
});

test.each([
  [{price: null}, 'price'],
  [{taxMode: 'own', taxRate: null}, 'taxRate'],
  [{cost: NaN}, 'cost'],
  [{stock: NaN}, 'stock'],
])('form values %p are refused at %s', (values, field) => {
  expect(parseForm(values).error.issues).toMatchObject([{path: [field]}]);
});

test('a stored null price opens as a price asked at the register', () => {
  expect(createFormValues({price: null}).isPriceAsked).toBe(true);
});
