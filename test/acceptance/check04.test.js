import {openShop} from '../browser/devices';
import {createOrdersPage} from '../browser/pages/ordersPage';
import {expectHidden, expectVisible} from '../browser/waitFor';

test('4. A logged-in cashier opens an order. Refund and Delete are hidden.', async () => {
  const {page, shop, signIn} = await openShop();
  await shop.sell([{product: await shop.addProduct()}]);
  await signIn(await shop.addUser('cashier'));
  await expectHidden(page.getByRole('tab', {name: 'Reports'}));
  const orders = createOrdersPage(page);

  await orders.open();
  await orders.openOrder('0001');

  await expectVisible(orders.getButton('Resend receipt'));
  for (const name of ['Refund', 'Exchange', 'Delete']) {
    expect(await orders.getButton(name).count()).toBe(0);
  }
});
