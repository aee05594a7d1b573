// PLACEHOLDER
export function createBackupService() {
  return {};
}
