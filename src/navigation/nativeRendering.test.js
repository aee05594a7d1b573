/* The browser tests render through react-native-web. This renders the app with React Native's own components. */
import '@shopify/flash-list/jestSetup';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from 'App';
import {Dimensions} from 'react-native';
import {createTestShop} from 'test/createTestShop';
import {TEST_PINS} from 'test/shopFixture';
import {SECTION_PREFETCHES} from './prefetches';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const TABLET = {width: 1280, height: 800, scale: 1, fontScale: 1};
const FIND_OPTIONS = {timeout: 30000};

/** Each rail section, with text that appears once its data has loaded. */
const SECTION_TEXTS = {
  Orders: /0001/,
  Inventory: 'Tea',
  Customers: 'Ada Byron',
  Shifts: 'Open shift',
  Discounts: '10% off',
  Reports: '$4.00',
  Settings: 'Shop name',
};

/** A device throws on text outside a Text, which the test renderer accepts. */
function listStrayTexts({type, children}) {
  return (children ?? []).flatMap(child => {
    if (typeof child !== 'string') {
      return listStrayTexts(child);
    }
    return /Text|TSpan/.test(type) || child === '' ? [] : [child];
  });
}

async function findText(text) {
  const [element] = await screen.findAllByText(text, {}, FIND_OPTIONS);
  expect([screen.toJSON()].flat().flatMap(listStrayTexts)).toEqual([]);
  return element;
}

/** Does not await the handler, which may resolve only when its dialog closes. */
function press(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}

async function pressTestId(testId) {
  await waitFor(
    () => expect(screen.getByTestId(testId)).toBeEnabled(),
    FIND_OPTIONS,
  );
  await press(screen.getByTestId(testId));
}

async function createStockedShop() {
  const shop = await createTestShop();
  await shop.addProduct({name: 'Tea', price: 400, stock: 10});
  await shop.addRecord('customers', {name: 'Ada Byron'});
  await shop.addPromoCode({code: 'SPRING'});
  return shop;
}

async function signIn() {
  await press(await findText('Olivia'));
  for (const digit of TEST_PINS.owner) {
    await press(await findText(digit));
  }
  await press(screen.getByLabelText('Confirm PIN'));
}

async function openAndCloseDialog() {
  await press(await findText('No sale'));
  await findText('Open drawer');
  await press(screen.getByLabelText('Close'));
}

async function completeSale() {
  await press(await findText('Tea'));
  await pressTestId('pay');
  await press(await findText('Card on terminal'));
  await pressTestId('complete');
  await pressTestId('done');
}

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('signing in, a dialog, a sale and each rail section log no error', async () => {
  const logError = jest.spyOn(console, 'error');
  Dimensions.set({window: TABLET, screen: TABLET});
  const shop = await createStockedShop();
  jest.useFakeTimers();
  render(<App platform={shop.platform} />);

  await signIn();
  await openAndCloseDialog();
  await completeSale();
  for (const [name, text] of Object.entries(SECTION_TEXTS)) {
    await press(screen.getByRole('tab', {name}));
    await findText(text);
  }

  expect(shop.selectRows('orders')).toMatchObject([{total: 400}]);
  expect(logError).not.toHaveBeenCalled();
});

test.each(Object.keys(SECTION_PREFETCHES))(
  'the %s screen uses every query that its tab prefetches',
  async name => {
    Dimensions.set({window: TABLET, screen: TABLET});
    const shop = await createStockedShop();
    await shop.sell([{product: await shop.addProduct()}]);
    const onReady = jest.fn();
    jest.useFakeTimers();
    render(<App platform={shop.platform} onReady={onReady} />);
    await signIn();
    await findText('Tea');
    const queryCache = onReady.mock.calls[0][0].queryClient.getQueryCache();
    const earlierQueries = queryCache.getAll();

    fireEvent(screen.getByRole('tab', {name}), 'pressIn');
    const prefetchedQueries = queryCache.findAll({
      predicate: query => !earlierQueries.includes(query),
    });
    await press(screen.getByRole('tab', {name}));
    await findText(SECTION_TEXTS[name]);

    expect(prefetchedQueries).not.toEqual([]);
    expect(prefetchedQueries.filter(query => !query.isActive())).toEqual([]);
  },
);
