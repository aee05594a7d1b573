// PLACEHOLDER
export function createImportingService() {
  return {};
}
