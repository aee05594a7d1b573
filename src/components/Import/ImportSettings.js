// PLACEHOLDER
export function ImportSettings() {
  return null;
}
