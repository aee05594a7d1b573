import {openShop} from './devices';
import {createOrdersPage} from './pages/ordersPage';
import {createPaymentPage} from './pages/paymentPage';
import {createNavigationPage} from './pages/navigationPage';
import {createReceiptPage} from './pages/receiptPage';
import {createRefundPage} from './pages/refundPage';
import {createRegisterPage} from './pages/registerPage';
import {createReportsPage} from './pages/reportsPage';
import {createShiftsPage} from './pages/shiftsPage';
import {createStockToolsPage} from './pages/stockToolsPage';
import {expectText, expectVisible} from './waitFor';

test('after a whole day the drawer, the closing report and the sales report agree to the cent', async () => {
  const {page, shop} = await openShop({setupValues: {taxRate: 8}});
  await shop.updateStore({cashIncrement: 5});
  const tea = await shop.addProduct({
    name: 'Tea',
    sku: 'TEA',
    price: 450,
    stock: 10,
  });
  const mug = await shop.addProduct({name: 'Mug', price: 1200, stock: 10});
  const orders = createOrdersPage(page);
  const payment = createPaymentPage(page);
  const refund = createRefundPage(page);
  const register = createRegisterPage(page);
  const reports = createReportsPage(page);
  const shifts = createShiftsPage(page);
  const stockTools = createStockToolsPage(page);

  async function payCart(methodName) {
    await register.pay();
    await payment.chooseMethod(methodName);
    await payment.complete();
    await createReceiptPage(page).finish();
  }

  await shifts.open();
  await shifts.openShift('100');

  // A mug is parked while three teas are sold for 14.58, paid as 14.60.
  await createNavigationPage(page).openSection('Register');
  await register.addProduct('Mug');
  await register.parkSale('Sam');
  await register.addProduct('Tea', 3);
  await payCart('Cash');
  await register.resumeSale('Sam');
  await register.expectTotal('$12.96');
  await payCart('Card on terminal');

  // One tea (4.86) is exchanged for a mug (12.96), and 8.10 is paid in cash.
  await orders.open();
  await orders.openOrder('0001');
  await orders.startExchange();
  await refund.addUnit('Tea');
  await refund.submit();
  await register.addProduct('Mug');
  await payCart('Cash');

  await shifts.open();
  await shifts.payOut('7', 'Milk');
  await stockTools.receiveGoods(tea, {quantity: '12', unitCost: '2'});
  await stockTools.openCountSheet();
  await stockTools.typeCount('Mug', '7');
  await stockTools.applyCount();

  await shifts.open();
  await shifts.expectDrawerAmount('$115.70');
  await shifts.closeShift({$100: '1', $5: '3', '$0.10': '7'});
  await expectVisible(page.getByText('Balanced'));
  await shifts.expectFigure('Net sales', '$33.00');
  await shifts.expectFigure('8% on $33.00', '$2.64');
  await shifts.expectFigure('Cash', '$22.70');
  await shifts.expectFigure('Card on terminal', '$12.96');

  await reports.open();
  await reports.selectPreset('today');
  await expectText(reports.getFigure('netSales'), '$33.00');
  const paymentRows = page
    .getByRole('table', {name: 'Payments by method'})
    .getByRole('row');
  await expectText(paymentRows.filter({hasText: 'Cash'}), '$22.70');
  await expectText(paymentRows.filter({hasText: 'Card on terminal'}), '$12.96');
  await reports.selectReport('tax');
  await expectVisible(page.getByRole('row').filter({hasText: '$2.64'}));

  expect([await shop.getStock(tea), await shop.getStock(mug)]).toEqual([20, 7]);
});
