import {groupBy, sumBy} from '@tillwell/core';

const OPENING_FLOAT = 15000;
const DRAWER_DIFFERENCES = [0, 0, 0, 0, -5, 10, -25];
const PAY_OUTS = [
  {amount: 1200, reason: 'Window cleaner'},
  {amount: 850, reason: 'Receipt paper'},
  {amount: 1575, reason: 'Flowers for the counter'},
];

function listEvents(businessDays, locationId) {
  return businessDays
    .filter(day => day.locationId === locationId)
    .flatMap(day => day.events);
}

/** Returns the units of `product` that leave the stock from `events[firstIndex]` until the next delivery. */
function getDemand(events, firstIndex, product) {
  const deliveryIndex = events.findIndex(
    (event, index) => index >= firstIndex && event.type === 'delivery',
  );
  return sumBy(
    events.slice(firstIndex, deliveryIndex < 0 ? undefined : deliveryIndex),
    ({type, items}) => {
      if (type === 'stockCount') {
        return product.shrinkage;
      }
      const item = items.find(candidate => candidate.product === product);
      if (!item || type === 'trash' || type === 'openInvoice') {
        return 0;
      }
      return type === 'refund' && item === items[0] ? item.qty - 1 : item.qty;
    },
  );
}

/** The opening stock and each delivery cover the demand ahead, so the catalogue's stock is left today. */
export async function seedOpeningStock(services, records, businessDays) {
  const {ownerId: actorId, mainLocationId, marketLocationId} = records;
  for (const locationId of [marketLocationId, mainLocationId]) {
    await services.shop.chooseLocation({actorId, locationId});
    const events = listEvents(businessDays, locationId);
    for (const product of records.products) {
      const finalStock =
        locationId === mainLocationId
          ? product.stock
          : Math.floor(product.stock / 3);
      await services.products.saveProduct({
        actorId,
        id: product.id,
        values: product.values,
        stock: getDemand(events, 0, product) + finalStock,
      });
    }
  }
}

/** Returns, by event type, the functions that record the drawer's and the stockroom's work. */
export function createRoutineHandlers({
  services,
  records,
  random,
  businessDays,
}) {
  const {managerId: actorId, cashierId, products} = records;
  const events = listEvents(businessDays, records.mainLocationId);
  const productsBySupplierId = groupBy(
    products,
    product => product.values.supplierId,
  );
  let deliveryNumber = 4100;

  return {
    shiftOpening: () =>
      services.shifts.openShift({
        actorId: cashierId,
        openingFloat: OPENING_FLOAT,
      }),

    payOut: () =>
      services.shifts.moveCash({
        actorId,
        kind: 'pay_out',
        ...random.pickItem(PAY_OUTS),
      }),

    async shiftClosing() {
      const shiftId = await services.shifts.getOpenShiftId();
      const {expectedCash} = await services.shifts.getShift({actorId, shiftId});
      await services.shifts.closeShift({
        actorId,
        shiftId,
        counts: [],
        otherAmount: expectedCash + random.pickItem(DRAWER_DIFFERENCES),
      });
    },

    async delivery(event) {
      const nextIndex = events.indexOf(event) + 1;
      for (const [supplierId, supplierProducts] of productsBySupplierId) {
        await services.deliveries.receiveDelivery({
          actorId,
          id: services.createId(),
          supplierId,
          reference: `DN-${++deliveryNumber}`,
          lines: supplierProducts
            .map(product => ({
              productId: product.id,
              qty: getDemand(events, nextIndex, product),
              unitCost: product.values.cost,
            }))
            .filter(line => line.qty > 0),
        });
      }
    },

    /** Counts the shelf of the supplier whose goods are missing. */
    async stockCount() {
      const {supplierId} = products.find(
        product => product.shrinkage > 0,
      ).values;
      const countedAt = services.platform.clock.getTime();
      const lines = [];
      for (const {id, shrinkage} of productsBySupplierId.get(supplierId)) {
        const [{stock}] = await services.products.getProductsByIds({
          actorId,
          ids: [id],
        });
        lines.push({
          productId: id,
          countedQuantity: stock - shrinkage,
          countedAt,
        });
      }
      await services.stockCounts.applyStockCount({
        actorId,
        id: services.createId(),
        lines,
      });
    },
  };
}
