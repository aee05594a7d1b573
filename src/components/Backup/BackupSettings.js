// PLACEHOLDER
export function BackupSettings() {
  return null;
}
