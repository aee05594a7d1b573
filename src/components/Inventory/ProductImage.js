// PLACEHOLDER
export function ProductImage() {
  return null;
}
