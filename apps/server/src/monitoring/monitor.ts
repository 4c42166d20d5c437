import type { Crash } from '@tutanak/domain';

export interface ErrorContext extends Partial<Pick<Crash, 'release' | 'occurredAt'>> {
  source: 'server' | 'app';
  /** All that may be said about the person. */
  userId: string | null;
}

export interface Monitor {
  report(error: Error, context: ErrorContext): void;
}
