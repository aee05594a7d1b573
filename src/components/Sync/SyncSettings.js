// PLACEHOLDER
export function SyncSettings() {
  return null;
}
