import {assignDuplicateBarcode} from '../browser/duplicateBarcode';
import {createRegisterPage} from '../browser/pages/registerPage';
import {createShopFixture} from '../shopFixture';
import {defineTour} from './defineTour';

const LONG_NAME =
  'Aaronsburg hand-thrown stoneware teapot with a bamboo handle';
const BARCODE = '20000011';
const SHARED_BARCODE = '20000028';

/** Adds the steps that the tours below share. */
function createSteps(tour) {
  const {page, t, isWide, clickButton} = tour;
  const register = createRegisterPage(page);
  const getField = key =>
    page.getByRole('textbox', {name: t(key)}).filter({visible: true});
  return {
    ...tour,
    register,
    getField,
    closeDialog: () => clickButton('common.close'),
    openCart: () => isWide || register.openCart(),
    chooseMethod: method =>
      page.getByRole('radio', {name: t(`common.methods.${method}`)}).click(),
    async fillCart() {
      for (const index of [0, 0, 2, 3]) {
        await register.tiles.nth(index).click();
      }
    },
    async typeDigits(digits) {
      for (const digit of digits) {
        await page.getByRole('button', {name: digit, exact: true}).click();
      }
    },
  };
}

function defineRegisterTour(name, role, walk) {
  defineTour(name, async tour => {
    await tour.signInAs(role);
    const users = await tour.services.auth.listLoginUsers();
    const owner = users.find(user => user.role === 'owner');
    const shop = createShopFixture(tour.services, owner.id);
    await walk({...createSteps(tour), shop});
  });
}

defineRegisterTour('register', 'cashier', async steps => {
  const {page, register, capture, clickButton, getField, closeDialog} = steps;
  await register.tiles.first().waitFor();
  await capture('empty-cart');
  await getField('register.search').fill('xyzzy');
  await capture('no-results');
  await clickButton('register.showAll');

  await steps.fillCart();
  await capture('grid');
  await steps.openCart();
  await register.lines.nth(1).getByRole('button').first().click();
  await getField('common.discount').fill('10');
  await capture('line');
  await clickButton('common.apply');
  await getField('register.promoCode').fill('NOPE');
  await page.keyboard.press('Enter');
  await capture('cart');

  await clickButton('common.decrease', {name: ''});
  await capture('undo');
  await clickButton('common.undo');

  await page.getByTestId('order-discount').click();
  await getField('common.discount').fill('50');
  await capture('discount');
  await clickButton('common.apply');
  await capture('approval');
  await closeDialog();
  await getField('common.discount').fill('5');
  await clickButton('common.apply');

  for (const key of ['saveInvoice', 'noSale', 'clear']) {
    await clickButton(`register.${key}`);
    await capture(key);
    await closeDialog();
  }
  await clickButton('register.park');
  await capture('park');
  await clickButton('register.parkSubmit');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await clickButton('register.parkedCount', {count: ''});
  await capture('parked');
});

defineRegisterTour('scanner', 'owner', async steps => {
  const {page, shop, register, capture, clickButton} = steps;
  await shop.addProduct({name: 'Gift wrap', price: null, barcode: BARCODE});
  await clickButton('register.scan');
  await register.scanWithCamera(BARCODE);
  await capture('price');
  await steps.getField('register.price').fill('2');
  await page.keyboard.press('Enter');
  await capture('camera');
  await shop.addProduct({
    name: 'Oat milk',
    sku: 'OAT-1',
    barcode: SHARED_BARCODE,
  });
  const {id} = await shop.addProduct({name: LONG_NAME});
  await assignDuplicateBarcode(page, id, SHARED_BARCODE);
  await register.scanWithCamera(SHARED_BARCODE);
  await capture('chooser');
  await steps.closeDialog();

  await clickButton('common.back');
  await page.evaluate(() => {
    window.tillwell.services.platform.camera.access = 'denied';
  });
  await clickButton('register.scan');
  await capture('denied');
});

defineRegisterTour('payment', 'owner', async steps => {
  const {shop, register, capture, chooseMethod, typeDigits} = steps;
  await shop.issueGiftCard('TOUR-7Q2M', 1000);
  await shop.updateStore({cashIncrement: 10});
  await steps.fillCart();
  await register.pay();
  await capture('exact');

  await chooseMethod('gift_card');
  await steps.getField('payment.giftCardCode').fill('TOUR-7Q2M');
  await capture('gift-card');
  await steps.clickButton('records.scan');
  await capture('scan-dialog');
  await steps.closeDialog();
  await steps.clickButton('payment.addGiftCard');
  await steps.getField('payment.giftCardCode').waitFor({state: 'hidden'});
  await chooseMethod('card_external');
  await typeDigits('9900');
  await capture('too-large');
  await chooseMethod('cash');
  await typeDigits('200');
  await capture('split');
  await typeDigits('0');
  await capture('change');
});

defineRegisterTour('extremes', 'owner', async steps => {
  const {page, shop, register, capture} = steps;
  await shop.addProduct({name: LONG_NAME, price: 123456789, taxable: false});
  await register.addProduct(LONG_NAME);
  await capture('grid');
  await page.evaluate(
    payload =>
      window.tillwell.store.dispatch({type: 'cart/exchangeStarted', payload}),
    await createExchange(steps),
  );
  await steps.openCart();
  await capture('exchange');
  await register.pay();
  await steps.typeDigits('250000000');
  await capture('payment');
});

async function createExchange({shop, services}) {
  const product = await shop.addProduct({name: 'Zinc bucket', taxable: false});
  const orderId = await shop.sell([{product}]);
  const {lines, printedNumber} = await services.orders.getOrder({
    actorId: shop.ownerId,
    orderId,
  });
  const items = [{orderLineId: lines[0].id, qty: 1}];
  return {orderId, printedNumber, items, credit: product.price};
}
