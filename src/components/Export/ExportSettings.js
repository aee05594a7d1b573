// PLACEHOLDER
export function ExportSettings() {
  return null;
}
