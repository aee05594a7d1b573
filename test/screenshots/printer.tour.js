import {MAX_JOB_COUNT, printRequested} from 'store/printing/slice';
import {createPrinterPage} from '../browser/pages/printerPage';
import {defineTour} from './defineTour';

defineTour(
  'printer',
  async ({page, t, capture, signInAs, openSection, clickButton}) => {
    const printerPage = createPrinterPage(page);
    await signInAs('owner');
    await openSection('Settings');
    await clickButton('settings.sections.printer');
    await capture('empty');

    await clickButton('printers.addPrinter');
    await page.getByLabel(t('printers.host')).fill('http://printer');
    await clickButton('common.save');
    await capture('form');
    await page.getByLabel(t('printers.host')).fill('192.168.1.50');
    await clickButton('common.save');
    await clickButton('printers.testPrint');
    await capture('settings');

    await openSection('Register');
    await capture('status-ready');
    await printerPage.setReachable(false);
    const actions = Array.from({length: MAX_JOB_COUNT + 2}, (item, index) =>
      printRequested({
        title: t('receipt.titles.sale', {number: `1-${1040 + index}`}),
        blocks: [],
      }),
    );
    await page.evaluate(
      list => list.forEach(window.tillwell.store.dispatch),
      actions,
    );
    await capture('status-offline');
    await clickButton('printers.waiting', {count: MAX_JOB_COUNT});
    await capture('queue');
  },
);
