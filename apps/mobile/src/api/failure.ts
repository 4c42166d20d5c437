import type { ErrorCode } from '@tutanak/domain';

export type FailureCode = ErrorCode | 'offline' | 'phone_full';

/** A call that the server refused or never answered. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'internal';
}

const TEMPORARY: FailureCode[] = [
  'offline',
  'busy',
  'internal',
  'rate_limited',
  'unauthenticated',
  'deletion_pending',
];

/** Whether the same call can succeed later, with nothing about it changed. */
export function isTemporary(error: unknown): boolean {
  return TEMPORARY.includes(failureCodeOf(error));
}
