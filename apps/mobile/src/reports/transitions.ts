import type { Invite, PartySection, ReportView } from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import {
  heldReport,
  type Change,
  type Draft,
  type Ending,
  type ReportDocument,
} from './document.ts';
import { shownReport } from './shown-report.ts';

// Every change to a document's `seq`, `server`, `ending` and `refusal`.

/** Whatever the driver does gets a new `seq`, and gives refused work another try. */
export function afterDriverActs(document: ReportDocument, change: Change): ReportDocument {
  return change({ ...afterRetry(document), seq: document.seq + 1 });
}

export function afterRetry(document: ReportDocument): ReportDocument {
  return { ...document, refusal: null };
}

export function afterAskingFor(document: ReportDocument, ending: Ending): ReportDocument {
  return { ...document, ending };
}

/** Answers can overtake each other, so only a newer one counts. */
export function afterAnswer(document: ReportDocument, report: ReportView): ReportDocument {
  const held = heldReport(document);
  if (held && held.version >= report.version) return document;
  return { ...document, server: { kind: 'held', report } };
}

/** A section that was edited while its save was on its way stays unsent. */
export function afterSectionSaved(
  document: ReportDocument,
  section: 'scene' | 'party',
  savedSeq: number,
): ReportDocument {
  if (document.unsent[section]?.seq !== savedSeq) return document;
  return { ...document, unsent: { ...document.unsent, [section]: null } };
}

export function afterCodeClash(document: ReportDocument, invite: Invite): ReportDocument {
  const { server } = document;
  if (server.kind !== 'none') return document;
  return { ...document, server: { kind: 'none', draft: { ...server.draft, invite } } };
}

/** Submit must not go without the refused work. The ways out can. */
export function afterWorkRefused(document: ReportDocument, refusal: FailureCode): ReportDocument {
  const ending = document.ending?.kind === 'submit' ? null : document.ending;
  return { ...document, refusal, ending };
}

export function afterEndingAnswered(
  document: ReportDocument,
  refusal: FailureCode | null,
): ReportDocument {
  return { ...document, ending: null, refusal: refusal ?? document.refusal };
}

/** The server no longer has the report, so all of the owner's work is sent again under the same id. */
export function afterServerLostIt(
  document: ReportDocument,
  draft: Draft,
  section: PartySection,
): ReportDocument {
  const listedIds = shownReport(document).media.map(({ id }) => id);
  return {
    ...document,
    server: { kind: 'none', draft },
    unsent: { scene: null, party: { seq: document.seq, value: section } },
    media: document.media.map((own) =>
      listedIds.includes(own.id) ? { ...own, transfer: { kind: 'undeclared' } } : own,
    ),
    removals: [],
  };
}
