import {
  BLANK_SECTION,
  deriveState,
  isOpen,
  isSame,
  NEWEST_FORMAT,
  partyOf,
  signingOf,
  type DriversReport,
  type PartySection,
  type Role,
} from '@tutanak/domain';
import { isLent, ownerRole, type Draft, type ReportDocument } from './document.ts';
import { overlayMedia } from './own-media.ts';

/** What the screens show: the server's copy, with the unsent work laid over it. */
export interface ShownReport extends DriversReport {
  /** Whose section the screens write: `myRole`, unless the phone has been handed to a guest. */
  holderRole: Role;
}

const shownReports = new WeakMap<ReportDocument, ShownReport>();

/** One document always gives one object, so a screen can tell that nothing has changed. */
export function shownReport(document: ReportDocument): ShownReport {
  const report = shownReports.get(document) ?? {
    ...overlayGuest(ownersReport(document), document),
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
    outcome: { kind: 'open' },
    timeline: [{ state: 'draft', at: createdAt }],
    createdAt,
    updatedAt: createdAt,
  };
}

/** The guest takes the place of anyone who joined by code, as they will on the server. */
function overlayGuest(
  report: DriversReport,
  { handover, unsentSigning }: ReportDocument,
): DriversReport {
  const guest = unsentSigning ? partyOf(unsentSigning.version.content, 'B') : handover?.guest;
  const owner = partyOf(report, 'A');
  if (!guest || !owner || !isOpen(report)) return report;

  const { fullName, maskedId, section } = guest;
  const shared: DriversReport = {
    ...report,
    parties: [
      { ...owner, confirmedAt: null },
      { role: 'B', fullName, maskedId, section, verified: false, confirmedAt: null },
    ],
    media: report.media.filter(({ role }) => role === 'A'),
    signing: unsentSigning && signingOf(unsentSigning.version, unsentSigning.claimable),
  };
  return { ...shared, state: deriveState(shared) };
}
