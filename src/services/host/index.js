// PLACEHOLDER
export function createHostService() {
  return {};
}
