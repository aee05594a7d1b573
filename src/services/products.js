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
import {pickEditableValues, requireEditableRecord} from './recordEdits';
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

async function findActiveProductsByCode(executor, locationId, code) {
  for (const findProducts of [findProductsByBarcode, findProductsBySku]) {
    const matches = (await findProducts(executor, locationId, code)).filter(
      isActiveRecord,
    );
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

function createStockMoves(action, productId, stock) {
  if (stock === undefined) {
    return [];
  }
  const countedQuantity = parseOrThrow(stockSchema, {stock}).stock;
  return createStockSettingMoves(
    action,
    [{productId, countedQuantity}],
    'adjust',
  );
}

/** Products carry `stock` at this device's location, and `cost` only for roles that may see it. */
export function createProductsService({database, runAction, authorize}) {
  async function readProducts(actorId, findProducts, criteria) {
    const actor = await authorize(actorId, 'sell');
    const {locationId} = await getDevice(database.cached);
    const products = await findProducts(database, locationId, criteria);
    return hasPermission(actor.role, 'viewCosts')
      ? products
      : products.map(({cost, ...product}) => product);
  }

  return {
    searchProducts: ({actorId, ...filter}) =>
      readProducts(actorId, searchProducts, filter),

    getProductsByIds: ({actorId, ids}) =>
      readProducts(actorId, findProductsByIds, ids),

    async getProduct({actorId, id}) {
      const [product] = await readProducts(actorId, findProductsByIds, [id]);
      if (!product) {
        throw new DomainError('notFound', `No product has id ${id}`);
      }
      return product;
    },

    /** Matches a scanned `code` against barcodes, or else SKUs. */
    async findProductsByCode({actorId, code}) {
      // A product without a barcode stores an empty one, which must not match.
      return code.trim()
        ? readProducts(actorId, findActiveProductsByCode, code.trim())
        : [];
    },

    async getPhotoUri({actorId, photoId}) {
      await authorize(actorId, 'sell');
      const photo = await findRowById(database, 'productPhotos', photoId);
      return photo?.dataUri ?? null;
    },

    /** Pass `stock` only when the user changed it, and `photoUri` only for a new photo. Returns the id. */
    saveProduct: ({actorId, id, values = {}, stock, photoUri}) =>
      runAction({type: 'product', actorId}, async action => {
        const previous = id
          ? await requireEditableRecord(action.transaction, 'products', id)
          : null;
        const photo = photoUri
          ? {id: action.createId(), dataUri: photoUri}
          : null;
        const product = parseOrThrow(
          RECORD_SCHEMAS.products,
          action.createVersion(previous, {
            ...pickEditableValues('products', values),
            ...(photo && {photoId: photo.id}),
          }),
        );
        await assertUniqueCodes(action, product, previous);
        await action.saveMutation({
          products: [product],
          productPhotos: photo ? [photo] : [],
          stockMoves: await createStockMoves(action, product.id, stock),
        });
        return product.id;
      }),
  };
}
