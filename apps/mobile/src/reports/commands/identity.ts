import { maskId, parseNationalId, parsePassportNo, type Parsed } from '@tutanak/domain';
import { Failure, failWith } from '../../api/failure.ts';
import { guestOf, isLent, isSignedOutDraft, type ReportDocument } from '../document.ts';
import { withIdentity } from '../edits.ts';
import { numberEntry } from '../number-entry.ts';
import { ownerOf } from '../shown-report.ts';
import type { CommandContext } from './context.ts';

/** The identity or passport number of whoever is holding the phone. */
export function parseHoldersNumber(
  document: ReportDocument,
  typed: string,
): Parsed<string, 'id_length' | 'id_checksum' | 'passport'> {
  const hasPassport = isLent(document) && guestOf(document)?.idKind === 'passport';
  return hasPassport ? parsePassportNo(typed) : parseNationalId(typed);
}

/** The phone knows only the masked form of its owner's number, which one guest in thousands shares. */
export function looksLikeOwnersNumber(document: ReportDocument, typed: string): boolean {
  const number = parseHoldersNumber(document, typed);
  return isLent(document) && number.ok && maskId(number.value) === ownerOf(document).maskedId;
}

/** The report gets the masked form, once the text is a number. */
export function withTypedNumber(
  document: ReportDocument,
  typed: string,
  { insists }: { insists: boolean },
): ReportDocument {
  const number = parseHoldersNumber(document, typed);
  const isTaken = number.ok && (insists || !looksLikeOwnersNumber(document, typed));
  return withIdentity(document, { maskedId: isTaken ? maskId(number.value) : '' });
}

export async function keepNumber(
  { device, reports }: CommandContext,
  id: string,
  typed: string,
): Promise<void> {
  const document = reports.get(id);
  if (!document) return;
  const number = parseHoldersNumber(document, typed);
  try {
    if (typed === '') await device.keychain.remove(holdersEntry(document));
    else await device.keychain.set(holdersEntry(document), number.ok ? number.value : typed);
  } catch (cause) {
    reports.edit(id, (current) => withIdentity(current, { maskedId: '' }));
    throw new Failure('keychain_failed', { cause });
  }
}

/** A whole number is write-only. */
export async function halfTypedNumber(
  { device }: CommandContext,
  document: ReportDocument,
): Promise<string> {
  const typed = (await device.keychain.get(holdersEntry(document)).catch(() => null)) ?? '';
  return parseNationalId(typed).ok || parseHoldersNumber(document, typed).ok ? '' : typed;
}

export async function isOwnersNumber(
  { api, device, reports }: CommandContext,
  id: string,
  typed: string,
): Promise<boolean> {
  const number = parseNationalId(typed);
  const document = reports.get(id);
  if (!number.ok || !document) return false;
  if (!isSignedOutDraft(document)) return (await api.checkIdentity(number.value)).isMine;
  const kept = parseNationalId(
    (await device.keychain.get(numberEntry('owner', id)).catch(failWith('keychain_failed'))) ?? '',
  );
  // A keychain that has lost the number must not lock the driver out for good.
  return kept.ok
    ? kept.value === number.value
    : maskId(number.value) === ownerOf(document).maskedId;
}

function holdersEntry(document: ReportDocument): string {
  return numberEntry(isLent(document) ? 'guest' : 'owner', document.id);
}
