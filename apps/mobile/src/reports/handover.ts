import {
  BLANK_SECTION,
  contentOf,
  fingerprintOf,
  signedVersionOf,
  type Role,
  type Signature,
} from '@tutanak/domain';
import type { Guest, Handover, ReportDocument } from './document.ts';
import { shownReport } from './shown-report.ts';

const NEW_HANDOVER: Handover = {
  holder: 'A',
  guest: { fullName: '', idKind: 'national_id', maskedId: '', section: BLANK_SECTION },
  setAside: {},
  guestSigned: null,
};

export function withHandover(document: ReportDocument): ReportDocument {
  return { ...document, handover: document.handover ?? NEW_HANDOVER };
}

export function withHolder(document: ReportDocument, holder: Role): ReportDocument {
  const { handover, halfTyped } = document;
  if (!handover || handover.holder === holder) return document;
  return {
    ...document,
    halfTyped: handover.setAside,
    handover: { ...handover, holder, setAside: halfTyped },
  };
}

export function withGuest(document: ReportDocument, change: Partial<Guest>): ReportDocument {
  const { handover } = document;
  if (!handover) return document;
  return { ...document, handover: { ...handover, guest: { ...handover.guest, ...change } } };
}

/** B's signature counts only while the report is what they signed. */
export function guestProgress(document: ReportDocument): 'unsigned' | 'signed' | 'changed' {
  const signed = document.handover?.guestSigned;
  if (!signed) return 'unsigned';
  const stands = fingerprintOf(signed.content) === fingerprintOf(shownReport(document));
  return stands ? 'signed' : 'changed';
}

/** Whoever holds the phone signs. B is first, and A's signature then freezes the signed version. */
export function withSignature(
  document: ReportDocument,
  signature: Signature,
  now: Date,
): ReportDocument {
  const { handover } = document;
  const report = shownReport(document);
  if (handover?.holder === 'B') {
    const guestSigned = { signature, content: contentOf(report) };
    return { ...document, handover: { ...handover, guestSigned } };
  }

  if (!handover?.guestSigned || guestProgress(document) !== 'signed') return document;
  const version = signedVersionOf(report, { A: signature, B: handover.guestSigned.signature }, now);
  const claimable = handover.guest.idKind === 'national_id';
  return { ...document, handover: null, confirmed: null, unsentSigning: { version, claimable } };
}
