import {createRecordsPage} from '../browser/pages/recordsPage';

export const LONG_NAME =
  'Extraordinarily long name of exactly sixty characters in all';
export const LARGE_AMOUNT = 123456789;

/** The records page, with the steps that tours repeat. Takes a tour's context. */
export function createRecordSteps({page, t, capture, isWide}) {
  const recordsPage = createRecordsPage(page);
  return {
    ...recordsPage,
    clickAction: (key, values) => recordsPage.clickButton(t(key, values)),
    clickDialogAction: (key, values) =>
      recordsPage.clickDialogButton(t(key, values)),

    async captureDialog(name) {
      await recordsPage.dialog.waitFor();
      await capture(name);
      await recordsPage.clickDialogButton(t('common.close'));
    },

    async returnToList() {
      if (!isWide) {
        await recordsPage.clickButton(t('common.back'));
      }
    },
  };
}
