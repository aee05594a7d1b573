import {waitForAssertion} from 'test/browser/waitFor';
import {createTestShop} from 'test/createTestShop';
import {payCash} from 'test/shopFixture';
import {startSagaStore} from 'test/startSagaStore';
import {createCheckoutCart, selectSaleTotals} from './checkout';
import {createPaymentDraft} from './paymentDraft';
import {loadCartState} from './persistence';
import {runCartSaga} from './saga';
import {
  cartSlice,
  EMPTY_SALE,
  exchangeStarted,
  orderDiscountChanged,
  paymentDraftChanged,
  productAdded,
  promoCodeChanged,
  selectSale,
} from './slice';

let shop;
let store;
let product;
const getSale = () => selectSale(store.getState());
const expectSale = expected =>
  waitForAssertion(() => expect(getSale()).toMatchObject(expected));
const loadStoredSale = async (services = shop.services) =>
  (await loadCartState(services)).sale;
const updateRecord = (table, id, values) =>
  shop.services.records.saveRecord({actorId: shop.ownerId, table, id, values});
const updateProduct = values =>
  shop.services.products.saveProduct({
    actorId: shop.ownerId,
    id: product.id,
    values,
  });

async function completeSale() {
  const {store: storeRecord} = await shop.services.shop.getShop();
  return shop.services.sales.completeSale({
    actorId: shop.ownerId,
    cart: createCheckoutCart(getSale()),
    tenders: [payCash(100000)],
    expectedTotal: selectSaleTotals(store.getState(), storeRecord).total,
  });
}

beforeEach(async () => {
  shop = await createTestShop();
  product = await shop.addProduct({price: 1000, stock: 5});
  store = startSagaStore({
    slice: cartSlice,
    saga: runCartSaga,
    services: shop.services,
  });
  store.dispatch(productAdded({product}));
  await waitForAssertion(async () =>
    expect(await loadStoredSale()).toEqual(getSale()),
  );
});

afterEach(() => store.stop());

describe('the stored cart', () => {
  test('holds the draft tenders', async () => {
    const draft = {
      ...createPaymentDraft(),
      tenders: [{method: 'check', amount: 400}],
    };

    store.dispatch(paymentDraftChanged({draft}));

    await waitForAssertion(async () =>
      expect((await loadStoredSale()).paymentDraft).toEqual(draft),
    );
  });

  test('is dropped when it became an order before a crash', async () => {
    store.stop();
    await completeSale();

    expect(await loadStoredSale()).toEqual(EMPTY_SALE);
  });

  test('is dropped when the device now holds another store', async () => {
    const {keyValueStorage} = shop.platform;
    const otherShop = await createTestShop({}, {keyValueStorage});

    expect(await loadStoredSale(otherShop.services)).toEqual(EMPTY_SALE);
  });

  test('catches up after a failed write', async () => {
    jest
      .spyOn(shop.platform.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('No space left on device'));

    store.dispatch(productAdded({product}));
    store.dispatch(productAdded({product}));

    await waitForAssertion(async () =>
      expect((await loadStoredSale()).lines).toMatchObject([{qty: 3}]),
    );
  });
});

describe('the cart follows', () => {
  test('a new price and tax rate, and is charged as shown', async () => {
    await updateProduct({price: 2000, taxRate: 7});
    await expectSale({lines: [{unitPrice: 2000, taxRate: 7}]});

    expect(shop.getOrder(await completeSale()).total).toBe(2140);
  });

  test('the stock after another sale', async () => {
    await shop.sell([{product, qty: 2}]);

    await expectSale({lines: [{stock: 3}]});
  });

  test.each([
    ['an edited', {value: 15}, {value: 15}],
    ['a deactivated', {active: false}, null],
  ])('%s saved discount', async (title, changes, orderDiscount) => {
    const values = {name: 'Staff', kind: 'percent', value: 10};
    const {id} = await shop.addRecord('discounts', values);
    store.dispatch(orderDiscountChanged({...values, discountId: id}));

    await updateRecord('discounts', id, changes);

    await expectSale({orderDiscount});
  });

  test('a promo code that another sale used up', async () => {
    const {id, code} = await shop.addPromoCode({code: 'ONCE', maxUses: 1});
    store.dispatch(
      promoCodeChanged(await shop.services.sales.findPromoCode({code})),
    );

    await shop.sell([{product}], {promoCodeId: id});

    await expectSale({promoCode: null, lines: [{qty: 1}]});
  });

  test('the refund of the items that it exchanges', async () => {
    const orderId = await shop.sell([{product}]);
    const [line] = shop.selectOrderRows('orderLines', orderId);
    const items = [{orderLineId: line.id, qty: 1}];
    store.dispatch(exchangeStarted({orderId, items, credit: 1000}));

    await shop.refundLine(orderId);

    await expectSale({exchange: null, lines: [{qty: 1}]});
  });
});
