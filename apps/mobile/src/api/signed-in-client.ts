import { MINUTE } from '@tutanak/domain';
import type { KyInstance, Options } from 'ky';
import { failureCodeOf } from './failure.ts';
import { readBytes, readJson } from './http.ts';
import { TokenKeeper } from './token-keeper.ts';

export type Bytes = Uint8Array<ArrayBuffer>;

const DOWNLOAD_TIMEOUT = 2 * MINUTE;

/** Makes a call with the user's access token, and renews the token when it has expired. */
export class SignedInClient {
  readonly #http: KyInstance;
  readonly #tokens: TokenKeeper;

  constructor(http: KyInstance, tokens: TokenKeeper) {
    this.#http = http;
    this.#tokens = tokens;
  }

  get<Answer>(path: string, options?: Options): Promise<Answer> {
    return this.#call((http) => readJson(http(path, options)));
  }

  send<Answer>(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    json?: unknown,
  ): Promise<Answer> {
    return this.#call((http) => readJson(http(path, { method, json })));
  }

  download(path: string, options?: Options): Promise<Bytes> {
    return this.#call((http) => readBytes(http(path, { timeout: DOWNLOAD_TIMEOUT, ...options })));
  }

  async #call<Answer>(call: (http: KyInstance) => Promise<Answer>): Promise<Answer> {
    const token = await this.#tokens.accessToken();
    try {
      return await call(this.#bearing(token));
    } catch (error) {
      if (failureCodeOf(error) !== 'unauthenticated') throw error;
      return call(this.#bearing(await this.#tokens.refresh()));
    }
  }

  #bearing(token: string): KyInstance {
    return this.#http.extend({ headers: { authorization: `Bearer ${token}` } });
  }
}
