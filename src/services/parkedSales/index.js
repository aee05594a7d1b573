import {DomainError, isActiveRecord} from '@tillwell/core';
import {getDevice} from 'database/repositories/device';
import {listParkedSales} from 'database/repositories/parkedSales';
import {findRowById} from 'database/rows';

/** Parked sales sync, so any register at the same location can resume one. */
export function createParkedSalesService({database, runAction, authorize}) {
  return {
    async listParkedSales({actorId}) {
      await authorize(actorId, 'sell');
      return listParkedSales(
        database,
        (await getDevice(database.cached)).locationId,
      );
    },

    /** `sale` is stored as JSON and returned unchanged by `takeParkedSale`. */
    parkSale: ({actorId, name, sale, total, itemCount}) =>
      runAction({type: 'parkedSale', actorId}, async action => {
        const parkedSale = action.createVersion(null, {
          name,
          total,
          itemCount,
          cartJson: JSON.stringify(sale),
          locationId: action.device.locationId,
          userId: actorId,
          createdAt: action.createdAt,
        });
        await action.saveMutation({parkedSales: [parkedSale]});
        return parkedSale.id;
      }),

    /** Removes a parked sale and returns its `sale`, to resume or to discard. */
    takeParkedSale: ({actorId, id}) =>
      runAction({type: 'parkedSale', actorId}, async action => {
        const record = await findRowById(action.transaction, 'parkedSales', id);
        if (!isActiveRecord(record)) {
          throw new DomainError(
            'parkedSaleGone',
            `Parked sale ${id} is unknown or was resumed`,
          );
        }
        await action.saveMutation({
          parkedSales: [
            action.createVersion(record, {
              cartJson: '',
              deletedAt: action.createdAt,
            }),
          ],
        });
        return JSON.parse(record.cartJson);
      }),
  };
}
