/** Returns `10%` or `$5.00`. */
export function formatDiscountValue(
  {kind, value},
  {formatMoney, formatPercent},
) {
  return kind === 'percent' ? formatPercent(value) : formatMoney(value);
}
