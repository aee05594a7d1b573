// PLACEHOLDER
export function PaymentScreen() {
  return null;
}
