import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import {
  SIGN_IN_TIMEOUT,
  type Account,
  type NewSession,
  type SignInFailure,
} from '@tutanak/domain';
import type { KyInstance } from 'ky';
import { createStore } from 'zustand/vanilla';
import { createHttp, readJson } from '../../api/http.ts';
import type { Device } from '../../device/device.ts';
import { stored, type Stored } from '../../storage/stored.ts';
import { eraseUserData } from './erase-user-data.ts';
import { createSession, type Session } from './session.ts';

export type SignInStatus = 'idle' | 'working' | 'cancelled' | 'erased' | SignInFailure;

/** What the sign-in service sends the user back with. */
export interface SignInReturn {
  code?: string;
  error?: string;
}

/** Who is signed in on this phone, and signing in and out. */
export class Auth {
  readonly session = createStore<Session | null>(() => null);
  /** Rises with each session, also when the same user signs in again. */
  sessionNumber = 0;
  readonly status = createStore<SignInStatus>(() => 'idle');
  /** A link that was opened while signed out, to go on to afterwards. */
  readonly openedLink: Stored<string | null>;
  readonly #account: Stored<Account | null>;
  // Stored, because Android may kill the app while its user fetches a two-factor code.
  readonly #codeVerifier: Stored<string | null>;
  // Erased once more at the next launch or sign-in: the app may have been killed halfway, or a late
  // reply may have been stored afterwards.
  readonly #erasedUserId: Stored<string | null>;
  readonly #device: Device;
  readonly #http: KyInstance;

  constructor(device: Device, apiUrl: string) {
    this.#device = device;
    this.#http = createHttp(device.network, apiUrl);
    this.openedLink = stored<string | null>(device.storage, 'opened-link', null);
    this.#codeVerifier = stored<string | null>(device.storage, 'code-verifier', null);
    this.#account = stored<Account | null>(device.storage, 'account', null);
    this.#erasedUserId = stored<string | null>(device.storage, 'erased-user', null);
    this.#finishErasure();

    // Opening the app needs neither the network nor the keychain.
    const account = this.#account.getState();
    if (account) this.#switchTo(createSession(device, this.#http, account));
  }

  async signIn(): Promise<void> {
    const { signInSheet, randomBytes } = this.#device;
    const codeVerifier = base64urlnopad.encode(randomBytes(32));
    const codeChallenge = base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
    this.#codeVerifier.save(codeVerifier);
    this.status.setState('working');
    try {
      const { redirectUri } = signInSheet;
      const { url } = await this.#post<{ url: string }>('/v1/auth/sign-ins', {
        codeChallenge,
        redirectUri,
      });
      const returnedTo = await signInSheet.open(url);
      if (returnedTo) await this.finishSignIn(Object.fromEntries(new URL(returnedTo).searchParams));
      else if (this.#codeVerifier.getState()) this.status.setState('cancelled');
    } catch {
      this.status.setState('unavailable');
    }
  }

  /** Both the sheet and the deep link may report one return. The first of them takes the verifier. */
  async finishSignIn({ code, error }: SignInReturn): Promise<void> {
    const codeVerifier = this.#codeVerifier.getState();
    if (!codeVerifier) return;
    this.#codeVerifier.save(null);
    if (!code) return this.status.setState(error === 'refused' ? 'refused' : 'unavailable');

    this.status.setState('working');
    try {
      const { account, ...tokens } = await this.#post<NewSession>('/v1/auth/sessions', {
        code,
        codeVerifier,
      });
      this.#finishErasure();
      const session = createSession(this.#device, this.#http, account);
      await session.tokens.keep(tokens);
      this.#account.save(account);
      this.#switchTo(session);
      this.status.setState('idle');
    } catch {
      this.status.setState('unavailable');
    }
  }

  /** Unsent work stays in the user's own storage until they sign in again. */
  async signOut(): Promise<void> {
    const session = this.session.getState();
    this.#account.save(null);
    this.#switchTo(null);
    this.#device.otherApps.forgetSharedFiles();
    const { notifications } = this.#device;
    await Promise.all([
      notifications.replaceReminders([]),
      notifications.stopPushes(),
      session?.tokens.discard(),
    ]);
  }

  async requestDeletion(): Promise<void> {
    await this.session.getState()?.api.send('POST', '/v1/me/deletion');
    await this.leaveForGood();
  }

  /** Signs out, and erases all that the user has on this phone. */
  async leaveForGood(): Promise<void> {
    const userId = this.#account.getState()?.id;
    if (!userId) return;
    this.#erasedUserId.save(userId);
    const signingOut = this.signOut();
    eraseUserData(this.#device, userId);
    await signingOut;
    this.status.setState('erased');
  }

  /** Takes a deletion request back. */
  async keepAccount(): Promise<void> {
    const account = await this.session.getState()?.api.send<Account>('DELETE', '/v1/me/deletion');
    if (!account) return;
    this.#account.save(account);
    this.#switchTo(createSession(this.#device, this.#http, account));
  }

  #finishErasure(): void {
    const userId = this.#erasedUserId.getState();
    if (!userId) return;
    eraseUserData(this.#device, userId);
    this.#erasedUserId.save(null);
  }

  #switchTo(session: Session | null): void {
    this.session.getState()?.stop();
    this.sessionNumber += 1;
    this.session.setState(session, true);
    if (session && !session.account.deletionRequestedAt) session.start();
  }

  #post<Answer>(path: string, json: unknown): Promise<Answer> {
    return readJson(this.#http.post(path, { json, totalTimeout: SIGN_IN_TIMEOUT }));
  }
}
