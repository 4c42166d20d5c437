import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@tutanak/domain';
import { Refusal } from '../http/refusal.ts';
import type { MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';

const UPLOAD_URL_LIFETIME = 15 * MINUTE;

export interface UploadQuery {
  expires?: string;
  signature?: string;
}

export function signedUploadUrl(services: Services, key: MediaKey): string {
  const expires = String(services.now().getTime() + UPLOAD_URL_LIFETIME);
  const query = new URLSearchParams({ expires, signature: sign(services, key, expires) });
  return `${services.settings.publicUrl}/v1/uploads/${key.reportId}/${key.mediaId}?${query}`;
}

/** A false URL is answered like an old one: the cure for both is to ask for another. */
export function requireLiveUrl(
  services: Services,
  key: MediaKey,
  { expires = '', signature = '' }: UploadQuery,
): void {
  const expected = Buffer.from(sign(services, key, expires));
  const given = Buffer.from(signature);
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  if (!isGenuine || Number(expires) < services.now().getTime()) {
    throw new Refusal('upload_url_expired');
  }
}

function sign({ settings }: Services, { reportId, mediaId }: MediaKey, expires: string): string {
  return createHmac('sha256', settings.tokenKey)
    .update(JSON.stringify(['upload', reportId, mediaId, expires]))
    .digest('base64url');
}
