import {DEFAULT_PRINTER} from 'services/printing/schemas';
import {DRAWER_PULSE} from '../fakes/printer';
import {openShop} from './devices';
import {createNavigationPage} from './pages/navigationPage';
import {createPaymentPage} from './pages/paymentPage';
import {createPrinterPage} from './pages/printerPage';
import {createReceiptPage} from './pages/receiptPage';
import {createRegisterPage} from './pages/registerPage';
import {expectVisible} from './waitFor';

const HOST = '192.168.1.50';

async function openShopWithPrinter() {
  const device = await openShop();
  await device.shop.addProduct({name: 'Green tea', price: 450, stock: 5});
  await device.services.printing.savePrinter({
    actorId: device.shop.ownerId,
    values: {
      ...DEFAULT_PRINTER,
      host: HOST,
      isAutoPrint: true,
      hasDrawer: true,
    },
  });
  return {page: device.page, printerPage: createPrinterPage(device.page)};
}

async function openPrinterSettings(page) {
  await createNavigationPage(page).openSection('Settings');
  await page
    .getByRole('button', {name: 'Receipt printer', exact: true})
    .click();
}

async function sellForCash(page) {
  const registerPage = createRegisterPage(page);
  const paymentPage = createPaymentPage(page);
  await registerPage.addProduct('Green tea');
  await registerPage.pay();
  await paymentPage.addTender('Cash', '5.00');
  await paymentPage.complete();
  await createReceiptPage(page).finish();
}

test('the owner adds a printer and prints a test page', async () => {
  const {page} = await openShop();
  const printerPage = createPrinterPage(page);
  await openPrinterSettings(page);

  await printerPage.addPrinter({host: HOST});
  await printerPage.printTestPage();

  await expectVisible(page.getByText('The test page was sent'));
  await printerPage.expectJobs(['Test print']);
});

test('the owner removes the printer', async () => {
  const {page, printerPage} = await openShopWithPrinter();
  await openPrinterSettings(page);

  await printerPage.removePrinter();

  await expectVisible(page.getByText('Connect a receipt printer'));
});

test('a cash sale opens the drawer and prints its receipt', async () => {
  const {page, printerPage} = await openShopWithPrinter();

  await sellForCash(page);

  await printerPage.expectJobs([DRAWER_PULSE, 'Green tea']);
});

test('No sale opens the drawer', async () => {
  const {page, printerPage} = await openShopWithPrinter();

  await createRegisterPage(page).recordNoSale();

  await printerPage.expectJobs([DRAWER_PULSE]);
});

test('a sale completes while the printer is off, and its receipt prints later', async () => {
  const {page, printerPage} = await openShopWithPrinter();
  await printerPage.setReachable(false);

  await sellForCash(page);
  await printerPage.getStatus('1 waiting').click();
  await expectVisible(page.getByText('does not answer'));
  await printerPage.setReachable(true);

  await printerPage.expectJobs(['Green tea']);
  await expectVisible(page.getByText('Nothing is waiting'));
});
