import {failService} from '../screenshots/serviceFaults';
import {payCard, TEST_PINS} from '../shopFixture';
import {VIEWPORTS} from './devices';
import {openRegister} from './openRegister';
import {createOrdersPage} from './pages/ordersPage';
import {createRefundPage} from './pages/refundPage';
import {expectText, expectVisible} from './waitFor';

/** Makes each write of a payment fail, or succeed again. */
function setDiskFull(page, isFull) {
  return page.evaluate(
    shouldFail =>
      window.tillwell.services.platform.database.open().then(connection => {
        connection.originalExecute =
          connection.originalExecute || connection.execute;
        connection.execute = (sql, params) =>
          shouldFail && sql.includes('INTO payments')
            ? Promise.reject(new Error('database or disk is full'))
            : connection.originalExecute(sql, params);
      }),
    isFull,
  );
}

test.each(['tablet', 'phone'])(
  'an exact cash sale is Pay and Complete on a %s, and leaves an empty cart',
  async size => {
    const {page, register, payment, receipt, listOrders} = await openRegister({
      viewport: VIEWPORTS[size],
    });
    await register.addProduct('Tea', 2);

    await register.pay();
    await payment.complete();
    await receipt.finish();

    expect(await listOrders()).toMatchObject([{status: 'paid', total: 800}]);
    await expectText(page.getByTestId('pay'), '$0.00');
  },
);

test('a double tap on Complete makes one order', async () => {
  const {register, payment, receipt, listOrders} = await openRegister();
  await register.addProduct('Tea');
  await register.pay();
  await payment.addTender('Cash', '20.00');

  await payment.completeButton.evaluate(button => {
    button.click();
    button.click();
  });

  await receipt.expectChange('$16.00');
  expect(await listOrders()).toHaveLength(1);
});

/** Taps `button` and reads the button `nextTestId` in the frame in which it appears, as that is when a second tap lands. */
function isNextButtonDisabled(button, nextTestId) {
  return button.evaluate(
    (element, testId) =>
      new Promise(resolve => {
        new MutationObserver(() => {
          const nextButton = document.querySelector(`[data-testid=${testId}]`);
          if (nextButton) {
            resolve(nextButton.disabled);
          }
        }).observe(document.body, {childList: true, subtree: true});
        element.click();
      }),
    nextTestId,
  );
}

test('a double tap on Pay does not complete the sale on a phone', async () => {
  const {page, register, payment} = await openRegister({
    viewport: VIEWPORTS.phone,
  });
  await register.addProduct('Tea');

  expect(await isNextButtonDisabled(page.getByTestId('pay'), 'complete')).toBe(
    true,
  );
  await payment.complete();
});

test('a double tap on Complete does not close the receipt', async () => {
  const {register, payment, receipt} = await openRegister();
  await register.addProduct('Tea');
  await register.pay();

  expect(await isNextButtonDisabled(payment.completeButton, 'done')).toBe(true);
  await receipt.finish();
});

test('a receipt that fails to load says that the sale is saved', async () => {
  const {page, register, payment} = await openRegister();
  await register.addProduct('Tea');
  await register.pay();
  await failService(page, 'receipts', 'getReceipt');

  await payment.complete();

  await expectText(page.getByRole('main'), 'Everything is saved');
});

test('a failed write saves nothing, keeps the cart and its tenders, and can be retried', async () => {
  const {page, shop, tea, register, payment, receipt, listOrders} =
    await openRegister();
  await register.addProduct('Tea');
  await register.pay();
  await payment.addTender('Cash', '5.00');
  await setDiskFull(page, true);

  await payment.completeButton.click();

  await expectText(page.getByRole('alert'), 'nothing was changed');
  expect(await listOrders()).toEqual([]);
  expect(await shop.getStock(tea)).toBe(10);

  await setDiskFull(page, false);
  await payment.complete();
  await receipt.expectChange('$1.00');
});

test('the cart and its draft tenders survive a restart and a change of user', async () => {
  const {shop, restart, login, register, payment} = await openRegister();
  await shop.addUser('cashier');
  await register.addProduct('Tea', 3);
  await register.pay();
  await payment.addTender('Card on terminal', '5.00');
  await payment.chooseMethod('Check');

  await restart();
  await login.logIn('Casey', TEST_PINS.cashier);
  await register.pay();

  await payment.expectEntryAmount('$7.00');
  await expectText(payment.tenders.first(), 'Card on terminal');
});

test('a price that changes during payment is shown before it is charged', async () => {
  const {page, services, shop, tea, register, payment, listOrders} =
    await openRegister();
  await register.addProduct('Tea');
  await register.pay();
  await payment.expectEntryAmount('$4.00');

  await services.products.saveProduct({
    actorId: shop.ownerId,
    id: tea.id,
    values: {price: 450},
  });

  await expectVisible(page.getByText('Check the new total'));
  await payment.expectEntryAmount('$4.50');
  await payment.complete();
  expect(await listOrders()).toMatchObject([{total: 450}]);
});

test('a total of 15.72 is paid as 15.70 with cash rounding', async () => {
  const {shop, register, payment, receipt} = await openRegister();
  await shop.updateStore({cashIncrement: 5});
  await shop.addProduct({name: 'Cheese', price: 1572});
  await register.addProduct('Cheese');

  await register.pay();
  await payment.expectEntryAmount('$15.70');
  await payment.addTender('Cash', '20.00');
  await payment.complete();

  await receipt.expectChange('$4.30');
});

test('a gift card that is added twice is refused', async () => {
  const {page, shop, register, payment} = await openRegister();
  await shop.issueGiftCard('GIFT', 300);
  await register.addProduct('Tea');
  await register.pay();
  await payment.addGiftCard('GIFT');
  await payment.expectEntryAmount('$1.00');

  await payment.addGiftCard('GIFT');

  await expectText(page.getByRole('alert'), 'no balance left');
  await payment.expectRemaining('$1.00');
});

test('an invoice is saved at the register and paid with two tenders, beside another cart', async () => {
  const {page, shop, tea, register, payment, receipt, listOrders} =
    await openRegister();
  const orders = createOrdersPage(page);
  await register.addProduct('Tea', 3);
  await register.saveAsInvoice();
  await receipt.finish();
  await register.addProduct('Jam');

  await orders.open();
  await orders.openOrder('0001');
  await orders.takePayment();
  await payment.addTender('Card on terminal', '2.00');
  await payment.chooseMethod('Cash');
  await payment.complete();
  await receipt.finish();

  expect(await listOrders()).toMatchObject([{status: 'paid', total: 1200}]);
  expect(await shop.getStock(tea)).toBe(7);
  await register.expectTotal('$6.00');
});

test.each([
  ['the customer pays in cash', 2, 'Cash'],
  ['the shop pays back by the original method', 1, 'Card on terminal'],
])('in an exchange, %s', async (title, qty, methodName) => {
  const {page, shop, jam, register, payment, listOrders} = await openRegister();
  const orders = createOrdersPage(page);
  const refund = createRefundPage(page);
  await shop.sell([{product: jam}], {tenders: [payCard(600)]});
  await orders.open();
  await orders.openOrder('0001');
  await orders.startExchange();
  await refund.selectAll();
  await refund.submit();

  await register.addProduct('Tea', qty);
  await register.pay();
  await payment.expectEntryAmount('$2.00');
  await expectText(payment.tenders, methodName);
  await payment.complete();

  expect(await listOrders()).toMatchObject([
    {status: 'paid', total: 400 * qty},
    {status: 'refunded'},
  ]);
});
