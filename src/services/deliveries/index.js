import {
  amountField,
  groupBy,
  idField,
  optionalIdField,
  parseOrThrow,
  quantityField,
  shortTextField,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {
  listDeliveries,
  listProductsToReorder,
} from 'database/repositories/stockDocuments';
import {findRowById, findRows} from 'database/rows';
import {z} from 'zod';
import {attachProducts, createProductLinesSchema} from '../productLines';

const NO_SUPPLIER_ID = 'none';

const deliverySchema = z.object({
  id: idField,
  supplierId: optionalIdField,
  reference: shortTextField,
  lines: createProductLinesSchema(
    z.object({productId: idField, qty: quantityField, unitCost: amountField}),
  ),
});

/** The suggested quantity brings the stock to twice the reorder level. */
function createReorderList(products) {
  const [{supplierId, supplierName, supplierEmail}] = products;
  return {
    id: supplierId ?? NO_SUPPLIER_ID,
    supplierId,
    supplierName,
    supplierEmail,
    lines: products.map(
      ({id, name, sku, barcode, cost, stock, reorderLevel}) => ({
        productId: id,
        name,
        code: sku || barcode,
        stock,
        reorderLevel,
        qty: 2 * reorderLevel - Math.max(0, stock),
        unitCost: cost,
      }),
    ),
  };
}

async function createDeliveryRows(
  action,
  {lines: deliveredLines, ...delivery},
) {
  const lines = await attachProducts(
    action.transaction,
    action.device.locationId,
    deliveredLines,
  );
  return {
    deliveries: [action.createEvent(delivery)],
    deliveryLines: lines.map(({product, ...line}) => ({
      ...line,
      id: action.createId(),
      deliveryId: delivery.id,
      nameSnapshot: product.name,
    })),
    stockMoves: lines.map(({productId, qty}) =>
      action.createEvent({productId, delta: qty, reason: 'delivery'}),
    ),
    products: lines
      .filter(line => line.unitCost !== line.product.cost)
      .map(line => action.createVersion(line.product, {cost: line.unitCost})),
  };
}

export function createDeliveriesService({database, runAction, authorize}) {
  return {
    /** One list per supplier, for this device's location. */
    async getReorderLists({actorId}) {
      await authorize(actorId, 'manageStock');
      const products = await listProductsToReorder(
        database,
        (
          await getDevice(database)
        ).locationId,
      );
      return [...groupBy(products, product => product.supplierId).values()].map(
        createReorderList,
      );
    },

    async listDeliveries({actorId, offset, limit}) {
      await authorize(actorId, 'manageStock');
      return listDeliveries(database, {offset, limit});
    },

    async getDelivery({actorId, id}) {
      await authorize(actorId, 'manageStock');
      const [delivery] = await listDeliveries(database, {id});
      return {
        ...delivery,
        lines: await findRows(database, 'deliveryLines', 'deliveryId', [id]),
      };
    },

    /** Adds the stock and makes each `unitCost` its product's cost. One `id` is received once. */
    receiveDelivery: ({actorId, ...values}) =>
      runAction({type: 'delivery', actorId}, async action => {
        const delivery = parseOrThrow(deliverySchema, values);
        if (
          !(await findRowById(action.transaction, 'deliveries', delivery.id))
        ) {
          await action.saveMutation(await createDeliveryRows(action, delivery));
        }
      }),
  };
}
