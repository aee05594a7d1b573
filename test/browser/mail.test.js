import {openShop} from './devices';
import {createMailPage, TEST_MAIL_ACCOUNT} from './pages/mailPage';
import {createNavigationPage} from './pages/navigationPage';
import {createPaymentPage} from './pages/paymentPage';
import {createReceiptPage} from './pages/receiptPage';
import {createRegisterPage} from './pages/registerPage';
import {expectVisible} from './waitFor';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo';

async function openEmailDialog({hasAccount}) {
  const {page, shop, services} = await openShop();
  await shop.addProduct({name: 'Green tea', price: 450, stock: 5});
  if (hasAccount) {
    await services.mail.saveAccount({
      actorId: shop.ownerId,
      values: TEST_MAIL_ACCOUNT,
    });
  }
  const registerPage = createRegisterPage(page);
  const paymentPage = createPaymentPage(page);
  await registerPage.addProduct('Green tea');
  await registerPage.pay();
  await paymentPage.addTender('Cash', '5.00');
  await paymentPage.complete();
  await createReceiptPage(page).email();
  return {page, mailPage: createMailPage(page)};
}

async function expectShareOffer(page, mailPage) {
  const download = page.waitForEvent('download');
  await mailPage.shareInstead();
  expect((await download).suggestedFilename()).toMatch(/\.png$/);
}

test('the owner adds a mail account and sends a test email', async () => {
  const {page} = await openShop();
  const mailPage = createMailPage(page);
  await createNavigationPage(page).openSection('Settings');
  await page.getByRole('button', {name: 'Email'}).click();

  await mailPage.addAccount(TEST_MAIL_ACCOUNT);
  await mailPage.sendTestEmail();

  await expectVisible(page.getByText('Email sent to shop@example.com'));
  expect(await mailPage.getSentMessages()).toMatchObject([
    {to: 'shop@example.com', account: TEST_MAIL_ACCOUNT},
  ]);
});

test('a receipt is emailed with its image', async () => {
  const {page, mailPage} = await openEmailDialog({hasAccount: true});

  await mailPage.sendTo('ada@example.com');

  await expectVisible(page.getByText('Email sent to ada@example.com'));
  const [{to, attachment}] = await mailPage.getSentMessages();
  expect(to).toBe('ada@example.com');
  expect(attachment.contentBase64.startsWith(PNG_SIGNATURE_BASE64)).toBe(true);
});

test('without a mail account the app says so and offers Share', async () => {
  const {page, mailPage} = await openEmailDialog({hasAccount: false});

  await expectVisible(page.getByText('No mail account is set up yet'));
  await expectShareOffer(page, mailPage);
});

test('after a refusal the app says so and offers Share', async () => {
  const {page, mailPage} = await openEmailDialog({hasAccount: true});
  await mailPage.setRefusal('smtpLoginRefused');

  await mailPage.sendTo('ada@example.com');

  await expectVisible(page.getByText('did not accept the user name'));
  await expectShareOffer(page, mailPage);
});
