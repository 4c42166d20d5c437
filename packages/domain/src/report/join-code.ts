import type { Parsed } from '../input/parsed.ts';
import { compactCode } from '../input/text.ts';
import { DAY, instantAfter } from '../time.ts';
import type { Invite } from './report.ts';

const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_LIFETIME = DAY;

const CROCKFORD_BASE_32 = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A scanned or opened link knows its report. A typed code does not. */
export interface JoinRequest {
  code: string;
  reportId: string | null;
}

export function makeJoinCode(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(JOIN_CODE_LENGTH), (byte) => CROCKFORD_BASE_32[byte % 32]).join('');
}

export function inviteFrom(code: string, now: Date): Invite {
  return { code, expiresAt: instantAfter(now, JOIN_CODE_LIFETIME) };
}

export function isLive(invite: Invite | null, now: Date): boolean {
  return invite !== null && invite.expiresAt > now.toISOString();
}

export function parseJoinCode(typed: string): Parsed<string, 'code_length' | 'code_characters'> {
  const value = compactCode(typed).replaceAll('O', '0').replace(/[IL]/g, '1');
  if (value.length !== JOIN_CODE_LENGTH) return { ok: false, reason: 'code_length' };
  return Array.from(value).every((character) => CROCKFORD_BASE_32.includes(character))
    ? { ok: true, value }
    : { ok: false, reason: 'code_characters' };
}

export function joinLink(publicUrl: string, reportId: string, code: string): string {
  return `${publicUrl}/join/${reportId}/${code}`;
}

export function parseJoinLink(link: string): Parsed<JoinRequest, 'not_a_join_link'> {
  const [, reportId, typedCode = ''] = /\/join\/([\da-f-]{36})\/(\w+)$/.exec(link) ?? [];
  const code = parseJoinCode(typedCode);
  if (!reportId || !code.ok) return { ok: false, reason: 'not_a_join_link' };
  return { ok: true, value: { reportId, code: code.value } };
}
