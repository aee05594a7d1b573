// PLACEHOLDER
export function createPromotionsService() {
  return {};
}
