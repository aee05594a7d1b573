// PLACEHOLDER
export function ScannerScreen() {
  return null;
}
