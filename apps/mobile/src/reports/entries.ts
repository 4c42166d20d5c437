import type { MediaItem, MediaStatus } from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import { isLent, type ReportDocument } from './document.ts';
import { asPendingItem, type OwnMedia } from './own-media.ts';
import { shownReport } from './shown-report.ts';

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
}

type Progress = Pick<Entry, 'status' | 'percentSent' | 'failure'>;

export function isInReport({ status }: Entry): boolean {
  return status !== 'left_out';
}

/** The report's items, and after them the owner's files that are not in it, which no guest sees. */
export function entriesOf(document: ReportDocument): Entry[] {
  const listed = shownReport(document).media;
  const leftOut = (isLent(document) ? [] : document.media)
    .filter((own) => !listed.some(({ id }) => id === own.id))
    .map((own) => asPendingItem(document, own));
  const items = [...listed, ...leftOut];
  return items.map((item) => {
    const own = document.media.find(({ id }) => id === item.id);
    const number = items.filter(({ kind }) => kind === item.kind).indexOf(item) + 1;
    const entry = { item, number, path: own?.path ?? null, ...progressOf(item, own) };
    return leftOut.includes(item) ? { ...entry, status: 'left_out', percentSent: null } : entry;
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
