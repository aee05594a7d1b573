import {
  calculateTotals,
  getGiftCardId,
  priceRefundItems,
  addRefundedAmounts,
} from '@tillwell/core';
import {getOrderLedger} from 'database/repositories/orderLedgers';

const STORE_TAX_RATE = 8;
const NOTE_AMOUNT = 500;
const REFUND_REASONS = ['Changed their mind', 'Wrong item', 'Past its date'];
const TRASH_REASONS = ['Rung up twice', 'Training sale', 'Card was declined'];
const NO_SALE_REASONS = [
  'Change for a customer',
  'Checked the float',
  'Added coin rolls',
  '',
];

function toAppliedDiscount({id, kind, value}) {
  return {discountId: id, kind, value};
}

/** Returns, by event type, the function that records a planned event through `services`. */
export function createEventHandlers({services, database, records, random}) {
  const {ownerId, managerId, cashierId, customers} = records;
  const regularsDiscount = toAppliedDiscount(records.discounts[0]);
  const sellerIds = [
    cashierId,
    cashierId,
    cashierId,
    managerId,
    managerId,
    ownerId,
  ];
  let lastGiftCardCode;

  function createCart(items, fields) {
    return {
      orderId: services.createId(),
      lines: items.map(({product, qty}) => ({
        productId: product.id,
        qty,
        unitPrice: product.price,
        taxRate: product.values.taxRate ?? STORE_TAX_RATE,
        discount: random.drawChance(0.03) ? regularsDiscount : null,
      })),
      ...fields,
    };
  }

  function drawCartFields() {
    if (!random.drawChance(0.2)) {
      return {};
    }
    const customerId = random.pickItem(customers).id;
    if (random.drawChance(0.1)) {
      return {
        customerId,
        promoCodeId: records.promoCodes[0].id,
        promoDiscount: regularsDiscount,
      };
    }
    return {
      customerId,
      orderDiscount: random.drawChance(0.3) ? regularsDiscount : null,
    };
  }

  function drawTenders(total) {
    return random.drawChance(0.62)
      ? [{method: 'card_external', amount: total}]
      : [
          {
            method: 'cash',
            amount: Math.ceil(total / NOTE_AMOUNT) * NOTE_AMOUNT,
          },
        ];
  }

  function recordSale({items}, getTenders = drawTenders) {
    const cart = createCart(items, drawCartFields());
    return services.sales.completeSale({
      actorId: random.pickItem(sellerIds),
      cart,
      tenders: getTenders(calculateTotals(cart).total),
    });
  }

  async function recordInvoice({items}) {
    const customer = random.pickItem(customers.filter(({address}) => address));
    const cart = createCart(items, {customerId: customer.id});
    await services.sales.saveInvoice({actorId: managerId, cart});
    return cart;
  }

  return {
    sale: recordSale,
    openInvoice: recordInvoice,

    async paidInvoice(event) {
      const cart = await recordInvoice(event);
      await services.sales.payInvoice({
        actorId: managerId,
        orderId: cart.orderId,
        tenders: [{method: 'check', amount: calculateTotals(cart).total}],
      });
    },

    async refund(event) {
      const orderId = await recordSale(event);
      const {orderLines, payments} = await getOrderLedger(database, orderId);
      const items = [{orderLineId: orderLines[0].id, qty: 1, isDamaged: false}];
      const {total} = priceRefundItems(
        addRefundedAmounts(orderLines, []),
        items,
      );
      await services.returns.refundOrder({
        actorId: managerId,
        orderId,
        items,
        reason: random.pickItem(REFUND_REASONS),
        tenders: [{method: payments[0].method, amount: total}],
      });
    },

    trash: async event =>
      services.returns.trashOrder({
        actorId: managerId,
        orderId: await recordSale(event),
        reason: random.pickItem(TRASH_REASONS),
        isCashReturned: true,
      }),

    noSale: () =>
      services.sales.recordNoSale({
        actorId: random.pickItem(sellerIds),
        reason: random.pickItem(NO_SALE_REASONS),
      }),

    giftCardIssue({giftCard}) {
      lastGiftCardCode = giftCard.code;
      return services.giftCards.issueGiftCard({actorId: ownerId, ...giftCard});
    },

    /** Splits the sale between the newest gift card and cash. */
    giftCardSale: event =>
      recordSale(event, total => {
        const amount = Math.min(Math.floor(total / 2), 1000);
        return [
          {
            method: 'gift_card',
            giftCardId: getGiftCardId(lastGiftCardCode),
            amount,
          },
          {method: 'cash', amount: total - amount},
        ];
      }),
  };
}
