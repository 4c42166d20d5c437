/** The keychain entry where driver B's identity number waits until the server has it. */
export function guestIdEntry(reportId: string): string {
  return `guest-id/${reportId}`;
}
