// PLACEHOLDER
export function createInvoicesService() {
  return {};
}
