// PLACEHOLDER
export function ReportsScreen() {
  return null;
}
