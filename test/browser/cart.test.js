import {TEST_PINS} from '../shopFixture';
import {openRegister} from './openRegister';
import {
  expectHidden,
  expectText,
  expectVisible,
  waitForAssertion,
} from './waitFor';

test('a line that is swiped away comes back with Undo', async () => {
  const {page, register} = await openRegister();
  await register.addProduct('Tea', 2);
  await register.addProduct('Jam');

  await register.swipeLine('Tea');
  await register.expectTotal('$6.00');
  await expectVisible(register.getLine('Jam'));
  await page.getByRole('button', {name: 'Undo'}).click();

  await register.expectTotal('$14.00');
});

test('a line that is swiped and drawn back stays in the cart', async () => {
  const {page, register} = await openRegister();
  await register.addProduct('Tea');
  const line = register.getLine('Tea');
  const {x, y, width, height} = await line.boundingBox();
  const moveTo = distance =>
    page.mouse.move(x + width - 10 - distance, y + height / 2, {steps: 8});

  await moveTo(0);
  await page.mouse.down();
  await moveTo(120);
  await moveTo(20);
  await page.mouse.up();

  await waitForAssertion(async () =>
    expect((await line.boundingBox()).x).toBe(x),
  );
  await register.expectTotal('$4.00');
});

test('a long cart scrolls to the line that is added', async () => {
  const {page, shop, register} = await openRegister();
  for (let index = 0; index < 20; index += 1) {
    const product = await shop.addProduct({name: `Yarn ${index}`});
    await page.evaluate(
      payload =>
        window.tillwell.store.dispatch({type: 'cart/productAdded', payload}),
      {product},
    );
  }

  await register.addProduct('Jam');

  await waitForAssertion(async () => {
    const {y, height} = await register.getLine('Jam').boundingBox();
    const footerBox = await page.getByTestId('order-discount').boundingBox();
    expect(y + height).toBeLessThanOrEqual(footerBox.y);
  });
});

test('a typed quantity is checked beside its field', async () => {
  const {page, register} = await openRegister();
  await register.addProduct('Tea');

  await register.setQuantity('Tea', '1.5');
  await expectVisible(page.getByText('Enter a whole number'));
  await page.getByRole('textbox', {name: 'Quantity'}).fill('12');
  await page.keyboard.press('Enter');

  await register.expectTotal('$48.00');
});

test('selling more than the stock warns and still completes', async () => {
  const {shop, jam, register, payment} = await openRegister();

  await register.addProduct('Jam', 2);
  await expectText(register.getLine('Jam'), 'Stock will go negative');
  await register.pay();
  await payment.complete();

  expect(await shop.getStock(jam)).toBe(-1);
});

test('a product without a price asks for one', async () => {
  const {page, shop, register} = await openRegister();
  await shop.addProduct({name: 'Gift wrap', price: null});

  await register.addProduct('Gift wrap');
  await page.getByRole('textbox', {name: 'Price'}).fill('2,50');
  await page.keyboard.press('Enter');

  await register.expectTotal('$2.50');
});

test('the search ignores word order, case and accents', async () => {
  const {shop, register} = await openRegister();
  await shop.addProduct({name: 'Crème brûlée'});

  await register.search('BRULEE creme');

  await expectHidden(register.getTile('Tea'));
  await expectVisible(register.getTile('Crème brûlée'));
});

test('the grid sorts by price', async () => {
  const {register} = await openRegister();
  await register.expectTileOrder(['Jam', 'Tea']);

  await register.sortBy('Price');

  await register.expectTileOrder(['Tea', 'Jam']);
});

test("a manager's PIN approves one discount, and not a larger order", async () => {
  const {page, login, register, payment, listOrders, switchToCashier} =
    await openRegister();
  await switchToCashier();
  await register.addProduct('Tea');

  await register.setOrderDiscount({percent: '50'});
  await login.approve('Martin', TEST_PINS.manager);
  await register.expectTotal('$2.00');
  await register.addProduct('Jam');
  await register.pay();
  await expectVisible(page.getByText('above the limit of 25%'));
  await login.approve('Martin', TEST_PINS.manager);
  await payment.complete();

  expect(await listOrders()).toMatchObject([{total: 500}]);
});

test('a saved discount and a promo code need no approval', async () => {
  const {shop, register, payment, listOrders, switchToCashier} =
    await openRegister();
  await shop.addPromoCode({code: 'HALF', percent: 50});
  await switchToCashier();
  await register.addProduct('Tea');

  await register.setLineDiscount('Tea', {savedName: '50% off'});
  await register.enterPromoCode(' half ');
  await register.expectTotal('$1.00');
  await register.pay();
  await payment.complete();

  expect(await listOrders()).toMatchObject([{total: 100}]);
});

test('a parked sale resumes with its customer, and the current one is parked first', async () => {
  const {page, shop, register} = await openRegister();
  await shop.addRecord('customers', {name: 'Nora'});
  await register.addProduct('Tea', 2);
  await register.chooseCustomer('Nora');
  await register.parkSale('Blue coat');
  await register.addProduct('Jam');

  await register.resumeSale('Blue coat');
  await page.getByRole('button', {name: 'Park sale'}).click();

  await register.expectTotal('$8.00');
  await expectVisible(page.getByRole('button', {name: 'Nora'}));
  await waitForAssertion(async () =>
    expect(
      await shop.services.parkedSales.listParkedSales({actorId: shop.ownerId}),
    ).toMatchObject([{name: 'Jam', total: 600}]),
  );
});

test('Clear empties the cart', async () => {
  const {register} = await openRegister();
  await register.addProduct('Tea');

  await register.clear();

  await register.expectItemCount('0 items');
});
