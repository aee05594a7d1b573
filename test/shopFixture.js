/* Arranges a shop through its services, which may live in this process or in a browser page. */

export const TEST_PINS = {owner: '4821', manager: '5932', cashier: '6043'};
export const TEST_USER_NAMES = {
  owner: 'Olivia',
  manager: 'Martin',
  cashier: 'Casey',
};

export const payCash = amount => ({method: 'cash', amount});
export const payCard = amount => ({method: 'card_external', amount});
export const payGiftCard = (giftCardId, amount) => ({
  method: 'gift_card',
  giftCardId,
  amount,
});

/** Returns shortcuts for a shop that is set up. They act as the owner unless given an `actorId`. */
export function createShopFixture(services, ownerId) {
  const actorId = ownerId;
  let productCount = 0;

  const getProduct = async id =>
    (await services.products.getProductsByIds({actorId, ids: [id]}))[0];
  const addRecord = (table, values) =>
    services.records.saveRecord({actorId, table, values});

  /** `items` are `{product, qty, discount, unitPrice}`. */
  async function createCart(items, cartFields) {
    return {
      orderId: await services.createId(),
      lines: items.map(
        ({product, qty = 1, unitPrice = product.price, discount}) => ({
          productId: product.id,
          qty,
          unitPrice,
          discount,
        }),
      ),
      ...cartFields,
    };
  }

  return {
    services,
    ownerId,
    addRecord,
    createCart,
    getProduct,
    getStock: async product => (await getProduct(product.id)).stock,
    getGiftCardBalance: async code =>
      (await services.giftCards.findGiftCardByCode({actorId, code})).balance,
    updateStore: values => services.shop.updateStore({actorId, values}),
    addUser: async role =>
      (
        await addRecord('users', {
          name: TEST_USER_NAMES[role],
          role,
          pin: TEST_PINS[role],
        })
      ).id,

    async addProduct({stock, ...values} = {}) {
      productCount += 1;
      return getProduct(
        await services.products.saveProduct({
          actorId,
          stock,
          values: {name: `Product ${productCount}`, price: 1000, ...values},
        }),
      );
    },

    issueGiftCard: (code, amount, method = 'cash') =>
      services.giftCards.issueGiftCard({actorId, code, amount, method}),

    async addPromoCode({percent = 10, ...values}) {
      const discount = await addRecord('discounts', {
        name: `${percent}% off`,
        kind: 'percent',
        value: percent,
      });
      return addRecord('promoCodes', {
        discountId: discount.id,
        validFrom: '2000-01-01',
        validTo: '2099-12-31',
        ...values,
      });
    },

    /** Returns the order id. Without `tenders`, ample cash is handed over. */
    async sell(
      items,
      {
        tenders = [payCash(100_000_000)],
        actorId: sellerId = actorId,
        ...cartFields
      } = {},
    ) {
      return services.sales.completeSale({
        actorId: sellerId,
        cart: await createCart(items, cartFields),
        tenders,
      });
    },

    async saveInvoice(items, cartFields) {
      return services.sales.saveInvoice({
        actorId,
        cart: await createCart(items, cartFields),
      });
    },

    trashOrder: orderId => services.returns.trashOrder({actorId, orderId}),
  };
}

/** Completes the first run with USD and no tax, unless `setupValues` differ. */
export async function setUpShopFixture(services, setupValues) {
  const ownerId = await services.shop.setUpShop({
    name: 'Test Shop',
    locationName: 'Main Street',
    ownerName: TEST_USER_NAMES.owner,
    pin: TEST_PINS.owner,
    pinConfirmation: TEST_PINS.owner,
    currency: 'USD',
    taxRate: 0,
    ...setupValues,
  });
  return createShopFixture(services, ownerId);
}
