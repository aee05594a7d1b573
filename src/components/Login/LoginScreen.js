// PLACEHOLDER
export function LoginScreen() {
  return null;
}
