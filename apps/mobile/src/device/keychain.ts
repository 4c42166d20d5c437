import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export interface Keychain {
  /** Null when there is no such secret. A read that fails rejects instead. */
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export const phoneKeychain: Keychain = {
  async get(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(service, secret, { service, accessible });
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
};
