import {openShop} from '../browser/devices';
import {createPaymentPage} from '../browser/pages/paymentPage';
import {createRegisterPage} from '../browser/pages/registerPage';

test('5. A gift card has a balance of 10.00 and the order total is 25.00. Add the gift card and then 15.00 cash. The sale completes and the card balance is 0.', async () => {
  const {page, shop, services} = await openShop();
  await shop.addProduct({name: 'Teapot', price: 2500});
  await shop.issueGiftCard('GIFT-7Q2M', 1000);
  const register = createRegisterPage(page);
  const payment = createPaymentPage(page);

  await register.addProduct('Teapot');
  await register.pay();
  await payment.addGiftCard('gift-7q2m');
  await payment.expectEntryAmount('$15.00');
  await payment.addTender('Cash', '15.00');
  await payment.complete();

  expect(
    await services.orders.listOrders({actorId: shop.ownerId}),
  ).toMatchObject([{status: 'paid', total: 2500}]);
  expect(await shop.getGiftCardBalance('GIFT-7Q2M')).toBe(0);
});
