import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export interface ScreenLock {
  /** Asks for the phone's own face, finger or code. A phone with no lock lets anyone through. */
  isOwner(prompt: string): Promise<boolean>;
}

export const phoneScreenLock: ScreenLock = {
  async isOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ promptMessage })).success;
  },
};
