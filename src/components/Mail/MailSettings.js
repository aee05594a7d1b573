// PLACEHOLDER
export function MailSettings() {
  return null;
}
