import {
  isDocument,
  removalRefusal,
  type MediaItem,
  type MediaKind,
  type MediaStatus,
} from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import { guestOf, isLent, type ReportDocument } from './document.ts';
import { guestProgress } from './one-phone.ts';
import { asPendingItem, type OwnMedia } from './own-media.ts';
import { isClosed, shownReport } from './shown-report.ts';

/** An item as the screens show it: what the server says of it, and what this phone knows better. */
export interface Entry {
  item: MediaItem;
  /** Its place among the photos, from 1. */
  number: number;
  /** Null for a file that was added on another phone. */
  path: string | null;
  status: MediaStatus | 'left_out';
  percentSent: number | null;
  failure: FailureCode | null;
  /** It is out of the report, and not by its owner's choice. */
  needsChoice: boolean;
}

type Progress = Pick<Entry, 'status' | 'percentSent' | 'failure'>;

export function isInReport({ status }: Entry): boolean {
  return status !== 'left_out';
}

export function filesNeedingChoice(document: ReportDocument): Entry[] {
  return isClosed(document) ? [] : entriesOf(document).filter(({ needsChoice }) => needsChoice);
}

/** A guest who has signed is about to hand the phone back, so their papers no longer open. */
export function mayView(document: ReportDocument, kind: MediaKind): boolean {
  return !(isDocument(kind) && isLent(document) && guestOf(document)?.signed);
}

/** Whether the phone's owner may take it out of the report, or off the phone. */
export function mayRemove(document: ReportDocument, entry: Entry): boolean {
  if (isLent(document)) return false;
  if (!isInReport(entry)) return true;
  return (
    guestProgress(document) !== 'signed' &&
    removalRefusal(shownReport(document), entry.item) === null
  );
}

/**
 * The report's items, and after them the owner's files that are not in it, which no guest sees.
 * Nobody sees the other driver's papers.
 */
export function entriesOf(document: ReportDocument): Entry[] {
  const { media, holderRole } = shownReport(document);
  const listed = media.filter(({ kind, role }) => !isDocument(kind) || role === holderRole);
  const leftOut = (isLent(document) ? [] : document.media)
    .filter((own) => !own.ofGuest && !listed.some(({ id }) => id === own.id))
    .map((own) => asPendingItem(document, own));
  const items = [...listed, ...leftOut];
  return items.map((item) => {
    const own = document.media.find(({ id }) => id === item.id);
    const number = items.filter(({ kind }) => kind === item.kind).indexOf(item) + 1;
    const entry = { item, number, path: own?.path ?? null, ...progressOf(item, own) };
    if (!leftOut.includes(item)) return { ...entry, needsChoice: false };
    return {
      ...entry,
      status: 'left_out',
      percentSent: null,
      needsChoice: own?.transfer.kind !== 'left_out',
    };
  });
}

function progressOf({ status, sizeBytes }: MediaItem, own: OwnMedia | undefined): Progress {
  const plain = { status, percentSent: null, failure: null };
  if (!own || status === 'uploaded') return plain;
  const { transfer } = own;
  if ('reason' in transfer) return { ...plain, status: 'failed', failure: transfer.reason };
  const sent = transfer.kind === 'sending' ? (transfer.upload?.offset ?? 0) : 0;
  if (sent === 0) return { ...plain, status: 'pending' };
  return { ...plain, status: 'uploading', percentSent: Math.floor((100 * sent) / sizeBytes) };
}
