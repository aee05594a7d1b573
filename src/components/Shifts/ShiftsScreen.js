// PLACEHOLDER
export function ShiftsScreen() {
  return null;
}
