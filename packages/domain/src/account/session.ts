import { SECOND } from '../time.ts';
import type { Account } from './account.ts';

export const SIGN_IN_TIMEOUT = 15 * SECOND;

/** Why the sign-in service sent the user back without a code. */
export type SignInFailure = 'refused' | 'unavailable';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface NewSession extends Tokens {
  account: Account;
}
