// PLACEHOLDER
export function createPrintingService() {
  return {};
}
