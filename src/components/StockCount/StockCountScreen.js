// PLACEHOLDER
export function StockCountScreen() {
  return null;
}
