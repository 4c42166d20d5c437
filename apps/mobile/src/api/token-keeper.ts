import type { Tokens } from '@tutanak/domain';
import { createStore } from 'zustand/vanilla';
import type { Keychain } from '../device/keychain.ts';
import { Failure, failureCodeOf, failWith } from './failure.ts';
import { PublicApi } from './public-api.ts';

/** Keeps one user's refresh token in the keychain, and their access token in memory. */
export class TokenKeeper {
  /** The server no longer knows this sign-in. Drafting goes on; sending waits for a new one. */
  readonly expired = createStore(() => false);
  readonly #api: PublicApi;
  readonly #keychain: Keychain;
  readonly #secretName: string;
  #accessToken: string | null = null;
  #refreshing: Promise<string> | null = null;

  constructor(api: PublicApi, keychain: Keychain, userId: string) {
    this.#api = api;
    this.#keychain = keychain;
    this.#secretName = `refresh-token.${userId}`;
  }

  async keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    await this.#keychain.set(this.#secretName, refreshToken).catch(failWith('keychain_failed'));
    this.#accessToken = accessToken;
  }

  async accessToken(): Promise<string> {
    if (this.expired.getState()) throw new Failure('unauthenticated');
    return this.#accessToken ?? this.refresh();
  }

  /** Calls that need a refresh at the same moment share one. */
  refresh(): Promise<string> {
    this.#refreshing ??= this.#rotate().finally(() => {
      this.#refreshing = null;
    });
    return this.#refreshing;
  }

  async discard(): Promise<void> {
    this.expired.setState(true);
    await Promise.allSettled([this.#refreshing]);
    // The token goes even if it cannot be read just now.
    const refreshToken = await this.#keychain.get(this.#secretName).catch(() => null);
    await this.#keychain.remove(this.#secretName);
    if (refreshToken === null) return;
    // Offline the server is not told. Nobody holds the token now, so its sign-in just expires.
    await Promise.allSettled([this.#api.signOut(refreshToken)]);
  }

  async #rotate(): Promise<string> {
    // A late 401 must not put a token back into the keychain after a sign-out.
    if (this.expired.getState()) throw new Failure('unauthenticated');
    // A keychain that cannot be read for a moment is not a sign-out.
    const refreshToken = await this.#keychain
      .get(this.#secretName)
      .catch(failWith('keychain_failed'));
    if (refreshToken === null) return this.#expire();
    try {
      const tokens = await this.#api.refresh(refreshToken);
      await this.keep(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (failureCodeOf(error) !== 'unauthenticated') throw error;
      // If it was refused because a thief has used it, this ends the thief's sign-in too.
      await this.#api.signOut(refreshToken);
      return this.#expire();
    }
  }

  #expire(): never {
    this.expired.setState(true);
    throw new Failure('unauthenticated');
  }
}
