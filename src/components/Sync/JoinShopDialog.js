// PLACEHOLDER
export function JoinShopDialog() {
  return null;
}
