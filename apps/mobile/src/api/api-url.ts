export function requireApiUrl(
  setting: string | undefined,
  { release }: { release: boolean },
): string {
  if (!setting) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API.');
  if (release && !setting.startsWith('https://')) {
    throw new Error('A release build needs an EXPO_PUBLIC_API_URL that starts with https://.');
  }
  return setting.replace(/\/$/, '');
}
