import {
  DomainError,
  hasPermission,
  isActiveRecord,
  parseOrThrow,
  RECORD_SCHEMAS,
  stockField,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {
  findProductsByBarcode,
  findProductsByIds,
  findProductsBySku,
  searchProducts,
} from 'database/repositories/products';
import {findRowById} from 'database/rows';
import {z} from 'zod';
import {requireRow} from './records';
import {createStockSettingMoves} from './stockSettings';

const stockSchema = z.object({stock: stockField});

const UNIQUE_FIELDS = [
  {field: 'sku', errorCode: 'duplicateSku', findProducts: findProductsBySku},
  {
    field: 'barcode',
    errorCode: 'duplicateBarcode',
    findProducts: findProductsByBarcode,
  },
];

/** Checks only changed values, since an import or a sync may hold duplicates. */
async function assertUniqueCodes({transaction, device}, product, previous) {
  for (const {field, errorCode, findProducts} of UNIQUE_FIELDS) {
    if (product[field] && product[field] !== previous?.[field]) {
      const matches = await findProducts(
        transaction,
        device.locationId,
        product[field],
      );
      const duplicate = matches.find(
        match => match.id !== product.id && match.deletedAt === null,
      );
      if (duplicate) {
        throw new DomainError(
          errorCode,
          `Product ${duplicate.id} has ${field} "${product[field]}"`,
          {field, name: duplicate.name},
        );
      }
    }
  }
}

/** Products carry `stock` at this device's location, and `cost` only for roles that may see it. */
export function createProductsService({database, runAction, authorize}) {
  async function readProducts(actorId, findProducts) {
    const actor = await authorize(actorId, 'sell');
    const {locationId} = await getDevice(database);
    const products = await findProducts(locationId);
    return hasPermission(actor.role, 'viewCosts')
      ? products
      : products.map(({cost, ...product}) => product);
  }

  return {
    searchProducts: ({actorId, ...filter}) =>
      readProducts(actorId, locationId =>
        searchProducts(database, locationId, filter),
      ),

    getProductsByIds: ({actorId, ids}) =>
      readProducts(actorId, locationId =>
        findProductsByIds(database, locationId, ids),
      ),

    /** Matches a scanned `code` against barcodes, or else SKUs. */
    findProductsByCode: ({actorId, code}) =>
      readProducts(actorId, async locationId => {
        for (const findProducts of code.trim()
          ? [findProductsByBarcode, findProductsBySku]
          : []) {
          const matches = (
            await findProducts(database, locationId, code.trim())
          ).filter(isActiveRecord);
          if (matches.length > 0) {
            return matches;
          }
        }
        return [];
      }),

    async getPhotoUri({photoId}) {
      return (
        (await findRowById(database, 'productPhotos', photoId))?.dataUri ?? null
      );
    },

    /** Pass `stock` only when the user changed it, and `photoUri` only for a new photo. Returns the id. */
    saveProduct: ({actorId, id, values, stock, photoUri}) =>
      runAction({type: 'product', actorId}, async action => {
        const previous = id
          ? await requireRow(action.transaction, 'products', id)
          : null;
        const productPhotos = photoUri
          ? [{id: action.createId(), dataUri: photoUri}]
          : [];
        const changes = photoUri
          ? {...values, photoId: productPhotos[0].id}
          : values;
        const product = parseOrThrow(
          RECORD_SCHEMAS.products,
          action.createVersion(previous, changes),
        );
        await assertUniqueCodes(action, product, previous);

        const counts =
          stock === undefined
            ? []
            : [
                {
                  productId: product.id,
                  countedQuantity: parseOrThrow(stockSchema, {stock}).stock,
                },
              ];
        await action.saveMutation({
          products: [product],
          productPhotos,
          stockMoves: await createStockSettingMoves(action, counts, 'adjust'),
        });
        return product.id;
      }),
  };
}
