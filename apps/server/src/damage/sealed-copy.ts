import { createHmac, timingSafeEqual } from 'node:crypto';
import type { DamageQuery } from '@tutanak/domain';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

// An unsaved query is erased after a day, when it may still be on a screen. The phone can hand it
// back, and the seal keeps anyone from having a record of their own making printed as the insurer's.

export function withSealedCopy(
  services: Services,
  userId: string,
  query: DamageQuery,
): DamageQuery {
  if (query.saved) return query;
  const content = Buffer.from(JSON.stringify(query)).toString('base64url');
  return { ...query, sealedCopy: `${content}.${sealOf(services, userId, content)}` };
}

export function openSealedCopy(
  services: Services,
  userId: string,
  sealedCopy: string,
): DamageQuery {
  const [content = '', seal = ''] = sealedCopy.split('.');
  const expected = Buffer.from(sealOf(services, userId, content));
  const given = Buffer.from(seal);
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  if (!isGenuine) throw new Refusal('not_found');
  return JSON.parse(Buffer.from(content, 'base64url').toString()) as DamageQuery;
}

function sealOf({ settings }: Services, userId: string, content: string): string {
  return createHmac('sha256', settings.tokenKey)
    .update(JSON.stringify(['damage-query', userId, content]))
    .digest('base64url');
}
