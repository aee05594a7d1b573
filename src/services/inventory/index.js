import {DomainError, splitIntoChunks} from '@tillwell/core';
import {
  countProductsByCategory,
  findCategoryProducts,
} from 'database/repositories/categories';
import {listRecords} from 'database/repositories/records';
import {
  listStockByLocation,
  listStockMoves,
} from 'database/repositories/productStock';
import {requireEditableRecord} from '../recordEdits';

/** Keeps each mutation small enough for one sync request. */
const PRODUCTS_PER_MUTATION = 200;

/** Categories in their order, and the stock of one product. */
export function createInventoryService({database, runAction, authorize}) {
  return {
    /** `productCount` includes archived products. */
    async listCategories({actorId}) {
      await authorize(actorId, 'manageProducts');
      const counts = await countProductsByCategory(database);
      return (await listRecords(database, 'categories')).map(category => ({
        ...category,
        productCount: counts.get(category.id) ?? 0,
      }));
    },

    /** Moves a category by `indexOffset`, stopping at either end of the list. */
    moveCategory: ({actorId, id, indexOffset}) =>
      runAction({type: 'category', actorId}, async action => {
        const category = await requireEditableRecord(
          action.transaction,
          'categories',
          id,
        );
        const categories = await listRecords(action.transaction, 'categories');
        const index = categories.findIndex(other => other.id === id);
        const reordered = categories.filter(other => other.id !== id);
        reordered.splice(Math.max(0, index + indexOffset), 0, category);
        // Imported and synced categories may share a sortOrder, so all are renumbered.
        const versions = reordered.flatMap((record, sortOrder) =>
          record.sortOrder === sortOrder
            ? []
            : action.createVersion(record, {sortOrder}),
        );
        if (versions.length > 0) {
          await action.saveMutation({categories: versions});
        }
      }),

    /** Deletes a category and moves its products to `targetCategoryId`, or to no category. */
    deleteCategory: ({actorId, id, targetCategoryId = null}) =>
      runAction({type: 'category', actorId}, async action => {
        const {transaction, createVersion, createdAt} = action;
        const category = await requireEditableRecord(
          transaction,
          'categories',
          id,
        );
        if (targetCategoryId === id) {
          throw new DomainError(
            'invalidValue',
            `targetCategoryId ${id} is the deleted category`,
            {field: 'targetCategoryId'},
          );
        }
        if (targetCategoryId) {
          await requireEditableRecord(
            transaction,
            'categories',
            targetCategoryId,
          );
        }
        const movedProducts = (await findCategoryProducts(transaction, id)).map(
          product => createVersion(product, {categoryId: targetCategoryId}),
        );
        await action.saveMutations([
          ...splitIntoChunks(movedProducts, PRODUCTS_PER_MUTATION).map(
            products => ({products}),
          ),
          {categories: [createVersion(category, {deletedAt: createdAt})]},
        ]);
      }),

    async listStockByLocation({actorId, productId}) {
      await authorize(actorId, 'manageStock');
      return listStockByLocation(database, productId);
    },

    /** Newest first, across all locations. */
    async listStockMoves({actorId, ...filter}) {
      await authorize(actorId, 'manageStock');
      return listStockMoves(database, filter);
    },
  };
}
