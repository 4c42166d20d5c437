import type { ErrorCode, GoneReason } from '@tutanak/domain';

export type FailureCode = ErrorCode | 'offline' | 'phone_full' | 'keychain_failed' | 'app_bug';

/** An expected failure, such as a call that was refused or never answered. Anything else is a bug. */
export class Failure extends Error {
  readonly code: FailureCode;

  readonly gone: GoneReason | undefined;

  constructor(code: FailureCode, options?: ErrorOptions & { gone?: GoneReason }) {
    super(code, options);
    this.code = code;
    this.gone = options?.gone;
  }
}

/** For `catch`, where a part of the phone is known to fail now and then. */
export function failWith(code: FailureCode): (cause: unknown) => never {
  return (cause) => {
    throw new Failure(code, { cause });
  };
}

export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'app_bug';
}

const TEMPORARY: FailureCode[] = [
  'offline',
  'busy',
  'internal',
  'rate_limited',
  'unauthenticated',
  'deletion_pending',
  'app_outdated',
  'disk_full',
  'keychain_failed',
  'app_bug',
];

/** Whether the same call can succeed later, with nothing about it changed. */
export function isTemporary(error: unknown): boolean {
  return TEMPORARY.includes(failureCodeOf(error));
}
