import {waitForAssertion} from '../waitFor';

/** Settings > Receipt printer, the Register's printer pill, and the preview's printer. */
export function createPrinterPage(page) {
  const clickButton = name =>
    page.getByRole('button', {name, exact: true}).last().click();
  const readJobs = () =>
    page.evaluate(() =>
      window.tillwell.services.platform.sockets.printedJobs.map(
        job => job.text,
      ),
    );

  return {
    getStatus: label =>
      page.getByRole('button', {name: `Receipt printer: ${label}`}),
    printTestPage: () => clickButton('Test print'),

    async addPrinter({host}) {
      await clickButton('Add printer');
      await page.getByLabel('Network address').fill(host);
      await clickButton('Save');
    },

    async removePrinter() {
      await clickButton('Remove');
      await page
        .getByRole('dialog')
        .getByRole('button', {name: 'Remove'})
        .click();
    },

    setReachable: isReachable =>
      page.evaluate(value => {
        window.tillwell.services.platform.sockets.isPrinterReachable = value;
      }, isReachable),

    /** Each of `texts` is a part of one job, in the order of printing. */
    expectJobs: texts =>
      waitForAssertion(async () =>
        expect(await readJobs()).toEqual(texts.map(expect.stringContaining)),
      ),
  };
}
