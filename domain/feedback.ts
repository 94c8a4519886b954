/** Builds a mailto URL that names only the versions. A null `address` leaves the recipient empty. */
export function buildFeedbackUrl(
  address: string | null,
  appVersion: string,
  systemVersion: string,
): string {
  const recipient = encodeURIComponent(address ?? '').replace('%40', '@');
  const subject = encodeURIComponent(`Chalktally ${appVersion} feedback`);
  const body = encodeURIComponent(
    `\r\n\r\nPlease leave out students’ names and details.\r\nChalktally ${appVersion}, ${systemVersion}`,
  );
  return `mailto:${recipient}?subject=${subject}&body=${body}`;
}
