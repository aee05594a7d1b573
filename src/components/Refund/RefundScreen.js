// PLACEHOLDER
export function RefundScreen() {
  return null;
}
