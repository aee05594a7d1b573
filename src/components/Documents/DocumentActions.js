// PLACEHOLDER
export function DocumentActions() {
  return null;
}
