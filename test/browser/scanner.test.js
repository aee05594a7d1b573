import {TEST_PINS} from '../shopFixture';
import {assignDuplicateBarcode} from './duplicateBarcode';
import {openRegister, TEA_BARCODE} from './openRegister';
import {expectVisible} from './waitFor';

test('a USB scanner keeps working after a tap, a search and a dialog', async () => {
  const {register} = await openRegister();

  await register.scanWithKeyboard(TEA_BARCODE);
  await register.addProduct('Jam');
  await register.scanWithKeyboard(`0${TEA_BARCODE}`);
  await register.search('jam');
  await register.addProduct('Jam');
  await register.scanWithKeyboard(TEA_BARCODE);
  await register.recordNoSale();
  await register.scanWithKeyboard(TEA_BARCODE);

  await register.expectTotal('$28.00');
});

test('a code that is scanned into the search field adds its product', async () => {
  const {page, register} = await openRegister();

  await register.search(TEA_BARCODE);
  await page.keyboard.press('Enter');

  await register.expectTotal('$4.00');
  await expectVisible(register.getTile('Jam'));
});

test('the camera adds a product once per scan and stays open', async () => {
  const {page, register} = await openRegister();
  await register.openScanner();

  await register.scanWithCamera(TEA_BARCODE);

  await expectVisible(page.getByText('Added Tea. 1 in the cart.'));
  await expectVisible(page.getByTestId('camera'));
});

test('a denied camera shows manual entry', async () => {
  const {page, register} = await openRegister();
  await page.evaluate(() => {
    window.tillwell.services.platform.camera.access = 'denied';
  });
  await register.openScanner();
  await expectVisible(page.getByText('may not use the camera'));

  await page.getByLabel('Type the code').fill(TEA_BARCODE);
  await page.keyboard.press('Enter');

  await register.expectTotal('$4.00');
});

test('two products with one barcode are both offered', async () => {
  const {page, jam, register} = await openRegister();
  await assignDuplicateBarcode(page, jam.id, TEA_BARCODE);

  await register.scanWithKeyboard(TEA_BARCODE);
  const dialog = page.getByRole('dialog');
  await expectVisible(dialog.getByText('Tea'));
  await dialog.getByText('Jam').click();

  await register.expectTotal('$6.00');
});

test("a receipt's barcode opens its order", async () => {
  const {page, services, shop, tea, register} = await openRegister();
  const {blocks} = await services.receipts.getReceipt({
    actorId: shop.ownerId,
    orderId: await shop.sell([{product: tea}]),
  });

  await register.scanWithKeyboard(
    blocks.find(block => block.type === 'barcode').value,
  );

  await expectVisible(page.getByRole('heading', {name: 'Order 0001'}));
});

test("a cashier creates the product of an unknown code with a manager's PIN, and sells it", async () => {
  const {page, login, register, switchToCashier} = await openRegister();
  await switchToCashier();

  await register.scanWithKeyboard('4006381333931');
  await login.approve('Martin', TEST_PINS.manager);
  const form = page.getByRole('dialog', {name: 'Create product'});
  await form.getByLabel('Name', {exact: true}).fill('Pen');
  await form.getByLabel('Price', {exact: true}).fill('1.20');
  await form.getByRole('button', {name: 'Save'}).click();

  await register.expectTotal('$1.20');
});
