// PLACEHOLDER
export function ApprovalDialog() {
  return null;
}
