import {createTransferPage} from '../browser/pages/transferPage';
import {defineTour} from './defineTour';

const CATALOG = [
  'Name;SKU;EAN;Category;Price;Stock',
  'Sourdough rolls;B-1;0401234500017;Bakery;0,45;120',
  'Professional dual-boiler espresso machine with steam wand XL;K-2;;Kitchen;1.234.567,89;2',
  'Grinder;K-3;4,01235E+12;Kitchen;199,00;2',
  'Mountain cheese;D-4;;Dairy;two euros;5',
  'Cheese by weight;D-5;;Dairy;variable;',
  'Sourdough rolls;B-1;;Bakery;0,50;10',
].join('\n');

async function startTour({page, t, signInAs}, paneId) {
  await signInAs('owner');
  const transferPage = createTransferPage(page, {t});
  await transferPage.openPane(paneId);
  return transferPage;
}

defineTour('import', async tour => {
  const {page, capture, clickButton} = tour;
  const transferPage = await startTour(tour, 'import');
  await capture('pane');

  await transferPage.chooseCsv('%PDF-1.7');
  await page.getByRole('alert').waitFor();
  await capture('refused');

  await transferPage.chooseCsv('Who;Where\nAnn;Berlin', 'customers');
  await transferPage.dialog.getByRole('alert').waitFor();
  await capture('unmatched');
  await clickButton('common.cancel');

  await transferPage.chooseCsv(CATALOG);
  await transferPage.expectCount('newRows', 3);
  await capture('preview');
  for (const tab of ['columns', 'errors']) {
    await transferPage.openTab(tab);
    await capture(tab);
  }
  await transferPage.importRows(3);
  await capture('result');
});

defineTour('export', async tour => {
  await startTour(tour, 'export');
  await tour.capture('pane');
});

defineTour('backup', async tour => {
  const {page, t, capture, clickButton, openSection} = tour;
  const transferPage = await startTour(tour, 'backup');
  await capture('pane');

  await clickButton('backup.backUpNow');
  const row = page
    .getByTestId('backup-row')
    .filter({hasText: t('backup.reasons.manual')});
  await row.scrollIntoViewIfNeeded();
  await capture('list');

  await row.getByRole('button', {name: t('common.restore')}).click();
  await transferPage.getButton(t('backup.replaceAll')).waitFor();
  await capture('confirm');
  await clickButton('common.cancel');

  await clickButton('backup.restoreFromFile');
  await transferPage.chooseBackup('{}');
  await transferPage.dialog.getByRole('alert').waitFor();
  await capture('refused');
  await clickButton('common.cancel');

  await openSection('Register');
  await page.evaluate(() =>
    window.tillwell.store.dispatch({type: 'backup/backupFailed'}),
  );
  await capture('notice');
});
