import { toError } from '@tutanak/domain';
import type { Services } from '../services.ts';

/** For a failure that nobody expected: the operator finds it in the log and in the monitor. */
export function reportFailure(
  { log, monitor }: Services,
  thrown: unknown,
  userId: string | null,
): void {
  const error = toError(thrown);
  log.error({ err: error, userId }, 'unexpected failure');
  monitor?.report(error, { source: 'server', userId });
}

/** For something that an operator must act on. docs/operations.md lists each by its name. */
export function raiseAlert({ log, monitor }: Services, alert: string, cause: string): void {
  log.error({ alert, cause }, 'alert');
  monitor?.report(Object.assign(new Error(cause), { name: alert }), {
    source: 'server',
    userId: null,
  });
}
