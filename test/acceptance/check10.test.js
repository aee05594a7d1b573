import {DEFAULT_PRINTER} from 'services/printing/schemas';
import {openShop} from '../browser/devices';
import {createPaymentPage} from '../browser/pages/paymentPage';
import {createReceiptPage} from '../browser/pages/receiptPage';
import {createRegisterPage} from '../browser/pages/registerPage';
import {createSettingsPage} from '../browser/pages/settingsPage';
import {waitForPlatformRecord} from '../browser/platformRecords';

const GERMAN_LABELS = ['Beleg 0001', 'Zwischensumme', 'MwSt.', 'Summe', 'Bar'];

test('10. Set the receipt language to German and print a receipt. The labels appear in German.', async () => {
  const {page, shop, services} = await openShop({setupValues: {taxRate: 19}});
  await shop.addProduct({name: 'Tea'});
  await services.printing.savePrinter({
    actorId: shop.ownerId,
    values: {...DEFAULT_PRINTER, host: '127.0.0.1'},
  });
  const settings = createSettingsPage(page);
  const register = createRegisterPage(page);
  const receipt = createReceiptPage(page);

  await settings.openPane('Receipts and invoices');
  await page.getByRole('radio', {name: 'Deutsch'}).click();
  await settings.savePane();
  await settings.openSection('Register');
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
