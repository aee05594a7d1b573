// PLACEHOLDER
export function PrinterSettings() {
  return null;
}
