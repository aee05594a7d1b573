import {DEFAULT_PRINTER} from 'services/printing/schemas';
import {openShop} from '../browser/devices';
import {createNavigationPage} from '../browser/pages/navigationPage';
import {createPaymentPage} from '../browser/pages/paymentPage';
import {createReceiptPage} from '../browser/pages/receiptPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {waitForPlatformRecord} from '../browser/platformRecords';

const GERMAN_LABELS = ['Beleg 0001', 'Zwischensumme', 'MwSt.', 'Summe', 'Bar'];

async function setReceiptLanguage(page, name) {
  await createNavigationPage(page).openSection('Settings');
  await page.getByRole('button', {name: 'Receipts and invoices'}).click();
  await page.getByRole('radio', {name}).click();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await page.getByText('Saved', {exact: true}).waitFor();
}

test('10. Set the receipt language to German and print a receipt. The labels appear in German.', async () => {
  const {page, shop, services} = await openShop({setupValues: {taxRate: 19}});
  await shop.addProduct({name: 'Tea'});
  await services.printing.savePrinter({
    actorId: shop.ownerId,
    values: {...DEFAULT_PRINTER, host: '127.0.0.1'},
  });
  const register = createRegisterPage(page);
  const receipt = createReceiptPage(page);

  await setReceiptLanguage(page, 'Deutsch');
  await createNavigationPage(page).openSection('Register');
  await register.addProduct('Tea');
  await register.pay();
  await createPaymentPage(page).complete();
  await receipt.print();

  const job = await waitForPlatformRecord(page, 'sockets', 'printedJobs');
  for (const label of GERMAN_LABELS) {
    await receipt.expectLine(label);
    expect(job.text).toContain(label);
  }
  expect(job.text).not.toMatch(/Receipt|Total|Cash/);
});
