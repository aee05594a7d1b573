import {openShop} from './devices';
import {createShiftsPage} from './pages/shiftsPage';
import {expectText} from './waitFor';

async function openShiftWithFloat() {
  const {page} = await openShop();
  const shifts = createShiftsPage(page);
  await shifts.open();
  await shifts.openShift('150');
  return {page, shifts};
}

test('a shift is not closed before anything is counted', async () => {
  const {page} = await openShiftWithFloat();
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', {name: 'Close shift'}).click();
  await dialog.getByRole('button', {name: 'Close shift'}).click();

  await expectText(dialog, 'Count the cash first');
});

test('an empty drawer is closed with a typed 0', async () => {
  const {shifts} = await openShiftWithFloat();

  await shifts.closeShift({$100: '0'});

  await shifts.expectFigure('Difference', '-$150.00');
});
