import {
  countField,
  groupBy,
  idField,
  parseOrThrow,
  sumBy,
  timestampField,
} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {
  findGoodsMoves,
  listStockCounts,
} from 'database/repositories/stockDocuments';
import {findRowById, findRows} from 'database/rows';
import {z} from 'zod';
import {CLOCK_TOLERANCE_MS} from '../clockTolerance';
import {attachProducts, createProductLinesSchema} from '../productLines';
import {createStockSettingMoves} from '../stockSettings';

const stockCountSchema = z.object({
  id: idField,
  lines: createProductLinesSchema(
    z.object({
      productId: idField,
      countedQuantity: countField,
      countedAt: timestampField,
    }),
  ),
});

/**
 * Compares each count with the books as they stood at its `countedAt`, so goods
 * sold or delivered since are no difference. `movedQuantity` is their net sum.
 */
async function compareWithBooks(executor, {locationId, now}, countedLines) {
  const lines = await attachProducts(executor, locationId, countedLines);
  const moves = await findGoodsMoves(executor, {
    locationId,
    productIds: lines.map(line => line.productId),
    startTime: Math.min(...lines.map(line => line.countedAt)),
    // A move that a wrong clock dated in the future would follow every count.
    endTime: now + CLOCK_TOLERANCE_MS,
  });
  const movesByProductId = groupBy(moves, move => move.productId);

  return lines.map(({product, productId, countedQuantity, countedAt}) => {
    const laterMoves = (movesByProductId.get(productId) ?? []).filter(
      move => move.createdAt > countedAt,
    );
    const movedQuantity = sumBy(laterMoves, move => move.delta);
    return {
      productId,
      nameSnapshot: product.name,
      unitCost: product.cost,
      countedQuantity,
      expectedQuantity: product.stock - movedQuantity,
      movedQuantity,
    };
  });
}

async function createStockCountRows(action, {id, lines: countedLines}) {
  const lines = await compareWithBooks(
    action.transaction,
    {locationId: action.device.locationId, now: action.createdAt},
    countedLines,
  );
  const currentCounts = lines.map(
    ({productId, countedQuantity, movedQuantity}) => ({
      productId,
      countedQuantity: countedQuantity + movedQuantity,
    }),
  );
  return {
    stockCounts: [action.createEvent({id})],
    stockCountLines: lines.map(line => ({
      ...line,
      id: action.createId(),
      stockCountId: id,
    })),
    stockMoves: await createStockSettingMoves(action, currentCounts, 'count'),
  };
}

/** `lines` are `{productId, countedQuantity, countedAt}`. */
export function createStockCountsService({
  database,
  platform,
  runAction,
  authorize,
}) {
  return {
    async listStockCounts({actorId, offset, limit}) {
      await authorize(actorId, 'manageStock');
      return listStockCounts(database, {offset, limit});
    },

    async getStockCount({actorId, id}) {
      await authorize(actorId, 'manageStock');
      const [stockCount] = await listStockCounts(database, {id});
      return {
        ...stockCount,
        lines: await findRows(database, 'stockCountLines', 'stockCountId', [
          id,
        ]),
      };
    },

    async previewStockCount({actorId, ...values}) {
      await authorize(actorId, 'manageStock');
      const {lines} = parseOrThrow(stockCountSchema, values);
      const {locationId} = await getDevice(database.cached);
      return database.read(executor =>
        compareWithBooks(
          executor,
          {locationId, now: platform.clock.getTime()},
          lines,
        ),
      );
    },

    /** One `id` is applied once. */
    applyStockCount: ({actorId, ...values}) =>
      runAction({type: 'stockCount', actorId}, async action => {
        const stockCount = parseOrThrow(stockCountSchema, values);
        if (
          !(await findRowById(action.transaction, 'stockCounts', stockCount.id))
        ) {
          await action.saveMutation(
            await createStockCountRows(action, stockCount),
          );
        }
      }),
  };
}
