/** The keychain entry where a typed identity or passport number waits. A report holds only its masked form. */
export function numberEntry(whose: 'owner' | 'guest', reportId: string): string {
  return `${whose}-id/${reportId}`;
}
