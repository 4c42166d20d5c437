import {
  BLANK_SECTION,
  contentOf,
  fingerprintOf,
  isSame,
  partyOf,
  pick,
  signedVersionOf,
  type DriversReport,
  type ReportContent,
  type ReportView,
  type Signature,
  type SignedVersion,
} from '@tutanak/domain';
import { guestOf, isLent, type Guest, type ReportDocument } from './document.ts';
import { withMediaDropped, type OwnMedia } from './own-media.ts';
import { shownReport } from './shown-report.ts';

// Every change to a document's `onePhone`. docs/architecture.md draws them.

const NEW_GUEST: Guest = {
  fullName: '',
  idKind: 'national_id',
  maskedId: '',
  section: BLANK_SECTION,
  halfTyped: {},
  signed: null,
};

/** A guest begins with what the report already holds of driver B. */
function guestFrom(report: DriversReport): Guest {
  const second = partyOf(report, 'B');
  if (!second) return NEW_GUEST;
  const guest = { ...NEW_GUEST, ...pick(second, ['fullName', 'section']) };
  return second.verified ? { ...guest, idKind: 'account', maskedId: second.maskedId } : guest;
}

export function afterChoosingOnePhone(document: ReportDocument): ReportDocument {
  if (document.onePhone.stage !== 'off') return document;
  const report = shownReport(document);
  // What B's own phone never uploaded must not keep its slots.
  const neverArrived = report.media.filter(
    ({ role, status }) => role === 'B' && status !== 'uploaded',
  );
  const freed = neverArrived.reduce((current, { id }) => withMediaDropped(current, id), document);
  return { ...freed, onePhone: { stage: 'with_owner', guest: guestFrom(report) } };
}

/** Until a guest has entered something here, they follow what driver B does on their own phone. */
export function withGuestInStep(
  document: ReportDocument,
  known: ReportView,
  report: ReportView,
): ReportDocument {
  return isSame(guestOf(document), guestFrom(known))
    ? withGuest(document, guestFrom(report))
    : document;
}

export function afterPassingTo(
  document: ReportDocument,
  stage: 'with_owner' | 'with_guest',
): ReportDocument {
  const guest = guestOf(document);
  return guest ? { ...document, onePhone: { stage, guest } } : document;
}

export function withGuest(document: ReportDocument, change: Partial<Guest>): ReportDocument {
  const { onePhone } = document;
  if (!('guest' in onePhone)) return document;
  return { ...document, onePhone: { ...onePhone, guest: { ...onePhone.guest, ...change } } };
}

/** The guest's signature counts only while the report is what they signed. */
export function guestProgress(document: ReportDocument): 'unsigned' | 'signed' | 'changed' {
  const signed = guestOf(document)?.signed;
  if (!signed) return 'unsigned';
  // Signing in replaces the owner's typed name with the official one, which changes nothing.
  const unnamed = (content: ReportContent): ReportContent => ({
    ...content,
    parties: content.parties.map((party) =>
      party.role === 'A' ? { ...party, fullName: '' } : party,
    ),
  });
  return fingerprintOf(unnamed(signed.content)) === fingerprintOf(unnamed(shownReport(document)))
    ? 'signed'
    : 'changed';
}

/** Whoever holds the phone signs. The guest is first, and the owner's signature then closes the report. */
export function afterSigning(
  document: ReportDocument,
  signature: Signature,
  now: Date,
): ReportDocument {
  if (isLent(document))
    return withGuest(document, {
      signed: { signature, content: contentOf(shownReport(document)) },
    });
  const guest = guestOf(document);
  if (!guest?.signed || guestProgress(document) !== 'signed') return document;

  const signatures = { A: signature, B: guest.signed.signature };
  const version = signedVersionOf(guest.signed.content, {
    signatures,
    signedAt: now.toISOString(),
    guestIdKind: guest.idKind,
  });
  return awaitingSending(document, version);
}

/** The signed version holds both sections and names every file, so nothing else is left to send. */
export function awaitingSending(document: ReportDocument, version: SignedVersion): ReportDocument {
  const isSigned = ({ id }: OwnMedia): boolean =>
    version.content.media.some((item) => item.id === id);
  return {
    ...document,
    onePhone: { stage: 'signed', version },
    unsent: { scene: null, party: null },
    removals: [],
    media: document.media.map((own) => ({
      ...own,
      transfer: { kind: isSigned(own) ? 'undeclared' : 'left_out' },
    })),
    confirmed: null,
  };
}

export function afterSigningSent(document: ReportDocument): ReportDocument {
  const { onePhone } = document;
  return onePhone.stage === 'signed'
    ? { ...document, onePhone: { ...onePhone, stage: 'sent' } }
    : document;
}

/** When the guest has gone unsigned, and when the insurer has the report. */
export function withoutGuest(document: ReportDocument): ReportDocument {
  return {
    ...document,
    onePhone: { stage: 'off' },
    media: document.media.filter(({ ofGuest }) => !ofGuest),
  };
}
