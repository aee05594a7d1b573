/** A null `price` is asked at the register. */
export function formatPrice(price, {t, formatMoney}) {
  return price === null ? t('inventory.openPrice') : formatMoney(price);
}
