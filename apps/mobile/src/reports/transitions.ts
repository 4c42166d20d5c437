import {
  BLANK_SECTION,
  contentOf,
  hasConfirmed,
  isOpen,
  isSame,
  may,
  partyOf,
  pick,
  type Account,
  type DriversReport,
  type ReportView,
} from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import {
  guestOf,
  type Change,
  type Draft,
  type Ending,
  type News,
  type ReportDocument,
} from './document.ts';
import { awaitingSending, withGuestInStep } from './one-phone.ts';
import { withFilesAsKnown, withLostFilesOffered } from './own-media.ts';

// Every change to a document's `seq`, `server`, `ending`, `refusal` and `news`.

/** Whatever the driver does gets a new `seq`, and gives refused work another try. */
export function afterDriverActs(document: ReportDocument, change: Change): ReportDocument {
  const changed = change(withNextSeq(document));
  const { ending } = document;
  if (!ending || ending.kind === 'delete' || isSame(workIn(changed), workIn(document)))
    return changed;
  // Whoever carries on no longer wants the report ended as it was.
  return withNews(
    { ...changed, ending: null },
    ending.kind === 'submit' ? 'submit_cancelled_by_you' : 'withdrawal_cancelled',
  );
}

export function afterRetry(document: ReportDocument): ReportDocument {
  return { ...document, refusal: null };
}

export function afterAskingFor(document: ReportDocument, ending: Ending): ReportDocument {
  return { ...document, ending, news: [] };
}

export function withNews(document: ReportDocument, news: News): ReportDocument {
  return { ...document, news: [...withoutNews(document, news).news, news] };
}

export function withoutNews(document: ReportDocument, news: News): ReportDocument {
  return { ...document, news: document.news.filter((other) => other !== news) };
}

