import '@shopify/flash-list/jestSetup';
import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {App} from 'App';
import * as stepperModule from 'common/Stepper';
import * as productImageModule from 'components/Inventory/ProductImage';
import {Dimensions} from 'react-native';
import {signedIn} from 'store/session/slice';
import {createTestShop} from 'test/createTestShop';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const TABLET = {width: 1280, height: 800, scale: 1, fontScale: 1};
const FIND_OPTIONS = {timeout: 30000};

// Every tile renders one ProductImage and every cart line one Stepper.
const renderTile = jest.spyOn(productImageModule, 'ProductImage');
const renderLine = jest.spyOn(stepperModule, 'Stepper');

const getTile = name =>
  screen
    .getAllByTestId('product-tile')
    .find(tile => within(tile).queryByText(name));
const getRenderedLineNames = () =>
  renderLine.mock.calls.map(([{name}]) => name);

beforeEach(async () => {
  Dimensions.set({window: TABLET, screen: TABLET});
  const shop = await createTestShop();
  for (const name of ['Bread', 'Jam', 'Tea']) {
    await shop.addProduct({name, price: 400, stock: 10});
  }
  jest.useFakeTimers();
  render(
    <App
      platform={shop.platform}
      onReady={({store}) => store.dispatch(signedIn(shop.ownerId))}
    />,
  );
  await screen.findByText('Tea', {}, FIND_OPTIONS);
  fireEvent.press(getTile('Bread'));
  fireEvent.press(getTile('Jam'));
  expect(renderTile).toHaveBeenCalled();
  renderTile.mockClear();
  renderLine.mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test.each([
  ['a new line', 'Tea', '1 in the cart'],
  ['one more unit', 'Jam', '2 in the cart'],
])(
  "adding %s renders its tile's badge and its line, and no tile or other line",
  (title, name, badgeLabel) => {
    fireEvent.press(getTile(name));

    expect(within(getTile(name)).getByLabelText(badgeLabel)).toBeTruthy();
    expect(renderTile).not.toHaveBeenCalled();
    expect(getRenderedLineNames()).toEqual([name]);
  },
);

test('a screen that crashes comes back with its cart', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderStepper = renderLine.getMockImplementation();
  renderLine.mockImplementation(() => {
    throw new Error('Stepper failed to render');
  });
  fireEvent.press(getTile('Tea'));
  renderLine.mockImplementation(renderStepper);
  logError.mockRestore();

  fireEvent.press(screen.getByText('Back to the register'));

  expect(await screen.findByTestId('total')).toHaveTextContent('$12.00');
});
