// PLACEHOLDER
export function createLabelsService() {
  return {};
}
