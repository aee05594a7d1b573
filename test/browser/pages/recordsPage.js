import {createNavigationPage} from './navigationPage';

/** What all screens of records share: the list, the detail pane and the dialog on top. */
export function createRecordsPage(page) {
  const screen = page.getByRole('main');
  const dialog = page.getByRole('dialog');
  const getButton = (container, name) =>
    container.getByRole('button', {name, exact: true});
  const getRow = name =>
    screen
      .getByRole('button')
      .filter({has: page.getByText(name, {exact: true})});

  return {
    screen,
    dialog,
    getRow,
    openSection: createNavigationPage(page).openSection,
    getText: text => screen.getByText(text).filter({visible: true}),
    getButton: name => getButton(screen, name),
    clickButton: name => getButton(screen, name).first().click(),
    clickDialogButton: name => getButton(dialog, name).click(),
    openRow: name => getRow(name).click(),
    search: text => screen.getByRole('textbox').first().fill(text),
    toggleFilter: name => screen.getByRole('checkbox', {name}).click(),
    chooseRadio: name => page.getByRole('radio', {name, exact: true}).click(),
    selectOption: (name, label) =>
      page.getByRole('combobox', {name, exact: true}).selectOption({label}),
    getField: label => page.getByRole('textbox', {name: label, exact: true}),

    /** Fills the text fields of the top dialog, or else of the screen, by label. */
    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await this.getField(label).fill(text);
      }
    },

    /** Submits the only open dialog and waits until it has closed. */
    async submitDialog(buttonName = 'Save') {
      await getButton(dialog, buttonName).click();
      await dialog.waitFor({state: 'hidden'});
    },
  };
}
