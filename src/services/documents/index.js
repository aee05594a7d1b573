// PLACEHOLDER
export function createDocumentsService() {
  return {};
}
