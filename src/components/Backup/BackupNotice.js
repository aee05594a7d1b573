// PLACEHOLDER
export function BackupNotice() {
  return null;
}
