import {createRecordSteps} from './createRecordSteps';
import {defineTour} from './defineTour';

const FORM_PANES = [
  'shop',
  'money',
  'receipts',
  'appearance',
  'device',
  'about',
];
const FIRST_ROWS_BY_PANE = {users: 'Jonas B.', locations: 'Market Hall'};

defineTour('settings', async tour => {
  const {t, capture, signInAs, openSection} = tour;
  const steps = createRecordSteps(tour);
  await signInAs('owner');
  await openSection('Settings');
  await capture('list');

  for (const pane of [...FORM_PANES, ...Object.keys(FIRST_ROWS_BY_PANE)]) {
    await steps.openRow(t(`settings.sections.${pane}`));
    await capture(pane);
    if (FIRST_ROWS_BY_PANE[pane]) {
      await steps.openRow(FIRST_ROWS_BY_PANE[pane]);
      await steps.captureDialog(`${pane}-form`);
    }
    await steps.returnToList();
  }
});
