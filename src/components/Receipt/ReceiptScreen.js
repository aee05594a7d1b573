// PLACEHOLDER
export function ReceiptScreen() {
  return null;
}
