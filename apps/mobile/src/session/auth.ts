import type { Account, NewSession } from '@tutanak/domain';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device.ts';
import { stored, type Stored } from '../storage/stored.ts';
import type { Connection } from './connection.ts';
import { eraseUserData } from './erase-user-data.ts';
import { createSession, type Session } from './session.ts';
import { SignIn } from './sign-in.ts';

/** Who is signed in on this phone. */
export class Auth {
  readonly session = createStore<Session | null>(() => null);
  /** Rises with each session, also when the same user signs in again. */
  sessionNumber = 0;
  readonly signIn: SignIn;
  /** The last user left by having their data erased, which Welcome confirms. */
  readonly justErased = createStore(() => false);
  /** A link that was opened while signed out, to go on to afterwards. */
  readonly openedLink: Stored<string | null>;
  readonly #account: Stored<Account | null>;
  // Erased once more at the next launch or sign-in: the app may have been killed halfway, or a late
  // reply may have been stored afterwards.
  readonly #erasedUserId: Stored<string | null>;
  readonly #device: Device;
  readonly #connection: Connection;

  constructor(connection: Connection) {
    const { device, publicApi } = connection;
    this.#device = device;
    this.#connection = connection;
    this.signIn = new SignIn(device, publicApi, (newSession) => this.#adopt(newSession));
    this.openedLink = stored<string | null>(device.storage, 'opened-link', null);
    this.#account = stored<Account | null>(device.storage, 'account', null);
    this.#erasedUserId = stored<string | null>(device.storage, 'erased-user', null);
    this.#finishErasure();

    // Opening the app needs neither the network nor the keychain.
    const account = this.#account.getState();
    if (account) this.#switchTo(createSession(connection, account));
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
    await this.session.getState()?.api.requestDeletion();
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
    this.justErased.setState(true);
  }

  /** Takes a deletion request back. */
  async keepAccount(): Promise<void> {
    const account = await this.session.getState()?.api.keepAccount();
    if (!account) return;
    this.#account.save(account);
    this.#switchTo(createSession(this.#connection, account));
  }

  async #adopt({ account, ...tokens }: NewSession): Promise<void> {
    this.#finishErasure();
    const session = createSession(this.#connection, account);
    await session.tokens.keep(tokens);
    this.#account.save(account);
    this.#switchTo(session);
    this.justErased.setState(false);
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
}
