import {createRecordsPage} from './recordsPage';

export function createSettingsPage(page) {
  const recordsPage = createRecordsPage(page);
  return {
    ...recordsPage,

    /** Opens a pane, such as "Users", from any screen. */
    async openPane(name) {
      await recordsPage.openSection('Settings');
      await recordsPage.openRow(name);
    },

    async savePane() {
      await recordsPage.clickButton('Save');
      await page.getByRole('status').getByText('Saved').waitFor();
    },
  };
}
