// PLACEHOLDER
export function EmailDialog() {
  return null;
}
