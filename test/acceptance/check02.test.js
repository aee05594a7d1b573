import {openShop} from '../browser/devices';
import {createPaymentPage} from '../browser/pages/paymentPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {expectText} from '../browser/waitFor';

test('2. A product has stock 10. Sell qty 3 for cash 20.00 on a 14.50 total. The order is paid, the change shown is 5.50 and stock is 7.', async () => {
  const {page, shop, services} = await openShop();
  const product = await shop.addProduct({name: 'Tea', price: 500, stock: 10});
  const register = createRegisterPage(page);
  const payment = createPaymentPage(page);

  await register.addProduct('Tea', 3);
  await register.setOrderDiscount({amount: '0.50'});
  await register.expectTotal('$14.50');
  await register.pay();
  await payment.addTender('Cash', '20.00');
  await payment.expectChange('$5.50');
  await payment.complete();

  await expectText(page.getByTestId('receipt-change'), '$5.50');
  expect(
    await services.orders.listOrders({actorId: shop.ownerId}),
  ).toMatchObject([{status: 'paid', total: 1450}]);
  expect(await shop.getStock(product)).toBe(7);
});
