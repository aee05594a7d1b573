import {decodeRow, getColumnList} from '../rows';
import {getSearchConditions} from '../searchColumns';
import {joinConditions} from '../sql';

export async function getGiftCardBalance(executor, giftCardId) {
  const {balance} = await executor.queryOne(
    'SELECT COALESCE(SUM(delta), 0) AS balance FROM giftCardEntries WHERE giftCardId = ?',
    [giftCardId],
  );
  return balance;
}

export async function countPromoCodeUses(executor, promoCodeId) {
  const {uses} = await executor.queryOne(
    "SELECT COUNT(*) AS uses FROM orders WHERE promoCodeId = ? AND status <> 'trashed'",
    [promoCodeId],
  );
  return uses;
}

/** Lists gift cards with their `balance`, the latest issue first. */
export async function listGiftCards(
  executor,
  {search, offset = 0, limit = -1},
) {
  const where = joinConditions([
    ['deletedAt IS NULL'],
    ...getSearchConditions('giftCards', search),
  ]);
  const rows = await executor.query(
    `SELECT ${getColumnList('giftCards')},
      (SELECT COALESCE(SUM(delta), 0) FROM giftCardEntries WHERE giftCardId = giftCards.id) AS balance
    FROM giftCards WHERE ${
      where.sql
    } ORDER BY issuedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...where.params, limit, offset],
  );
  return rows.map(decodeRow);
}

/** Newest first. `method` is how an issue or top-up was paid, and null without a payment. */
export function listGiftCardEntries(
  executor,
  {giftCardId, offset = 0, limit = -1},
) {
  // A funding payment shares its entry's createdAt, which has an index; sourceId has none.
  return executor.query(
    `SELECT entries.id, delta, reason, entries.createdAt, entries.utcOffset, entries.orderId,
      printedNumber, users.name AS userName,
      (SELECT method FROM payments WHERE createdAt = entries.createdAt AND sourceId = entries.id) AS method
    FROM giftCardEntries AS entries
    LEFT JOIN orders ON orders.id = entries.orderId
    LEFT JOIN users ON users.id = entries.userId
    WHERE giftCardId = ? ORDER BY entries.createdAt DESC, entries.rowid DESC LIMIT ? OFFSET ?`,
    [giftCardId, limit, offset],
  );
}
