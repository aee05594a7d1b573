// PLACEHOLDER
export function createMailService() {
  return {};
}
