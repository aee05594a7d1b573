// PLACEHOLDER
export function PrinterStatus() {
  return null;
}
