import {
  MINUTE,
  SIGN_IN_TIMEOUT,
  type NewSession,
  type ServiceInfo,
  type Tokens,
  type Upload,
} from '@tutanak/domain';
import type { KyInstance } from 'ky';
import { readJson } from './http.ts';

const CHUNK_TIMEOUT = MINUTE;

/** The endpoints that take no access token. Every method rejects with a `Failure`. */
export class PublicApi {
  readonly #http: KyInstance;

  constructor(http: KyInstance) {
    this.#http = http;
  }

  readServiceInfo(): Promise<ServiceInfo> {
    return readJson(this.#http.get('/v1/service'));
  }

  beginSignIn(json: { codeChallenge: string; redirectUri: string }): Promise<{ url: string }> {
    return readJson(this.#http.post('/v1/auth/sign-ins', { json, totalTimeout: SIGN_IN_TIMEOUT }));
  }

  openSession(json: { code: string; codeVerifier: string }): Promise<NewSession> {
    return readJson(this.#http.post('/v1/auth/sessions', { json, totalTimeout: SIGN_IN_TIMEOUT }));
  }

  refresh(refreshToken: string): Promise<Tokens> {
    return readJson(this.#http.post('/v1/auth/refresh', { json: { refreshToken } }));
  }

  signOut(refreshToken: string): Promise<null> {
    return readJson(this.#http.post('/v1/auth/sign-out', { json: { refreshToken } }));
  }

  findDeletion(receipt: string): Promise<{ received: boolean }> {
    return readJson(this.#http.get(`/v1/deletions/${receipt}`));
  }

  uploadChunk(
    { url, offset }: Upload,
    body: Uint8Array<ArrayBuffer>,
    fileSize: number,
  ): Promise<Pick<Upload, 'offset'>> {
    const headers = {
      'content-type': 'application/octet-stream',
      'content-range': `bytes ${offset}-${offset + body.length - 1}/${fileSize}`,
    };
    return readJson(this.#http.put(url, { body, headers, timeout: CHUNK_TIMEOUT }));
  }
}
