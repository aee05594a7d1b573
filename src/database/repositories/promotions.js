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
