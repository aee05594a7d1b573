import {payCard, TEST_PINS, TEST_USER_NAMES} from '../shopFixture';
import {openRegister} from './openRegister';
import {createOrdersPage} from './pages/ordersPage';
import {createRefundPage} from './pages/refundPage';
import {expectHidden, expectText} from './waitFor';

/** Sells one `productKey` ('tea' or 'jam') and takes it back to the Register for an exchange. */
async function startExchange(productKey, saleOptions) {
  const device = await openRegister();
  const orders = createOrdersPage(device.page);
  const refund = createRefundPage(device.page);
  await device.shop.sell([{product: device[productKey]}], saleOptions);
  await orders.open();
  await orders.openOrder('0001');
  await orders.startExchange();
  await refund.selectAll();
  await refund.submit();
  return device;
}

test('an exchange for a dearer item takes only the difference', async () => {
  const {register, payment, receipt} = await startExchange('tea');

  await register.addProduct('Jam');
  await register.pay();
  await payment.complete();

  await receipt.expectLine('Exchange receipt 0002');
  await receipt.expectLine('Cash\n$2.00');
});

test('an exchange for a cheaper item hands back the difference in cash', async () => {
  const {page, register, payment} = await startExchange('jam');

  await register.addProduct('Tea');
  await register.pay();
  await payment.complete();

  await expectText(
    page.getByTestId('receipt-change').locator('..'),
    'Hand back in cash\n$2.00',
  );
});

test('a payout defaults to the method that paid the order', async () => {
  const {register, payment, receipt} = await startExchange('jam', {
    tenders: [payCard(600)],
  });

  await register.addProduct('Tea');
  await register.pay();
  await payment.complete();

  await receipt.expectLine('-$2.00');
  await expectHidden(receipt.paper.getByText('Cash', {exact: true}));
});

describe('a cashier who takes over an exchange', () => {
  async function requestCompletion() {
    const device = await startExchange('tea');
    await device.switchToCashier();
    await device.register.addProduct('Jam');
    await device.register.pay();
    await device.payment.completeButton.click();
    return device;
  }

  test("completes it with a manager's PIN", async () => {
    const {shop, tea, jam, login, receipt} = await requestCompletion();

    await login.approve(TEST_USER_NAMES.manager, TEST_PINS.manager);

    await receipt.expectLine('Exchange receipt 0002');
    expect([await shop.getStock(tea), await shop.getStock(jam)]).toEqual([
      10, 0,
    ]);
  });

  test('saves nothing when the approval is cancelled', async () => {
    const {page, payment, listOrders} = await requestCompletion();

    await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();

    await payment.expectEntryAmount('$2.00');
    expect(await listOrders()).toHaveLength(1);
  });
});
