// PLACEHOLDER
export function createExportingService() {
  return {};
}
