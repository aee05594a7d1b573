import {payCash} from './shopFixture';

/** Exchanges one unit of the first line of `orderId` for a new product at `price`; returns the new order's id. */
export async function exchangeFirstLine(shop, orderId, {price, cashAmount}) {
  const {ownerId: actorId, services} = shop;
  const {lines} = await services.orders.getOrder({actorId, orderId});
  return services.returns.exchangeItems({
    actorId,
    orderId,
    items: [{orderLineId: lines[0].id, qty: 1}],
    cart: await shop.createCart([
      {product: await shop.addProduct({name: 'Replacement', price})},
    ]),
    tenders: [payCash(cashAmount)],
  });
}
