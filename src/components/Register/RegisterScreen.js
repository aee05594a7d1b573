// PLACEHOLDER
export function RegisterScreen() {
  return null;
}
