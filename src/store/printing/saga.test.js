import {DEFAULT_PRINTER} from 'services/printing/schemas';
import {waitForAssertion} from 'test/browser/waitFor';
import {createTestShop} from 'test/createTestShop';
import {startSagaStore} from 'test/startSagaStore';
import {
  DRAWER_PULSE,
  getPrintedLines,
  startFakePrinter,
} from 'test/fakes/printer';
import {runPrintingSaga} from './saga';
import {
  drawerOpenRequested,
  jobRemoved,
  MAX_JOB_COUNT,
  paymentCompleted,
  printingSlice,
  printRequested,
  retryRequested,
  selectPrinting,
} from './slice';

let printer;
let shop;
let store;

function restartApp() {
  store?.stop();
  store = startSagaStore({
    slice: printingSlice,
    saga: runPrintingSaga,
    services: shop.services,
  });
}

function savePrinter(values, actorId = shop.ownerId) {
  return shop.services.printing.savePrinter({
    actorId,
    values: {...DEFAULT_PRINTER, ...printer.address, ...values},
  });
}

function printText(text) {
  store.dispatch(printRequested({title: text, blocks: [{type: 'text', text}]}));
}

async function completeSale({hasCash}) {
  const product = await shop.addProduct({name: 'Green tea'});
  const orderId = await shop.sell([{product}]);
  store.dispatch(paymentCompleted({orderId, hasCash}));
}

const getState = () => selectPrinting(store.getState());
const describeJob = bytes =>
  bytes.includes(DRAWER_PULSE) ? 'pulse' : getPrintedLines(bytes)[0].trim();
const expectState = state =>
  waitForAssertion(() => expect(getState()).toMatchObject(state));
const expectPrinted = descriptions =>
  waitForAssertion(() =>
    expect(printer.jobs.map(describeJob)).toEqual(descriptions),
  );

beforeEach(async () => {
  printer = await startFakePrinter();
  shop = await createTestShop();
  await savePrinter();
  restartApp();
});

afterEach(async () => {
  store.stop();
  await printer.switchOff();
});

test('jobs print in order and leave the queue', async () => {
  ['A', 'B', 'C'].forEach(printText);

  await expectPrinted(['A', 'B', 'C']);
  await expectState({jobs: [], isOffline: false});
});

test('a job waits for a printer that is off, and prints once by itself', async () => {
  await printer.switchOff();
  printText('A');
  await expectState({jobs: [{title: 'A'}], isOffline: true});

  await printer.switchOn();

  await expectState({jobs: [], isOffline: false});
  await expectPrinted(['A']);
});

test('waiting jobs survive a restart', async () => {
  await printer.switchOff();
  printText('A');
  await expectState({isOffline: true});

  await printer.switchOn();
  restartApp();

  await expectPrinted(['A']);
});

test('a cancelled job never prints', async () => {
  await printer.switchOff();
  ['A', 'B'].forEach(printText);
  await expectState({isOffline: true});

  store.dispatch(jobRemoved(getState().jobs[0].id));
  await printer.switchOn();
  store.dispatch(retryRequested());

  await expectPrinted(['B']);
});

test('a full queue drops and counts its oldest jobs', async () => {
  await printer.switchOff();

  for (let index = 0; index < MAX_JOB_COUNT + 2; index++) {
    printText(`Job ${index}`);
  }

  await expectState({droppedCount: 2});
  expect(getState().jobs).toHaveLength(MAX_JOB_COUNT);
  expect(getState().jobs[0].title).toBe('Job 2');
});

test('a job that cannot be encoded does not block the next', async () => {
  store.dispatch(printRequested({title: 'Bad', blocks: [{type: 'unknown'}]}));
  printText('A');

  await expectPrinted(['A']);
  expect(getState().droppedCount).toBe(1);
});

test('a job prints although the queue cannot be stored', async () => {
  shop.platform.keyValueStorage.setItem = () =>
    Promise.reject(new Error('Disk full'));

  printText('A');

  await expectPrinted(['A']);
});

test('a cash sale opens the drawer and then prints its receipt', async () => {
  await savePrinter({isAutoPrint: true, hasDrawer: true});

  await completeSale({hasCash: true});

  await expectPrinted(['pulse', 'Test Shop']);
  expect(printer.jobs[1].includes('Green tea')).toBe(true);
});

test('a card sale leaves the drawer shut', async () => {
  await savePrinter({isAutoPrint: true, hasDrawer: true});

  await completeSale({hasCash: false});

  await expectPrinted(['Test Shop']);
});

test('a sale sends nothing while both switches are off', async () => {
  await completeSale({hasCash: true});
  printText('A');

  await expectPrinted(['A']);
});

test('a failed drawer pulse is not sent later', async () => {
  await savePrinter({hasDrawer: true});
  await printer.switchOff();
  store.dispatch(drawerOpenRequested());
  await expectState({isOffline: true});

  await printer.switchOn();
  printText('A');

  await expectPrinted(['A']);
});

test('nothing is queued without a printer', async () => {
  await shop.services.printing.removePrinter({actorId: shop.ownerId});
  printText('A');

  await savePrinter();
  printText('B');

  await expectPrinted(['B']);
});

test('a manager may not change the printer', async () => {
  await expect(
    savePrinter({}, await shop.addUser('manager')),
  ).rejects.toMatchObject({code: 'forbidden'});
});
