// PLACEHOLDER
export function RestoreDialog() {
  return null;
}
