import {openShop} from './devices';
import {TEST_MAIL_ACCOUNT} from './pages/mailPage';
import {createOrdersPage} from './pages/ordersPage';
import {createReceiptPage} from './pages/receiptPage';
import {waitForPlatformRecord} from './platformRecords';
import {expectText, waitForAssertion} from './waitFor';

/** Opens order 0001 of a customer with an email address. `method` is the fixture's `sell` or `saveInvoice`. */
async function openCustomerOrder(method, lineCount = 1) {
  const {page, shop, services} = await openShop();
  await services.mail.saveAccount({
    actorId: shop.ownerId,
    values: TEST_MAIL_ACCOUNT,
  });
  const {id: customerId} = await shop.addRecord('customers', {
    name: 'Ada',
    email: 'ada@example.com',
  });
  const product = await shop.addProduct();
  await shop[method](Array(lineCount).fill({product}), {customerId});
  const orders = createOrdersPage(page);
  await orders.open();
  await orders.openOrder('0001');
  return {page, orders, receipt: createReceiptPage(page)};
}

async function sendEmail({page, orders}) {
  await orders.getButton('Email').click();
  await orders.getButton('Send', orders.dialog).click();
  return waitForPlatformRecord(page, 'mailer', 'sentMessages');
}

test('Print without a printer says so and shares the image', async () => {
  const {page, orders, receipt} = await openCustomerOrder('sell');
  await orders.resendReceipt();
  await receipt.expectLine('Receipt 0001');

  await receipt.print();
  await expectText(orders.dialog, 'No receipt printer is set up');
  await receipt.shareInstead();

  expect(
    await waitForPlatformRecord(page, 'share', 'sharedFiles'),
  ).toMatchObject({name: 'Receipt-0001.png', mimeType: 'image/png'});
});

test('a receipt is emailed to its customer as an image', async () => {
  const view = await openCustomerOrder('sell');
  await view.orders.resendReceipt();
  await view.receipt.expectLine('Receipt 0001');

  const {to, subject, attachment} = await sendEmail(view);

  expect([to, subject]).toEqual([
    'ada@example.com',
    'Receipt 0001 from Test Shop',
  ]);
  expect(atob(attachment.contentBase64).slice(1, 4)).toBe('PNG');
});

test('a receipt of 300 lines is emailed as a PDF', async () => {
  const view = await openCustomerOrder('sell', 300);
  await view.orders.resendReceipt();
  await view.receipt.expectLine('Receipt 0001');

  const {attachment} = await sendEmail(view);

  expect(attachment.name).toBe('Receipt-0001.pdf');
  expect(atob(attachment.contentBase64).slice(0, 4)).toBe('%PDF');
});

test('a receipt of 300 lines scrolls to its total', async () => {
  const {page, orders} = await openCustomerOrder('sell', 300);
  await orders.resendReceipt();
  const paper = page.getByTestId('receipt');
  await paper.hover();

  await waitForAssertion(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await paper.getByText('Total', {exact: true}).count()).toBe(1);
  });
});

test('an invoice is emailed to its customer as a PDF', async () => {
  const {to, attachment} = await sendEmail(
    await openCustomerOrder('saveInvoice'),
  );

  expect([to, attachment.name]).toEqual([
    'ada@example.com',
    'Invoice-0001.pdf',
  ]);
  expect(atob(attachment.contentBase64).slice(0, 4)).toBe('%PDF');
});
