// PLACEHOLDER
export function createNetworkStandIns() {
  return {};
}
