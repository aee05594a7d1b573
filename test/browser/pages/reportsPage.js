import {createLocalizer} from 'localization/createLocalizer';
import {waitForAssertion} from '../waitFor';
import {createNavigationPage} from './navigationPage';

export function createReportsPage(
  page,
  t = createLocalizer({language: 'en'}).t,
) {
  const getButton = name => page.getByRole('button', {name, exact: true});
  const selectOption = (label, option) =>
    page
      .getByRole('combobox', {name: label, exact: true})
      .selectOption({label: option});
  const getTable = name => page.getByRole('table', {name, exact: true});

  async function selectDate(labelKey, date) {
    const name = t(`reports.${labelKey}`);
    await page.getByRole('button', {name}).click();
    await page.getByRole('textbox', {name, exact: true}).fill(date);
    await getButton(t('common.done')).click();
  }

  return {
    clickButton: name => getButton(name).click(),
    getTable,
    getFigure: key => page.getByTestId(`figure-${key}`),
    selectLocation: name => selectOption(t('reports.columns.location'), name),
    selectGrouping: grouping =>
      selectOption(t('reports.grouping'), t(`reports.groupings.${grouping}`)),
    sortBy: label =>
      page
        .getByRole('columnheader')
        .getByRole('button', {name: label})
        .first()
        .click(),
    showNextPage: () => getButton(t('reports.nextPage')).first().click(),
    openDateRange: () =>
      page.getByRole('button', {name: t('reports.dateRange')}).click(),

    /** `rowIndex` counts from the first row under the header. */
    expectRow: (tableName, rowIndex, expectedTexts) =>
      waitForAssertion(async () => {
        const row = getTable(tableName)
          .getByRole('row')
          .nth(rowIndex + 1);
        const texts = await row.getByRole('cell').allInnerTexts();
        expect(texts.map(text => text.replace(/\s/g, ' '))).toEqual(
          expect.arrayContaining(expectedTexts),
        );
      }),

    async open() {
      await createNavigationPage(page, t('navigation.more')).openSection(
        t('navigation.Reports'),
      );
      await page.getByRole('button', {name: t('reports.dateRange')}).waitFor();
    },

    /** A wide window has a menu, and a narrow one a picker. */
    async selectReport(reportId) {
      const title = t(`reports.titles.${reportId}`);
      const hasPicker =
        (await page
          .getByRole('combobox', {name: t('reports.report'), exact: true})
          .count()) > 0;
      await (hasPicker
        ? selectOption(t('reports.report'), title)
        : getButton(title).click());
    },

    /** The dates are ISO dates. */
    async selectDates(startDate, endDate) {
      await this.openDateRange();
      await selectDate('firstDay', startDate);
      await selectDate('lastDay', endDate);
      await getButton(t('common.apply')).click();
    },

    openProductPicker: () =>
      page.getByRole('button', {name: t('reports.chooseProduct')}).click(),

    async selectProduct(name) {
      const dialog = page.getByRole('dialog');
      await this.openProductPicker();
      await dialog.getByRole('textbox').fill(name);
      await dialog.getByRole('button').filter({hasText: name}).click();
    },

    async selectPreset(preset) {
      await this.openDateRange();
      await page
        .getByRole('radio', {name: t(`reports.presets.${preset}`)})
        .click();
    },
  };
}
