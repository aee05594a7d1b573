// PLACEHOLDER
export function createReviewService() {
  return {};
}
