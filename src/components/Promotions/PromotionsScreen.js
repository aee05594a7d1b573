// PLACEHOLDER
export function PromotionsScreen() {
  return null;
}
