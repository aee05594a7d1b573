import {createLocalizer} from 'localization/createLocalizer';
import {expectText} from '../waitFor';
import {createNavigationPage} from './navigationPage';

/** The Import, Export and Backup panes of Settings, with their dialogs. */
export function createTransferPage(
  page,
  {t} = createLocalizer({language: 'en'}),
) {
  const dialog = page.getByRole('dialog');
  const getButton = name =>
    page.getByRole('button', {name, exact: true}).filter({visible: true});

  async function chooseFile(button, name, content) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    });
  }

  return {
    dialog,
    getButton,
    async openPane(id) {
      await createNavigationPage(page, t('navigation.more')).openSection(
        t('navigation.Settings'),
      );
      await getButton(t(`settings.sections.${id}`)).click();
    },
    chooseCsv: (content, kind = 'products') =>
      chooseFile(
        getButton(
          t('importing.chooseFileFor', {kind: t(`importing.kinds.${kind}`)}),
        ),
        `${kind}.csv`,
        content,
      ),
    chooseBackup: content =>
      chooseFile(getButton(t('importing.chooseFile')), 'backup.json', content),
    openTab: tab =>
      dialog.getByRole('tab', {name: t(`importing.${tab}Tab`)}).click(),
    async importRows(count) {
      await getButton(t('importing.importRows', {count, value: count})).click();
      await getButton(t('common.done')).waitFor();
    },
    expectCount: (name, count) =>
      expectText(page.getByTestId(`import-${name}`), String(count)),

    /** Returns the text of the file that the button `name` saves. */
    async saveFile(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        getButton(name).click(),
      ]);
      const chunks = await (await download.createReadStream()).toArray();
      return Buffer.concat(chunks).toString();
    },
  };
}
