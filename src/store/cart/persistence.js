// PLACEHOLDER
export async function loadCartState() {
  return undefined;
}
