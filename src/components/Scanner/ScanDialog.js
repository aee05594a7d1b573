// PLACEHOLDER
export function ScanDialog() {
  return null;
}
