import {createRecordsPage} from './recordsPage';

export function createInventoryPage(page) {
  const recordsPage = createRecordsPage(page);
  return {
    ...recordsPage,
    open: () => recordsPage.openSection('Inventory'),

    /** Opens Categories, Suppliers, Deliveries, Stock count or Labels, from any screen. */
    async openTool(name) {
      await recordsPage.openSection('Inventory');
      await recordsPage.clickButton(name);
    },

    async editProduct(name) {
      await recordsPage.openRow(name);
      await recordsPage.clickButton('Edit');
      await recordsPage.getField('Name').waitFor();
    },

    async choosePhoto(file) {
      await recordsPage.clickDialogButton('Photo');
      const fileChooser = page.waitForEvent('filechooser');
      await recordsPage.clickDialogButton('Choose from the library');
      await (await fileChooser).setFiles(file);
    },
  };
}
