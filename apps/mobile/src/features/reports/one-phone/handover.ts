import {
  BLANK_SECTION,
  fingerprintOf,
  signedVersionOf,
  type Role,
  type Signature,
} from '@tutanak/domain';
import { shownReport, type Guest, type Handover, type ReportDocument } from '../sync/document.ts';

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

/** Null too once the report differs from what B signed. */
export function guestSignature(document: ReportDocument): Signature | null {
  const signed = document.handover?.guestSigned;
  if (!signed) return null;
  return signed.fingerprint === fingerprintOf(shownReport(document)) ? signed.signature : null;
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
    const guestSigned = { signature, fingerprint: fingerprintOf(report) };
    return { ...document, handover: { ...handover, guestSigned } };
  }

  const ofGuest = guestSignature(document);
  if (!handover || !ofGuest) return document;
  const version = signedVersionOf(report, { A: signature, B: ofGuest }, now);
  const claimable = handover.guest.idKind === 'national_id';
  return { ...document, handover: null, unsentSigning: { version, claimable } };
}
