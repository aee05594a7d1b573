import {payCard} from '../shopFixture';
import {openShop, VIEWPORTS} from './devices';
import {createNavigationPage} from './pages/navigationPage';
import {createOrdersPage} from './pages/ordersPage';
import {createPaymentPage} from './pages/paymentPage';
import {createReceiptPage} from './pages/receiptPage';
import {createRefundPage} from './pages/refundPage';
import {createRegisterPage} from './pages/registerPage';
import {expectHidden, expectText, expectVisible} from './waitFor';

/** A shop with 10 units of Tea at 5.00, and the pages that these tests use. */
async function openTeaShop(deviceOptions) {
  const {page, shop, services} = await openShop(deviceOptions);
  const tea = await shop.addProduct({name: 'Tea', price: 500, stock: 10});
  const orders = createOrdersPage(page);
  return {
    page,
    shop,
    services,
    tea,
    orders,
    items: [{product: tea, qty: 3}],
    refund: createRefundPage(page),
    receipt: createReceiptPage(page),
    getOrder: orderId =>
      services.orders.getOrder({actorId: shop.ownerId, orderId}),
    async openFirstOrder() {
      await orders.open();
      await orders.openOrder('0001');
    },
  };
}

describe('the list', () => {
  test('narrows by status and by search', async () => {
    const {shop, items, orders} = await openTeaShop();
    await shop.sell(items);
    await shop.sell(items);
    await shop.saveInvoice(items);
    await orders.open();
    await expectVisible(orders.getOrderRow('0003'));

    await orders.chooseFilter('Status', 'Paid');
    await expectHidden(orders.getOrderRow('0003'));
    await orders.search('1');

    await expectHidden(orders.getOrderRow('0002'));
    await expectVisible(orders.getOrderRow('0001'));
  });

  test('opens the order of a scanned receipt', async () => {
    const {page, shop, services, items, orders} = await openTeaShop();
    const {blocks} = await services.receipts.getReceipt({
      orderId: await shop.sell(items),
    });
    await orders.open();

    await orders.getButton('Scan a receipt').click();
    await createRegisterPage(page).scanWithCamera(blocks.at(-1).value);

    await expectVisible(page.getByRole('heading', {name: 'Order 0001'}));
  });
});

describe('Delete', () => {
  test.each(['tablet', 'phone'])(
    'takes a paid order off the list and reverses its stock on a %s',
    async size => {
      const {page, shop, tea, items, orders, openFirstOrder} =
        await openTeaShop({viewport: VIEWPORTS[size]});
      await shop.sell(items);
      await openFirstOrder();

      await orders.trashOrder({reason: 'Rung up twice'});

      await expectVisible(page.getByText('No orders yet'));
      expect(await shop.getStock(tea)).toBe(10);
    },
  );

  test('books cash that is handed back for a closed shift in the current one', async () => {
    const {shop, services, items, orders, openFirstOrder} = await openTeaShop();
    const actorId = shop.ownerId;
    const openShift = () =>
      services.shifts.openShift({actorId, openingFloat: 10000});
    const firstShiftId = await openShift();
    await shop.sell(items);
    await services.shifts.closeShift({
      actorId,
      shiftId: firstShiftId,
      counts: [],
      otherAmount: 11500,
    });
    const shiftId = await openShift();
    await openFirstOrder();

    await orders.trashOrder({isCashReturned: true});

    const shift = await services.shifts.getShift({actorId, shiftId});
    expect(shift.expectedCash).toBe(8500);
  });
});

describe('Refund', () => {
  async function startCardRefund() {
    const view = await openTeaShop();
    const orderId = await view.shop.sell(view.items, {
      tenders: [payCard(1500)],
    });
    await view.openFirstOrder();
    await view.orders.startRefund();
    return {
      ...view,
      orderId,
      getRefunds: async () => (await view.getOrder(orderId)).refunds,
    };
  }

  test('pays back the original method and keeps damaged units out of stock', async () => {
    const {shop, tea, refund, receipt} = await startCardRefund();

    await refund.selectAll();
    await refund.markUnitDamaged('Tea');
    await refund.typeReason('Torn box');
    await refund.submit();

    await receipt.expectLine('Card on terminal\n-$15.00');
    expect(await shop.getStock(tea)).toBe(9);
  });

  test('splits between methods', async () => {
    const {refund, receipt, getRefunds} = await startCardRefund();

    await refund.selectAll();
    await refund.splitTenders({Cash: '5', 'Card on terminal': '10'});
    await refund.submit();

    await receipt.expectChange('$5.00');
    expect((await getRefunds())[0].payments).toMatchObject([
      {method: 'card_external', amount: -1000},
      {method: 'cash', amount: -500},
    ]);
  });

  test('refuses a split that misses the total', async () => {
    const {orders, refund} = await startCardRefund();

    await refund.selectAll();
    await refund.splitTenders({Cash: '5'});

    await expectText(orders.dialog, 'The amounts must add up to $15.00.');
  });

  test('refuses a quantity beyond the sale', async () => {
    const {orders, refund} = await startCardRefund();

    await refund.typeQuantity('Tea', '4');

    await expectText(orders.dialog, 'Only 3 of this item');
  });

  test('shows a failed save and keeps the choices', async () => {
    const {page, shop, orderId, refund} = await startCardRefund();
    await refund.addUnit('Tea');
    await shop.trashOrder(orderId);

    await refund.submit();

    await expectText(page.getByRole('alert'), 'Only a paid order');
    await expectText(refund.submitButton, '$5.00');
  });

  test('pays back to a gift card that did not pay the order', async () => {
    const {page, shop, orders, refund, receipt} = await startCardRefund();
    await shop.issueGiftCard('GIFT-7Q2M', 100);
    await refund.addUnit('Tea');

    await orders.getButton('Change or split').click();
    await orders.getButton('Add a gift card').click();
    await createRegisterPage(page).scanWithCamera('gift-7q2m');
    await orders.getButton('Full amount: Gift card ***7Q2M').click();
    await orders.getButton('Apply').click();
    await refund.submit();

    await receipt.expectLine('Gift card ***7Q2M');
    expect(await shop.getGiftCardBalance('GIFT-7Q2M')).toBe(600);
  });

  test('acts once on a double tap', async () => {
    const {refund, receipt, getRefunds} = await startCardRefund();
    await refund.addUnit('Tea');

    await refund.submitButton.evaluate(button => {
      button.click();
      button.click();
    });

    await receipt.expectLine('Refund for receipt 0001');
    expect(await getRefunds()).toHaveLength(1);
  });
});

test('an invoice is paid from its order and then moves stock', async () => {
  const {page, shop, tea, items, orders, receipt, openFirstOrder} =
    await openTeaShop();
  await shop.saveInvoice(items);
  await openFirstOrder();

  await orders.takePayment();
  await createPaymentPage(page).complete();

  await receipt.expectLine('Receipt 0001');
  expect(await shop.getStock(tea)).toBe(7);
});

test('a customer leads to their own orders', async () => {
  const {page, shop, items, orders} = await openTeaShop();
  const {id: customerId} = await shop.addRecord('customers', {name: 'Ada'});
  await shop.sell(items, {customerId});
  await shop.sell(items);
  await createNavigationPage(page).openSection('Customers');
  await page.getByRole('button', {name: 'Ada'}).click();

  await orders.openOrder('0001');

  await expectVisible(orders.getOrderRow('0001'));
  await expectHidden(orders.getOrderRow('0002'));
});
