import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import type { NewSession, SignInFailure } from '@tutanak/domain';
import { createStore } from 'zustand/vanilla';
import { PublicApi } from '../api/public-api.ts';
import type { Device } from '../device/device.ts';
import { stored, type Stored } from '../storage/stored.ts';
import type { Connection } from './connection.ts';

type SignInStatus = 'idle' | 'working' | 'cancelled' | SignInFailure;

/** What the sign-in service sends the user back with. */
interface SignInReturn {
  code?: string;
  error?: string;
}

type OnSignedIn = (newSession: NewSession) => Promise<void>;

/** The trip to the sign-in service and back. */
export class SignIn {
  readonly status = createStore<SignInStatus>(() => 'idle');
  // Stored, because Android may kill the app while its user fetches a two-factor code.
  readonly #codeVerifier: Stored<string | null>;
  readonly #device: Device;
  readonly #api: PublicApi;
  readonly #onSignedIn: OnSignedIn;

  constructor({ device, storage, publicApi }: Connection, onSignedIn: OnSignedIn) {
    this.#codeVerifier = stored<string | null>(storage, 'code-verifier', null);
    this.#device = device;
    this.#api = publicApi;
    this.#onSignedIn = onSignedIn;
  }

  isUnderWay(): boolean {
    return this.#codeVerifier.getState() !== null || this.status.getState() === 'working';
  }

  async begin(): Promise<void> {
    const { signInSheet, randomBytes } = this.#device;
    const codeVerifier = base64urlnopad.encode(randomBytes(32));
    const codeChallenge = base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
    this.#codeVerifier.save(codeVerifier);
    this.status.setState('working');
    try {
      const { redirectUri } = signInSheet;
      const { url } = await this.#api.beginSignIn({
        codeChallenge,
        redirectUri,
      });
      const returnedTo = await signInSheet.open(url);
      if (returnedTo) await this.finish(Object.fromEntries(new URL(returnedTo).searchParams));
      else if (this.#codeVerifier.getState()) this.status.setState('cancelled');
    } catch {
      this.status.setState('unavailable');
    }
  }

  /** Both the sheet and the deep link may report one return. The first of them takes the verifier. */
  async finish({ code, error }: SignInReturn): Promise<void> {
    const codeVerifier = this.#codeVerifier.getState();
    if (!codeVerifier) return;
    this.#codeVerifier.save(null);
    if (!code) return this.status.setState(error === 'refused' ? 'refused' : 'unavailable');

    this.status.setState('working');
    try {
      await this.#onSignedIn(await this.#api.openSession({ code, codeVerifier }));
      this.status.setState('idle');
    } catch {
      this.status.setState('unavailable');
    }
  }
}
