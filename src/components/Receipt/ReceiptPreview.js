// PLACEHOLDER
export function ReceiptPreview() {
  return null;
}
