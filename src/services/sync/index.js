// PLACEHOLDER
export function createSyncService() {
  return {};
}
