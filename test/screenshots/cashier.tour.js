import {createLoginPage} from '../browser/pages/loginPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {payCash, setUpShopFixture, TEST_PINS} from '../shopFixture';
import {defineTour} from './defineTour';

const LONG_RECEIPT_LINE_COUNT = 300;

/** Order 0001 is a sale of a Teapot, 0002 an open invoice and 0003 a long sale. */
async function arrangeShop(services) {
  const shop = await setUpShopFixture(services, {taxRate: 8});
  await shop.addUser('manager');
  await shop.addUser('cashier');
  await services.shifts.openShift({actorId: shop.ownerId, openingFloat: 15000});
  const teapot = await shop.addProduct({name: 'Teapot', price: 2400, stock: 9});
  const mug = await shop.addProduct({name: 'Mug', price: 900, stock: 400});
  await shop.sell([{product: teapot}], {tenders: [payCash(3000)]});
  await shop.saveInvoice([{product: mug, qty: 6}]);
  await shop.sell(Array(LONG_RECEIPT_LINE_COUNT).fill({product: mug}));
}

async function openOrder({page, openSection}, printedNumber) {
  await openSection('Orders');
  await page.getByTestId(`order-${printedNumber}`).click();
}

async function captureExchangePayout(tour) {
  const {page, t, capture, clickButton, signInAs} = tour;
  const register = createRegisterPage(page);
  await signInAs('manager');
  await openOrder(tour, '0001');
  await clickButton('orders.exchange');
  await clickButton('orders.refundForm.selectAll');
  await page.getByTestId('refund-submit').click();

  await signInAs('cashier');
  await register.addProduct('Mug');
  await capture('exchange');
  await register.pay();
  await page.getByTestId('complete').click({trial: true});
  await capture('payout');
  await page.getByTestId('complete').click();
  await capture('payout-approval');
  await createLoginPage(page, t('login.submit')).approve(
    'Martin',
    TEST_PINS.manager,
  );
  await page.getByTestId('done').click({trial: true});
  await capture('payout-receipt');
}

async function captureInvoicePayment(tour) {
  const {page, capture, clickButton} = tour;
  await openOrder(tour, '0002');
  await capture('invoice');
  await clickButton('orders.takePayment');
  await page.getByRole('radiogroup').last().getByRole('radio').last().click();
  await capture('invoice-payment');
  await page.getByTestId('complete').click();
  await page.getByTestId('done').click({trial: true});
  await capture('invoice-receipt');
}

defineTour(
  'cashier',
  async tour => {
    const {services, capture, clickButton, openSection, page} = tour;
    await arrangeShop(services);
    await captureExchangePayout(tour);
    await captureInvoicePayment(tour);

    await openOrder(tour, '0001');
    await capture('order');
    await openOrder(tour, '0003');
    await clickButton('orders.resendReceipt');
    await capture('long-receipt');

    await openSection('Shifts');
    await page.getByText(tour.t('shifts.open'), {exact: true}).first().click();
    await capture('shift');
  },
  {name: 'fresh'},
);
