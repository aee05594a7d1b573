// PLACEHOLDER
export function CartScreen() {
  return null;
}
