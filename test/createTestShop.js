import {addRefundedAmounts, priceRefundItems} from '@tillwell/core';
import {createServices} from 'services/createServices';
import {createTestPlatform} from './createTestPlatform';
import {payCash, setUpShopFixture} from './shopFixture';

/** Adds direct access to the device's database to a shop fixture. */
export function addDatabaseAccess(fixture) {
  const {services, ownerId} = fixture;
  const {platform} = services;
  const selectOrderRows = (table, orderId) =>
    platform.database.selectAll(
      `SELECT * FROM ${table} WHERE orderId = ? ORDER BY rowid`,
      [orderId],
    );

  return {
    ...fixture,
    platform,
    selectOrderRows,
    selectRows: table => platform.database.selectAll(`SELECT * FROM ${table}`),
    getOrder: orderId =>
      platform.database.selectAll('SELECT * FROM orders WHERE id = ?', [
        orderId,
      ])[0],

    /** Refunds `qty` units of one line, in cash unless `tenders` are given. Returns the amount. */
    async refundLine(
      orderId,
      {lineIndex = 0, qty = 1, isDamaged, tenders, actorId = ownerId} = {},
    ) {
      const lines = addRefundedAmounts(
        selectOrderRows('orderLines', orderId),
        selectOrderRows('refundLines', orderId),
      );
      const items = [{orderLineId: lines[lineIndex].id, qty, isDamaged}];
      const {total} = priceRefundItems(lines, items);
      await services.returns.refundOrder({
        actorId,
        orderId,
        items,
        tenders: tenders ?? [payCash(total)],
      });
      return total;
    },
  };
}

/** A shop after its first run, on the real services and an in-memory SQLite. */
export async function createTestShop(setupValues, platformOverrides) {
  const services = await createServices(createTestPlatform(platformOverrides));
  return addDatabaseAccess(await setUpShopFixture(services, setupValues));
}
