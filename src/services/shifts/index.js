// PLACEHOLDER
export function createShiftsService() {
  return {};
}
