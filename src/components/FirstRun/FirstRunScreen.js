// PLACEHOLDER
export function FirstRunScreen() {
  return null;
}
