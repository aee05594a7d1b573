import {expectText} from '../waitFor';
import {createNavigationPage} from './navigationPage';

/** The sync settings, the join dialog, the Register's pill and Needs review. */
export function createSyncPage(page) {
  const dialog = page.getByRole('dialog').last();
  const clickButton = (name, scope = page) =>
    scope.getByRole('button', {name, exact: true}).click();
  const statusPill = page.getByTestId('syncStatus').filter({visible: true});

  return {
    expectStatus: text => expectText(statusPill.filter({hasText: text}), text),
    openReview: () => statusPill.last().click(),
    startServer: () => clickButton('Start server'),
    openJoinDialog: () => clickButton('Join a shop'),

    async openSettings() {
      await createNavigationPage(page).openSection('Settings');
      await clickButton('Server and registers');
    },

    async stopServer() {
      await clickButton('Stop server');
      await clickButton('Stop server', dialog);
      await page.getByRole('button', {name: 'Start server'}).waitFor();
    },

    async createJoinCode() {
      await clickButton('Add a register');
      const code = await page.getByTestId('joinCode').innerText();
      await clickButton('Done', dialog);
      return code;
    },

    async submitJoinCode(code, name = 'Back counter') {
      await page.getByRole('textbox', {name: 'Join code'}).fill(code);
      await page
        .getByRole('textbox', {name: 'Name of this register'})
        .fill(name);
      await clickButton('Join', dialog);
    },

    async removeDevice(name) {
      await clickButton(`Remove: ${name}`);
      await clickButton('Remove', dialog);
    },
  };
}
