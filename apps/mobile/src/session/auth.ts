import { HOUR, instantAfter, type Account, type Instant, type NewSession } from '@tutanak/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { stored, type Stored } from '../storage/stored.ts';
import type { Connection } from './connection.ts';
import { eraseUserData } from './erase-user-data.ts';
import { createSession, type Session } from './session.ts';
import { SignIn } from './sign-in.ts';

// Long enough to find a password, and too short for the link to meet someone else.
const LINK_KEPT_FOR = HOUR;

/** Who is using this phone. */
export class Auth {
  /** Its `account` is null while nobody is signed in. */
  readonly session: StoreApi<Session>;
  /** Rises with each session, also when the same user signs in again. */
  sessionNumber = 0;
  readonly signIn: SignIn;
  /** The last user left by having their data erased, which Welcome confirms. */
  readonly justErased = createStore(() => false);
  /** Where to go on to after signing in. */
  readonly afterSignIn: Stored<{ path: string; until: Instant } | null>;
  readonly #account: Stored<Account | null>;
  // Erased once more at the next launch or sign-in: the app may have been killed halfway, or a late
  // reply may have been stored afterwards.
  readonly #erasedUserId: Stored<string | null>;
  readonly #connection: Connection;

  constructor(connection: Connection) {
    const { storage } = connection;
    this.#connection = connection;
    this.signIn = new SignIn(connection, (newSession) => this.#adopt(newSession));
    this.afterSignIn = stored<{ path: string; until: Instant } | null>(
      storage,
      'opened-link',
      null,
    );
    this.#account = stored<Account | null>(storage, 'account', null);
    this.#erasedUserId = stored<string | null>(storage, 'erased-user', null);
    this.#finishErasure();

    // Opening the app needs neither the network nor the keychain.
    this.session = createStore(() => this.#sessionOf(this.#account.getState()));
    this.session.getState().start();
  }

  openAfterSignIn(path: string): void {
    this.afterSignIn.save({
      path,
      until: instantAfter(this.#phoneTime(), LINK_KEPT_FOR),
    });
  }

  pathAfterSignIn(): string | null {
    const link = this.afterSignIn.getState();
    return link && link.until > this.#phoneTime() ? link.path : null;
  }

  /** Unsent work stays in the user's own storage until they sign in again. */
  async signOut(): Promise<void> {
    const { tokens } = this.session.getState();
    const { notifications, otherApps } = this.#connection.device;
    this.#account.save(null);
    this.#switchTo(this.#sessionOf(null));
    otherApps.forgetSharedFiles();
    await Promise.all([
      notifications.replaceReminders('renewal', []),
      notifications.replaceReminders('report', []),
      notifications.stopPushes(),
      tokens.discard(),
    ]);
  }

  /** Takes a deletion request back. */
  async keepAccount(): Promise<void> {
    const account = await this.session.getState().api.keepAccount();
    this.#account.save(account);
    this.#switchTo(this.#sessionOf(account));
  }

  /** Signs out, and erases all that the user has on this phone. */
  async #leaveForGood(userId: string | undefined): Promise<void> {
    if (!userId || userId !== this.#account.getState()?.id) return;
    this.#erasedUserId.save(userId);
    const signingOut = this.signOut();
    eraseUserData(this.#connection, userId);
    await signingOut;
    this.justErased.setState(true);
  }

  async #adopt({ account, ...tokens }: NewSession): Promise<void> {
    this.#finishErasure();
    const session = this.#sessionOf(account);
    await session.tokens.keep(tokens);
    this.#account.save(account);
    this.#switchTo(session);
    this.justErased.setState(false);
  }

  /** Not the corrected clock, which may jump as the sign-in brings the server's first answer. */
  #phoneTime(): Instant {
    return new Date(this.#connection.device.now()).toISOString();
  }

  #finishErasure(): void {
    const userId = this.#erasedUserId.getState();
    if (!userId) return;
    eraseUserData(this.#connection, userId);
    this.#erasedUserId.save(null);
  }

  #sessionOf(account: Account | null): Session {
    return createSession(this.#connection, account, () => this.#leaveForGood(account?.id));
  }

  #switchTo(session: Session): void {
    this.session.getState().stop();
    this.sessionNumber += 1;
    this.session.setState(session, true);
    session.start();
  }
}
