import {payCard, payCash, payGiftCard} from '../shopFixture';

const GIFT_CARD_CODES = ['CARD-A', 'CARD-B'];
const AMPLE_CASH = payCash(10_000_000);

/**
 * What staff do at a register. Each takes `{device, random, userIds}` and may be refused
 * by a business rule. The pools are small, so that registers often act on the same row.
 */

function pickRow({device, random}, table, condition = '1') {
  return random.pick(
    device.platform.database.selectAll(
      `SELECT * FROM ${table} WHERE ${condition} ORDER BY id`,
    ),
  );
}

function pickItems(step) {
  const {random} = step;
  const products = [pickRow(step, 'products'), pickRow(step, 'products')];
  return products.slice(random.nextInt(2)).map(product => ({
    product,
    qty: 1 + random.nextInt(3),
    discount: random.pick([undefined, {kind: 'percent', value: 10}]),
  }));
}

function pickTenders(step) {
  const giftCard = pickRow(step, 'giftCards');
  return giftCard && step.random.nextInt(3) === 0
    ? [payGiftCard(giftCard.id, 300), AMPLE_CASH]
    : step.random.pick([[AMPLE_CASH], [payCard(100), AMPLE_CASH]]);
}

const pickPaidOrder = step =>
  pickRow(step, 'orders', "status IN ('paid', 'partially_refunded')");

function sell(step) {
  return step.device.sell(pickItems(step), {
    actorId: step.userIds.cashier,
    tenders: pickTenders(step),
    promoCodeId: step.random.pick([null, null, 'promo:ONCE']),
  });
}

function saveInvoice(step) {
  return step.device.saveInvoice(pickItems(step));
}

async function payInvoice(step) {
  await step.device.services.sales.payInvoice({
    actorId: step.userIds.cashier,
    orderId: pickRow(step, 'orders', "status = 'invoice'")?.id ?? 'none',
    tenders: pickTenders(step),
  });
}

async function refund(step) {
  const order = pickPaidOrder(step);
  if (order) {
    await step.device.refundLine(order.id, {
      actorId: step.userIds.manager,
      isDamaged: step.random.nextInt(4) === 0,
    });
  }
}

async function exchange(step) {
  const {device, userIds} = step;
  const order = pickPaidOrder(step);
  if (order) {
    const [line] = device.selectOrderRows('orderLines', order.id);
    await device.services.returns.exchangeItems({
      actorId: userIds.manager,
      orderId: order.id,
      items: [{orderLineId: line.id, qty: 1}],
      cart: await device.createCart(pickItems(step)),
      tenders: [AMPLE_CASH],
    });
  }
}

async function trash(step) {
  await step.device.services.returns.trashOrder({
    actorId: step.userIds.manager,
    orderId: pickRow(step, 'orders')?.id ?? 'none',
    isCashReturned: step.random.nextInt(2) === 0,
  });
}

function fundGiftCard(step) {
  const {device, random, userIds} = step;
  const giftCard = pickRow(step, 'giftCards');
  return giftCard && random.nextInt(2) === 0
    ? device.services.giftCards.topUpGiftCard({
        actorId: userIds.owner,
        id: giftCard.id,
        amount: 200,
        method: 'cash',
      })
    : device.issueGiftCard(random.pick(GIFT_CARD_CODES), 400);
}

function editProduct(step) {
  const {device, random, userIds} = step;
  return device.services.products.saveProduct({
    actorId: userIds.manager,
    id: random.nextInt(5) === 0 ? undefined : pickRow(step, 'products').id,
    values: {
      name: `Product ${random.nextInt(100)}`,
      price: 401 + random.nextInt(600),
    },
    stock: random.pick([undefined, random.nextInt(20)]),
  });
}

function saveCustomer(step) {
  const id = step.random.pick([undefined, pickRow(step, 'customers')?.id]);
  return step.device.services.records.saveRecord({
    actorId: id ? step.userIds.manager : step.userIds.cashier,
    table: 'customers',
    id,
    values: {name: `Customer ${step.random.nextInt(100)}`},
  });
}

function countStock(step) {
  const {services, platform} = step.device;
  return services.stockCounts.applyStockCount({
    actorId: step.userIds.manager,
    id: services.createId(),
    lines: [
      {
        productId: pickRow(step, 'products').id,
        countedQuantity: step.random.nextInt(20),
        countedAt: platform.clock.getTime(),
      },
    ],
  });
}

function receiveDelivery(step) {
  const {services} = step.device;
  return services.deliveries.receiveDelivery({
    actorId: step.userIds.manager,
    id: services.createId(),
    lines: [
      {
        productId: pickRow(step, 'products').id,
        qty: 5,
        unitCost: step.random.nextInt(300),
      },
    ],
  });
}

async function runShift({device, random, userIds}) {
  const {shifts} = device.services;
  const actorId = userIds.cashier;
  const shiftId = await shifts.getOpenShiftId();
  if (!shiftId) {
    await shifts.openShift({actorId, openingFloat: 5000});
  } else if (random.nextInt(2) === 0) {
    await shifts.moveCash({
      actorId,
      kind: 'pay_out',
      amount: 100,
      reason: 'Milk',
    });
  } else {
    await shifts.closeShift({actorId, shiftId, counts: [], otherAmount: 4900});
  }
}

export const STAFF_ACTIONS = [
  sell,
  sell,
  sell,
  saveInvoice,
  payInvoice,
  payInvoice,
  refund,
  refund,
  exchange,
  trash,
  fundGiftCard,
  editProduct,
  editProduct,
  saveCustomer,
  countStock,
  receiveDelivery,
  runShift,
];
