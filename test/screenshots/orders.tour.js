import {exchangeFirstLine} from '../exchangeFixture';
import {
  createShopFixture,
  payCard,
  payCash,
  payGiftCard,
  setUpShopFixture,
} from '../shopFixture';
import {defineTour} from './defineTour';

const LONG_NAME =
  'Hand-roasted single origin Ethiopian Yirgacheffe beans 250 g';

/** Adds orders of each kind to the demo shop; returns their printed numbers. */
async function arrangeOrders(services, actorId) {
  const shop = createShopFixture(services, actorId);
  const beans = await shop.addProduct({name: LONG_NAME, price: 1150});
  const scone = await shop.addProduct({name: 'Scone', price: 380, taxRate: 7});
  const yacht = await shop.addProduct({
    name: 'Yacht',
    price: 123456789,
    taxable: false,
  });
  const {id: customerId} = await shop.addRecord('customers', {
    name: 'Maximiliane Freifrau von Hohenberg-Lichtenstein zu Waldeck',
    email: 'maximiliane@example.com',
  });
  const giftCardId = await shop.issueGiftCard('TOUR-7Q2M', 1000);
  const items = [
    {product: beans, discount: {kind: 'percent', value: 10}},
    {product: scone, qty: 3},
  ];
  const idsByKind = {
    invoice: await shop.saveInvoice(items, {customerId}),
    large: await shop.sell([{product: yacht}], {
      customerId,
      tenders: [payCash(123456789)],
    }),
    exchange: await exchangeFirstLine(shop, await shop.sell(items), {
      price: 1500,
      cashAmount: 2000,
    }),
    sale: await shop.sell(items, {
      customerId,
      orderDiscount: {kind: 'amount', value: 100},
      tenders: [payGiftCard(giftCardId, 1000), payCard(500), payCash(2000)],
    }),
  };
  const numbers = {};
  for (const [kind, orderId] of Object.entries(idsByKind)) {
    const order = await services.orders.getOrder({actorId, orderId});
    numbers[kind] = order.printedNumber;
  }
  return numbers;
}

function createSteps({page, t, openSection}) {
  return {
    click: (key, values) =>
      page
        .getByRole('button', {name: t(key, values), exact: true})
        .last()
        .click(),
    async openOrder(printedNumber) {
      await openSection('Orders');
      await page.getByTestId(`order-${printedNumber}`).click();
    },
  };
}

async function captureList(tour) {
  const {page, t, capture, openSection, isPhone} = tour;
  const {click} = createSteps(tour);
  await openSection('Orders');
  await capture('list');
  if (isPhone) {
    await click('orders.filters');
  }
  await page
    .getByRole('combobox', {name: t('orders.filterLabels.status')})
    .selectOption({label: t('common.statuses.partially_refunded')});
  await capture('filtered');
  await page.getByRole('textbox', {name: t('orders.search')}).fill('nobody');
  await capture('no-results');
}

async function captureRefund(tour, printedNumber) {
  const {page, t, capture} = tour;
  const {click, openOrder} = createSteps(tour);
  await openOrder(printedNumber);
  await capture('detail');
  await click('orders.refund');
  await capture('refund-empty');
  await click('orders.refundForm.selectAll');
  await click('common.decrease', {name: 'Scone'});
  await click('common.increase', {
    name: t('orders.refundForm.damagedName', {name: 'Scone'}),
  });
  await capture('refund');
  await click('orders.refundForm.changeTenders');
  await capture('refund-tenders');
  await click('common.cancel');
  await page.getByTestId('refund-submit').click();
  await page.getByTestId('receipt').waitFor();
  await capture('refund-receipt');
  await click('common.done');
  await page.getByText(t('orders.invoicePdf')).scrollIntoViewIfNeeded();
  await capture('history');
  await click('orders.exchange');
  await click('orders.refundForm.selectAll');
  await capture('exchange');
  await click('common.back');
  await click('orders.resendReceipt');
  await capture('receipt');
  await click('common.print');
  await capture('no-printer');
  await click('common.cancel');
}

defineTour('orders', async tour => {
  const {services, capture, signInAs} = tour;
  const {click, openOrder} = createSteps(tour);
  const actorId = await signInAs('owner');
  const numbers = await arrangeOrders(services, actorId);
  if (!(await services.shifts.getOpenShiftId())) {
    await services.shifts.openShift({actorId, openingFloat: 10000});
  }

  await captureList(tour);
  await captureRefund(tour, numbers.sale);
  await openOrder(numbers.invoice);
  await capture('invoice');
  await openOrder(numbers.large);
  await capture('large-detail');
  await click('orders.refund');
  await click('orders.refundForm.selectAll');
  await capture('large-refund');
  await tour.page.getByTestId('refund-submit').click();
  await tour.page.getByTestId('receipt').waitFor();
  await capture('large-receipt');
  await openOrder(numbers.exchange);
  await click('common.delete');
  await capture('trash');
  await click('common.cancel');
  await click('orders.resendReceipt');
  await capture('exchange-receipt');
});

defineTour(
  'orders-new-shop',
  async ({services, capture, signInAs, openSection}) => {
    await setUpShopFixture(services);
    await signInAs('owner');
    await openSection('Orders');
    await capture('empty');
  },
  {name: 'test'},
);
