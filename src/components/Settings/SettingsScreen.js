// PLACEHOLDER
export function SettingsScreen() {
  return null;
}
