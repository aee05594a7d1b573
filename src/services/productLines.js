import {DomainError, indexById} from '@tillwell/core';
import {findProductsByIds} from 'database/repositories/products';
import {z} from 'zod';

/** A delivery or a count is one mutation, which must fit one sync request. */
const MAX_PRODUCT_LINES = 2000;

export function createProductLinesSchema(lineSchema) {
  return z
    .array(lineSchema)
    .min(1, 'noProductLines')
    .max(MAX_PRODUCT_LINES, 'tooManyProductLines')
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
    );
}

/** Adds to each of `lines` its `product`, with the stock at `locationId`. */
export async function attachProducts(executor, locationId, lines) {
  const productsById = indexById(
    await findProductsByIds(
      executor,
      locationId,
      lines.map(line => line.productId),
    ),
  );
  return lines.map(line => {
    const product = productsById.get(line.productId);
    if (!product) {
      throw new DomainError('notFound', `Unknown productId ${line.productId}`);
    }
    // A stored draft can outlive its product, whose stock no screen would show.
    if (product.deletedAt !== null) {
      throw new DomainError(
        'lineProductDeleted',
        `Product ${product.id} is deleted`,
        {name: product.name},
      );
    }
    return {...line, product};
  });
}
