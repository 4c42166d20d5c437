import { summarise, type ReportSummary } from '@tutanak/domain';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import { heldReport, isLent, type News, type ReportDocument } from './document.ts';
import { shownReport } from './shown-report.ts';
import { isAnythingWaiting } from './waiting.ts';

export interface ListedReport extends Omit<ReportSummary, 'version'> {
  /** Null for a report that the server does not have. */
  version: number | null;
  /** The phone holds something for this report that the server has not had yet. */
  waiting: boolean;
  deleted: boolean;
  /** The other driver is holding the phone, to fill in this report. */
  lent: boolean;
  news: News[];
}

export function storedIndex(storage: Storage): Stored<ListedReport[]> {
  return stored<ListedReport[]>(storage, 'report-index', []);
}

export function entryFor(document: ReportDocument): ListedReport {
  return {
    ...summarise(shownReport(document)),
    version: heldReport(document)?.version ?? null,
    waiting: isAnythingWaiting(document),
    deleted: document.ending?.kind === 'delete',
    lent: isLent(document),
    news: document.news,
  };
}

/** Newest first. Each new entry takes the place of the one with its id. */
export function withEntries(list: ListedReport[], entries: ListedReport[]): ListedReport[] {
  const byId = new Map([...list, ...entries].map((entry) => [entry.id, entry]));
  return Array.from(byId.values()).sort((one, other) => (sortKey(one) < sortKey(other) ? 1 : -1));
}

/** The accident's time is the one that a list shows. A correction shares it with what it corrects. */
function sortKey({ occurredAt, createdAt }: ListedReport): string {
  return occurredAt + createdAt;
}

/** A joint report that its drivers have yet to send, or that has yet to leave the phone. */
export function isUnfinished({
  state,
  waiting,
  isOwnRecord,
  deleted,
  origin,
}: ListedReport): boolean {
  const isKeepsake = origin?.kind === 'departure' && origin.because === 'signed';
  if (isOwnRecord || isKeepsake || deleted) return false;
  return state === 'submitting'
    ? waiting
    : ['draft', 'awaiting_party_b', 'awaiting_confirm'].includes(state);
}

export function correctionOf(reportId: string, list: ListedReport[]): string | undefined {
  return list.find(
    ({ origin, state }) =>
      origin?.kind === 'correction' && origin.reportId === reportId && state !== 'withdrawn',
  )?.id;
}

/** Those of the server's summaries that say more than the phone knows. */
export function newerEntries(list: ListedReport[], summaries: ReportSummary[]): ListedReport[] {
  const known = new Map(list.map((entry) => [entry.id, entry]));
  return summaries
    .filter(({ id, version }) => {
      const entry = known.get(id);
      return !entry || (!entry.waiting && version > (entry.version ?? 0));
    })
    .map((summary) => ({ ...summary, waiting: false, deleted: false, lent: false, news: [] }));
}

/** The report that a driver's work was moved to when they left, or were removed from, this one. */
export function successorOf(
  reportId: string,
  newestFirst: Pick<ReportSummary, 'id' | 'origin'>[],
): string | undefined {
  return newestFirst.find(
    ({ origin }) => origin?.kind === 'departure' && origin.reportId === reportId,
  )?.id;
}
