import type { Instant } from './time.ts';

export const CRASH_LIMITS = { name: 100, message: 1000, stack: 8000, release: 100 } as const;

/** An error that nothing in the app caught. `release` names the app's version and platform. */
export interface Crash extends Record<keyof typeof CRASH_LIMITS, string> {
  occurredAt: Instant;
}

const PRIVATE_TEXT = {
  query: /\?[\w%.-]+=[^\s:"')]*/g,
  joinCode: /\/join\/[\w-]+\/\w+/g,
  token: /[\w-]{43,}/g,
  identityOrPhoneNumber: /\b\d{10,11}\b|\+\d{7,15}/g,
  email: /[\w.%+'-]{1,64}@[\w-]+(\.[\w-]+)+/g,
};

/** An error may quote what it was working on. This makes its text fit to store, log and send. */
export function redact(text: string): string {
  return Object.values(PRIVATE_TEXT).reduce(
    (cleaned, pattern) => cleaned.replace(pattern, '[redacted]'),
    text,
  );
}

export function toError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}
