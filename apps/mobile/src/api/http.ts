import { APP_VERSION_HEADER, ERROR_STATUS, SECOND, type ErrorBody } from '@tutanak/domain';
import ky, { isHTTPError, type KyInstance, type ResponsePromise } from 'ky';
import type { Device } from '../device/device.ts';
import { Clock } from './clock.ts';
import { Failure } from './failure.ts';

/** It never retries: the sync loop and the queries each decide that for themselves. */
export function createHttp(
  { network, appVersion }: Device,
  apiUrl: string,
  clock: Clock,
  onOutdated: () => void,
): KyInstance {
  return ky.create({
    baseUrl: apiUrl,
    fetch: network.fetch,
    headers: { [APP_VERSION_HEADER]: appVersion },
    retry: 0,
    timeout: 15 * SECOND,
    hooks: {
      // Only from our own answers: a hotel's sign-in page has a clock of its own.
      afterResponse: [
        ({ response }) => {
          if (response.ok) clock.learnFrom(response.headers.get('date'));
        },
      ],
      beforeError: [
        ({ error }) => {
          if (toFailure(error).code === 'app_outdated') onOutdated();
          return error;
        },
      ],
    },
  });
}

// These read through ky's body shortcuts, whose time-out also covers a body that hangs.

/** An answer with no content (204, 304) reads as null. */
export async function readJson<Answer>(response: ResponsePromise): Promise<Answer> {
  try {
    return JSON.parse((await response.text()) || 'null') as Answer;
  } catch (error) {
    if (isHTTPError(error) && error.response.status === 304) return null as Answer;
    throw toFailure(error);
  }
}

export async function readBytes(response: ResponsePromise): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw toFailure(error);
  }
}

function toFailure(cause: unknown): Failure {
  if (!isHTTPError<Partial<ErrorBody>>(cause)) return new Failure('offline', { cause });
  // An answer without one of our codes came from a proxy on the way, and decides nothing.
  const { code, gone } = (typeof cause.data === 'object' && cause.data) || {};
  return new Failure(code && code in ERROR_STATUS ? code : 'busy', { cause, gone });
}
