import {openShop} from '../browser/devices';
import {createOrdersPage} from '../browser/pages/ordersPage';
import {createReceiptPage} from '../browser/pages/receiptPage';
import {createRefundPage} from '../browser/pages/refundPage';

test('3. A paid order has 3 units of one line. Refund 1 unit as a manager. The status becomes partially_refunded, stock rises by 1 and a negative payment is recorded.', async () => {
  const {page, shop, services, signIn} = await openShop();
  const product = await shop.addProduct({name: 'Tea', price: 500, stock: 10});
  const orderId = await shop.sell([{product, qty: 3}]);
  const managerId = await shop.addUser('manager');
  await signIn(managerId);
  const orders = createOrdersPage(page);
  const refund = createRefundPage(page);

  await orders.open();
  await orders.openOrder('0001');
  await orders.startRefund();
  await refund.addUnit('Tea');
  await refund.submit();
  await createReceiptPage(page).finish();

  await orders.expectStatus('Partially refunded');
  expect(await shop.getStock(product)).toBe(8);
  expect(
    await services.orders.getOrder({actorId: managerId, orderId}),
  ).toMatchObject({
    status: 'partially_refunded',
    refunds: [{userId: managerId, payments: [{method: 'cash', amount: -500}]}],
  });
});
