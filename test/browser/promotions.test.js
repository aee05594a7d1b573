import {DEFAULT_PRINTER} from 'services/printing/schemas';
import {DRAWER_PULSE} from '../fakes/printer';
import {openShop} from './devices';
import {createPrinterPage} from './pages/printerPage';
import {createRecordsPage} from './pages/recordsPage';
import {expectText, expectVisible} from './waitFor';

async function openPromotions(tabName) {
  const device = await openShop();
  const recordsPage = createRecordsPage(device.page);
  await recordsPage.openSection('Discounts');
  await recordsPage.screen.getByRole('tab', {name: tabName}).click();
  return {...device, recordsPage};
}

test('a promo code is created together with its discount', async () => {
  const {recordsPage} = await openPromotions('Promo codes');

  await recordsPage.clickButton('Add promo code');
  await recordsPage.fillFields({Code: 'spring5', 'Maximum uses': '20'});
  await recordsPage.clickDialogButton('Add discount');
  await recordsPage.chooseRadio('Fixed amount');
  await recordsPage.fillFields({Name: 'Spring', Value: '5'});
  await recordsPage.clickDialogButton('Save');
  await recordsPage.getField('Code').waitFor();
  await recordsPage.submitDialog();

  await expectText(recordsPage.getRow('SPRING5'), '$5.00 off · 0 of 20 used');
  await expectText(recordsPage.getRow('SPRING5'), 'Active');
});

test('a last day before the first is refused', async () => {
  const {shop, recordsPage} = await openPromotions('Promo codes');
  await shop.addPromoCode({code: 'SPRING', validFrom: '2030-05-01'});

  await recordsPage.openRow('SPRING');
  await recordsPage.clickButton('Edit');
  await recordsPage.dialog.getByRole('button', {name: 'Last day'}).click();
  await recordsPage.getField('Last day').fill('2030-04-30');
  await recordsPage.clickDialogButton('Done');
  await recordsPage.clickDialogButton('Save');

  await expectText(
    recordsPage.dialog,
    'The last day cannot be before the first day.',
  );
});

test('a gift card is issued, topped up once by a double tap, and deactivated', async () => {
  const {shop, recordsPage} = await openPromotions('Gift cards');

  await recordsPage.clickButton('Issue a gift card');
  const code = await recordsPage.getField('Code').inputValue();
  await recordsPage.fillFields({'Initial balance': '25'});
  await recordsPage.submitDialog('Issue');

  await recordsPage.clickButton('Top up');
  await recordsPage.fillFields({Amount: '10'});
  await recordsPage.chooseRadio('Card on terminal');
  await recordsPage.dialog
    .getByRole('button', {name: 'Top up'})
    .evaluate(button => {
      button.click();
      button.click();
    });
  await expectVisible(recordsPage.getText('Topped up'));
  expect(await shop.getGiftCardBalance(code)).toBe(3500);

  await recordsPage.clickButton('Deactivate');
  await expectText(recordsPage.dialog, '$35.00');
  await recordsPage.submitDialog('Deactivate');
  await expectText(recordsPage.getRow(code), 'Inactive');
});

test('cash for a gift card opens the drawer', async () => {
  const {page, services, shop, recordsPage} = await openPromotions(
    'Gift cards',
  );
  await services.printing.savePrinter({
    actorId: shop.ownerId,
    values: {...DEFAULT_PRINTER, host: '127.0.0.1', hasDrawer: true},
  });

  await recordsPage.clickButton('New gift card');
  await recordsPage.fillFields({'Initial balance': '25'});
  await recordsPage.submitDialog('Issue');

  await createPrinterPage(page).expectJobs([DRAWER_PULSE]);
});
