import type { KyInstance, Options } from 'ky';
import { failureCodeOf } from './failure.ts';
import { readBytes, readJson } from './http.ts';
import type { TokenKeeper } from './token-keeper.ts';

/** The API, called as the signed-in user. Every method rejects with a `Failure`. */
export interface Api {
  get<Answer>(path: string, options?: Options): Promise<Answer>;
  send<Answer = null>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    json?: unknown,
  ): Promise<Answer>;
  download(path: string, options?: Options): Promise<Uint8Array<ArrayBuffer>>;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function createApi(http: KyInstance, tokens: TokenKeeper): Api {
  function bearing(token: string): KyInstance {
    return http.extend({ headers: { authorization: `Bearer ${token}` } });
  }

  async function signedIn<Answer>(call: (client: KyInstance) => Promise<Answer>): Promise<Answer> {
    const token = await tokens.accessToken();
    try {
      return await call(bearing(token));
    } catch (error) {
      if (failureCodeOf(error) !== 'unauthenticated') throw error;
      return call(bearing(await tokens.refresh()));
    }
  }

  return {
    get: (path, options) => signedIn((client) => readJson(client(path, options))),
    send: (method, path, json) => signedIn((client) => readJson(client(path, { method, json }))),
    download: (path, options) =>
      signedIn((client) => readBytes(client(path, { timeout: DOWNLOAD_TIMEOUT_MS, ...options }))),
  };
}
