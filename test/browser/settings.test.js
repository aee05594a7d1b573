import {openShop} from './devices';
import {createSettingsPage} from './pages/settingsPage';
import {expectText, expectVisible, waitForAssertion} from './waitFor';

async function openSettings(paneName) {
  const device = await openShop();
  const settingsPage = createSettingsPage(device.page);
  await settingsPage.openPane(paneName);
  const getStore = async () => (await device.services.shop.getShop()).store;
  return {...device, settingsPage, getStore};
}

test('currency, tax, cash rounding and the discount limit are saved', async () => {
  const {settingsPage, getStore} = await openSettings('Tax and payments');

  await settingsPage.selectOption('Currency', 'EUR – Euro');
  await settingsPage.chooseRadio('€0.05');
  await settingsPage.fillFields({'Tax rate': '8,875', 'Discount limit': '10'});
  await settingsPage.savePane();

  expect(await getStore()).toMatchObject({
    currency: 'EUR',
    cashIncrement: 5,
    taxRate: 8.875,
    discountLimit: 10,
  });
});

test('the receipt preview follows the form before it is saved', async () => {
  const {settingsPage, getStore} = await openSettings('Receipts and invoices');

  await settingsPage.chooseRadio('Deutsch');
  await settingsPage.fillFields({Footer: 'Bis bald'});

  await expectVisible(settingsPage.getText('Summe'));
  await expectText(settingsPage.screen, 'Bis bald');
  expect(await getStore()).toMatchObject({
    receiptLang: 'en',
    receiptFooter: '',
  });
});

test('leaving unsaved changes asks first', async () => {
  const {settingsPage} = await openSettings('Shop details');
  await settingsPage.fillFields({'Shop name': 'Renamed'});

  await settingsPage.openRow('Users');
  await settingsPage.submitDialog('Keep editing');

  expect(await settingsPage.getField('Shop name').inputValue()).toBe('Renamed');
});

test('font, size and colour apply at once', async () => {
  const {page, settingsPage} = await openSettings('Colour and font');
  const getStyle = (locator, property) =>
    locator.evaluate(
      (element, name) => getComputedStyle(element)[name],
      property,
    );
  const heading = page.getByRole('heading', {name: 'Settings'});

  await settingsPage.chooseRadio('Lora');
  await settingsPage.chooseRadio('Large');
  await settingsPage.fillFields({'Your own colour': '#003366'});

  await waitForAssertion(async () => {
    expect(await getStyle(heading, 'font')).toMatch(/28px.*Lora/);
    expect(
      await getStyle(
        page.getByRole('tab', {name: 'Settings'}),
        'backgroundColor',
      ),
    ).toBe('rgb(0, 51, 102)');
  });
});

test('the interface switches to German', async () => {
  const {page, settingsPage} = await openSettings('Language and lock');

  await settingsPage.chooseRadio('Deutsch');

  await expectVisible(page.getByRole('tab', {name: 'Kasse'}));
});
