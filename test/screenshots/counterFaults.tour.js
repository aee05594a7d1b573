import {createRegisterPage} from '../browser/pages/registerPage';
import {setUpShopFixture} from '../shopFixture';
import {defineTour} from './defineTour';
import {failService, stallService} from './serviceFaults';

async function captureFailedPayment({page, capture}) {
  const register = createRegisterPage(page);
  await register.addProduct('Teapot');
  await register.pay();
  await failService(page, 'sales', 'completeSale');
  await page.getByTestId('complete').click();
  await capture('payment');
}

async function captureFailedReads({page, capture, clickButton, openSection}) {
  await openSection('Orders');
  await page.getByTestId('order-0001').click();
  await failService(page, 'receipts', 'getReceipt');
  await clickButton('orders.resendReceipt');
  await capture('receipt');
  await clickButton('common.back');

  await failService(page, 'shifts', 'listShifts');
  await openSection('Shifts');
  await capture('shifts');
}

/** An order without fields makes its screen throw while it renders. */
async function captureCrash({page, t, capture, clickButton, openSection}) {
  await page.evaluate(() => {
    window.tillwell.services.orders.getOrder = () => Promise.resolve({});
  });
  await openSection('Orders');
  await page.getByTestId('order-0002').click();
  await page.getByText(t('common.crashTitle')).waitFor();
  await capture('crash');
  await clickButton('common.crashAction');
}

defineTour(
  'counter-faults',
  async tour => {
    const {page, t, services, capture, signInAs} = tour;
    const shop = await setUpShopFixture(services);
    const product = await shop.addProduct({name: 'Teapot', stock: 9});
    await shop.sell([{product}]);
    await shop.sell([{product}]);
    await signInAs('owner');

    await captureFailedPayment(tour);
    await captureFailedReads(tour);
    await captureCrash(tour);

    await failService(page, 'products', 'searchProducts');
    await page.getByRole('textbox', {name: t('register.search')}).fill('tea');
    await capture('register');

    // A restart empties the query cache.
    await tour.restart();
    await signInAs('owner');
    await stallService(page, 'orders', 'listOrders');
    await tour.openSection('Orders');
    await capture('orders-loading');
  },
  {name: 'fresh', expectedErrors: [/RangeError|TypeError/]},
);
