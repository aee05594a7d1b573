import {expectVisible} from '../waitFor';
import {createNavigationPage} from './navigationPage';

/** Deliveries, stock counts and labels, which Inventory links to. */
export function createStockToolsPage(page) {
  const clickButton = name => page.getByRole('button', {name}).first().click();
  const fillField = (name, text) =>
    page.getByRole('textbox', {name}).fill(text);

  async function openTool(name) {
    await createNavigationPage(page).openSection('Inventory');
    await clickButton(name);
  }

  async function scanCode(code) {
    await fillField('Barcode or SKU', code);
    await page.keyboard.press('Enter');
  }

  async function addToStock() {
    await clickButton('Add to stock');
    await expectVisible(page.getByText('The delivery is in stock'));
  }

  return {
    async receiveGoods({name, sku}, {quantity, unitCost}) {
      await openTool('Deliveries');
      await clickButton('Receive goods');
      await scanCode(sku);
      await fillField(`Quantity of ${name}`, quantity);
      await fillField(`Cost of one ${name}`, unitCost);
      await addToStock();
    },

    async openCountSheet() {
      await openTool('Stock count');
      await clickButton('Count stock');
    },

    typeCount: (name, text) => fillField(`Count of ${name}`, text),

    async discardDraft() {
      await clickButton('Discard');
      await page
        .getByRole('dialog')
        .getByRole('button', {name: 'Discard'})
        .click();
    },

    openTool,
    clickButton,

    async addFoundProduct(name) {
      await clickButton('Find product');
      await page
        .getByRole('dialog')
        .getByRole('button')
        .filter({hasText: name})
        .click();
    },

    async receiveReorderList() {
      await openTool('Deliveries');
      await clickButton('Receive these');
      await addToStock();
    },

    async applyCount() {
      await clickButton('See differences');
      await clickButton('Update stock');
      await expectVisible(page.getByText('The stock is updated'));
    },

    async printLabel({sku}) {
      await openTool('Price labels');
      await scanCode(sku);
      await clickButton('Print');
      await clickButton('Share');
    },
  };
}
