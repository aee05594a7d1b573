// PLACEHOLDER
export function createReportsService() {
  return {};
}