/** Answers can overtake each other, so only a newer one counts. */
export function afterAnswer(document: ReportDocument, report: ReportView): ReportDocument {
  const { server } = document;
  if (server.kind === 'none') return holding(document, report);
  const known = server.report;
  if (known.version >= report.version) return document;

  const wasLost = report.lostVersions.some(
    ({ after, before }) => after < known.version && known.version < before,
  );
  if (wasLost || server.kind === 'forgotten') return afterRestore(document, known, report);
  return withConsequences(holding(document, report), known, report);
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

export function withDraft(document: ReportDocument, change: Partial<Draft>): ReportDocument {
  const { server } = document;
  if (server.kind !== 'none') return document;
  const draft = { ...server.draft, ...change };
  return { ...document, server: { kind: 'none', draft }, joinCode: draft.invite.code };
}

export function afterSignIn(document: ReportDocument, account: Account): ReportDocument {
  const { fullName, ...halfTyped } = document.halfTyped;
  return withDraft(
    { ...document, halfTyped },
    { driver: pick(account, ['fullName', 'maskedId']), isSignedOut: false },
  );
}

/** Submit must not go without the refused work. The ways out can. */
export function afterWorkRefused(document: ReportDocument, refusal: FailureCode): ReportDocument {
  const refused = { ...document, refusal };
  return document.ending?.kind === 'submit'
    ? afterEndingRefused(refused, document.ending)
    : refused;
}

/** Unless the driver, or an answer, has dealt with it meanwhile. */
export function afterEndingRefused(document: ReportDocument, ending: Ending): ReportDocument {
  if (!isSame(document.ending, ending)) return document;
  return withNews({ ...document, ending: null }, `${ending.kind}_refused`);
}

/** The server does not know the report, and has not said that it is gone on purpose. */
export function afterForgotten(document: ReportDocument): ReportDocument {
  const { server } = document;
  return server.kind === 'held'
    ? { ...afterRetry(document), server: { ...server, kind: 'forgotten' } }
    : document;
}

function withNextSeq(document: ReportDocument): ReportDocument {
  return { ...afterRetry(document), seq: document.seq + 1 };
}

function workIn({ unsent, halfTyped, media, removals, onePhone }: ReportDocument): unknown {
  const offered = media.filter(({ transfer }) => transfer.kind === 'undeclared');
  return [unsent, halfTyped, offered, removals, onePhone];
}

function holding(document: ReportDocument, report: ReportView): ReportDocument {
  return {
    ...withLostFilesOffered(document, report.media),
    server: { kind: 'held', report },
    joinCode: report.invite?.code ?? document.joinCode,
    confirmed: hasConfirmed(report, report.myRole) ? contentOf(report) : document.confirmed,
  };
}

/** What the step from `known` to `report` means for what was waiting, and what to tell the driver. */
function withConsequences(
  document: ReportDocument,
  known: ReportView,
  report: ReportView,
): ReportDocument {
  const { ending } = document;
  if (!isOpen(report)) {
    const closed = { ...document, ending: null, news: isOpen(known) ? [] : document.news };
    const endedBy = report.state === 'withdrawn' ? 'withdraw' : 'submit';
    return ending && ending.kind !== endedBy ? withNews(closed, `${ending.kind}_refused`) : closed;
  }

  const hasLeft = report.formerDriver !== null && !isSame(report.formerDriver, known.formerDriver);
  const hasJoined = partyOf(report, 'B')?.verified && !partyOf(known, 'B')?.verified;
  const isOnOwnPhone = hasJoined || (hasConfirmed(report, 'B') && !hasConfirmed(known, 'B'));

  let told = withGuestInStep(document, known, report);
  if (hasLeft) told = withNews(told, 'other_driver_left');
  if (isOnOwnPhone && guestOf(told)) told = withNews(told, 'other_phone_is_back');
  const isOvertaken = ending?.kind === 'submit' && ending.revision !== report.revision;
  return isOvertaken ? withNews({ ...told, ending: null }, 'submit_cancelled_by_other') : told;
}

/** The server is back at an older state. The phone sends again what it could always write. */
function afterRestore(
  document: ReportDocument,
  known: ReportView,
  report: ReportView,
): ReportDocument {
  if (knowsMoreOfInsurer(known, report) || holdsRemovedDriver(known, report))
    return afterForgotten(document);
  const { ending, onePhone } = document;
  const restored = withFilesAsKnown(withNextSeq(holding(document, report)), known, report);
  if (onePhone.stage === 'sent' && !report.signing)
    return awaitingSending(restored, onePhone.version);
  if (!isOpen(report) || onePhone.stage === 'signed')
    return withConsequences(holding(document, report), known, report);

  const { seq, unsent } = restored;
  const section = unsent.party?.value ?? partyOf(known, known.myRole)?.section ?? BLANK_SECTION;
  const scene = known.myRole === 'A' ? { seq, value: unsent.scene?.value ?? known.scene } : null;
  const resent = { ...restored, unsent: { party: { seq, value: section }, scene } };
  if (known.state === 'withdrawn') return afterAskingFor(resent, { kind: 'withdraw' });
  const wasSubmitting = ending?.kind === 'submit' || known.state === 'submitting';
  return wasSubmitting ? withNews({ ...resent, ending: null }, 'submit_undone_by_restore') : resent;
}

/** Parting gives a report a new code. A restore may bring back the old one, and its driver. */
export function holdsRemovedDriver(known: DriversReport, restored: ReportView): boolean {
  const isAnother = partyOf(restored, 'B')?.maskedId !== partyOf(known, 'B')?.maskedId;
  return (
    known.myRole === 'A' &&
    may(restored, 'separate') &&
    isAnother &&
    restored.invite?.code !== known.invite?.code
  );
}

/** No phone can send a reference or a verdict again, so it keeps them until the server has caught up. */
function knowsMoreOfInsurer({ outcome: known }: ReportView, { outcome }: ReportView): boolean {
  if (known.kind === 'submitted') return outcome.kind !== 'submitted' && outcome.kind !== 'decided';
  if (known.kind !== 'decided') return false;
  return outcome.kind !== 'decided' || outcome.verdict.decidedAt < known.verdict.decidedAt;
}
