import {
  BLANK_SECTION,
  deriveState,
  isOpen,
  isSame,
  isSentBySigning,
  NEWEST_FORMAT,
  partyOf,
  signingOf,
  type DriversReport,
  type MediaItem,
  type Party,
  type PartySection,
  type Role,
  type SignedVersion,
} from '@tutanak/domain';
import { isLent, ownerRole, type Draft, type Guest, type ReportDocument } from './document.ts';
import { asPendingItem, overlayMedia } from './own-media.ts';

/** What the screens show: the server's copy, with the unsent work laid over it. */
export interface ShownReport extends DriversReport {
  /** Whose section the screens write: `myRole`, unless the phone has been handed to a guest. */
  holderRole: Role;
}

const shownReports = new WeakMap<ReportDocument, ShownReport>();

/** One document always gives one object, so a screen can tell that nothing has changed. */
export function shownReport(document: ReportDocument): ShownReport {
  const report = shownReports.get(document) ?? {
    ...overlayOnePhone(ownersReport(document), document),
    holderRole: isLent(document) ? 'B' : ownerRole(document),
  };
  shownReports.set(document, report);
  return report;
}

/** The section of whoever is holding the phone. */
export function ownSection(document: ReportDocument): PartySection {
  const report = shownReport(document);
  return partyOf(report, report.holderRole)?.section ?? BLANK_SECTION;
}

/** The phone's owner, whoever is holding it. */
export function ownerOf(document: ReportDocument): Party {
  const report = shownReport(document);
  const owner = partyOf(report, report.myRole);
  if (!owner) throw new Error('A report lacks its own driver.');
  return owner;
}

export function isClosed(document: ReportDocument): boolean {
  return !isOpen(shownReport(document));
}

function ownersReport(document: ReportDocument): DriversReport {
  const { id, server, unsent } = document;
  const base = server.kind === 'none' ? reportFromDraft(id, server.draft) : server.report;
  if (!isOpen(base)) return base;

  const scene = unsent.scene?.value ?? base.scene;
  const parties = base.parties.map((party) =>
    party.role === base.myRole && unsent.party ? { ...party, section: unsent.party.value } : party,
  );
  const { media, isEdit } = overlayMedia(base.media, document);
  if (!isEdit && isSame([scene, parties], [base.scene, base.parties])) return { ...base, media };

  // The server will clear both confirmations as soon as it hears of this.
  const edited = {
    ...base,
    format: NEWEST_FORMAT,
    scene,
    media,
    parties: parties.map((party) => ({ ...party, confirmedAt: null })),
  };
  return { ...edited, state: deriveState(edited) };
}

function reportFromDraft(id: string, { driver, scene, invite, createdAt }: Draft): DriversReport {
  return {
    id,
    format: NEWEST_FORMAT,
    myRole: 'A',
    lostVersions: [],
    state: 'draft',
    scene,
    parties: [{ ...driver, role: 'A', verified: true, section: BLANK_SECTION, confirmedAt: null }],
    media: [],
    invite,
    signing: null,
    origin: null,
    formerDriver: null,
    outcome: { kind: 'open' },
    timeline: [{ state: 'draft', at: createdAt }],
    createdAt,
    updatedAt: createdAt,
  };
}

function overlayOnePhone(report: DriversReport, document: ReportDocument): DriversReport {
  const { onePhone } = document;
  if (onePhone.stage === 'signed')
    return withState(overlaySigned(report, document, onePhone.version));
  return 'guest' in onePhone && isOpen(report)
    ? withState(overlayGuest(report, document, onePhone.guest))
    : report;
}

function withState(report: DriversReport): DriversReport {
  return { ...report, state: deriveState(report) };
}

/** The guest takes driver B's place, and B's photos if B is who the guest was begun from. */
function overlayGuest(
  report: DriversReport,
  document: ReportDocument,
  guest: Guest,
): DriversReport {
  const { fullName, maskedId, section } = guest;
  const isSamePerson = partyOf(report, 'B')?.maskedId === maskedId;
  const papers = document.media
    .filter(({ ofGuest }) => ofGuest)
    .map((own) => asPendingItem(document, own));
  const isKept = ({ role, status, kind }: MediaItem): boolean =>
    role === 'A' ||
    (isSamePerson && status === 'uploaded' && !papers.some((paper) => paper.kind === kind));

  return {
    ...report,
    format: NEWEST_FORMAT,
    parties: [
      ...report.parties
        .filter(({ role }) => role === 'A')
        // What the owner noted of an earlier driver is not this one's to see.
        .map((owner) => ({
          ...owner,
          section: { ...owner.section, otherPlate: '' },
          confirmedAt: null,
        })),
      { role: 'B', fullName, maskedId, section, verified: false, confirmedAt: null },
    ],
    media: [...report.media.filter(isKept), ...papers],
  };
}

/** As the server will have it. */
function overlaySigned(
  report: DriversReport,
  document: ReportDocument,
  version: SignedVersion,
): DriversReport {
  const { content, signedAt } = version;
  const sends = isSentBySigning(version);
  const known = [...report.media, ...document.media.map((own) => asPendingItem(document, own))];
  return {
    ...report,
    ...content,
    parties: content.parties.map((party) => ({
      ...party,
      verified: party.role === 'A',
      confirmedAt: sends ? signedAt : null,
    })),
    media: content.media.flatMap(({ id }) => known.find((item) => item.id === id) ?? []),
    signing: signingOf(version),
    outcome: sends ? { kind: 'submitting', submittedAt: signedAt } : report.outcome,
  };
}
