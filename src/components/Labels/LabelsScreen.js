// PLACEHOLDER
export function LabelsScreen() {
  return null;
}
