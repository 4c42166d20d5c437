import { openAuthSessionAsync } from 'expo-web-browser';

export interface SignInSheet {
  redirectUri: string;
  /** Gives the address that the sheet was sent back to, or null when the user closed it. */
  open(url: string): Promise<string | null>;
}

const redirectUri = 'tutanak://welcome';

export const phoneSignInSheet: SignInSheet = {
  redirectUri,
  async open(url) {
    const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
