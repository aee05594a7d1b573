import {openShop} from '../browser/devices';
import {createOrdersPage} from '../browser/pages/ordersPage';
import {createReportsPage} from '../browser/pages/reportsPage';
import {expectHidden, expectText} from '../browser/waitFor';
import {payCard} from '../shopFixture';

test('8. Trash a paid order. It leaves the Orders list, appears in the Trash report, and its stock is reversed.', async () => {
  const {page, shop} = await openShop();
  const product = await shop.addProduct({name: 'Tea', price: 500, stock: 10});
  await shop.sell([{product, qty: 3}], {tenders: [payCard(1500)]});
  const orders = createOrdersPage(page);
  const reports = createReportsPage(page);
  expect(await shop.getStock(product)).toBe(7);

  await orders.open();
  await orders.openOrder('0001');
  await orders.trashOrder({reason: 'Rung up twice'});
  await expectHidden(orders.getOrderRow('0001'));

  await reports.open();
  await expectText(reports.getFigure('netSales'), '$0.00');
  await reports.selectReport('trash');
  await reports.expectRow('Trash', 0, [
    '0001',
    'Olivia',
    'Rung up twice',
    '$15.00',
  ]);
  expect(await shop.getStock(product)).toBe(10);
});
