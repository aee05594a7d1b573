// PLACEHOLDER
export function createReceiptsService() {
  return {};
}
