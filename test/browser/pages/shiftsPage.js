import {expectText} from '../waitFor';
import {createNavigationPage} from './navigationPage';

export function createShiftsPage(page) {
  const dialog = page.getByRole('dialog');

  /** Opens the dialog of `buttonName`, types `valuesByLabel` and submits it. */
  async function submitDialog(buttonName, valuesByLabel) {
    await page.getByRole('button', {name: buttonName}).click();
    for (const [name, text] of Object.entries(valuesByLabel)) {
      await dialog.getByRole('textbox', {name, exact: true}).fill(text);
    }
    await dialog.getByRole('button', {name: buttonName}).click();
    await dialog.waitFor({state: 'hidden'});
  }

  return {
    open: () => createNavigationPage(page).openSection('Shifts'),
    openShift: amount => submitDialog('Open shift', {'Opening float': amount}),
    payOut: (amount, reason) =>
      submitDialog('Pay out', {Amount: amount, Reason: reason}),
    /** `countsByDenomination` maps a label such as `$20` to the number of pieces. */
    closeShift: countsByDenomination =>
      submitDialog('Close shift', countsByDenomination),
    expectDrawerAmount: text =>
      expectText(page.getByTestId('drawerAmount'), text),
    expectFigure: (label, text) =>
      expectText(
        page.getByText(label, {exact: true}).last().locator('..'),
        text,
      ),
  };
}
