import {
  freeSlots,
  type MediaDeclaration,
  type MediaItem,
  type ReportView,
  type Upload,
} from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import { ownerRole, type ReportDocument } from './document.ts';

/** How far a file has got on its way to the server. */
export type Transfer =
  | { kind: 'undeclared' }
  /** The server gave it no slot, mostly because the report was full. */
  | { kind: 'turned_away'; reason: FailureCode }
  /** With no `upload`, the server has to be asked for one. */
  | { kind: 'sending'; upload: Upload | null }
  | { kind: 'failed'; reason: FailureCode }
  /** It has arrived if the report lists it. If not, the other driver has dropped it. */
  | { kind: 'ended' }
  /** Its owner has chosen to do without it. */
  | { kind: 'left_out' };

/** A file that was taken or picked on this phone. It stays until its owner deletes it. */
export interface OwnMedia {
  id: string;
  path: string;
  declaration: MediaDeclaration;
  transfer: Transfer;
  /** A photo of a guest's papers. */
  ofGuest?: true;
}

export function mediaIn(document: ReportDocument, kind: Transfer['kind']): OwnMedia[] {
  return document.media.filter(({ transfer }) => transfer.kind === kind);
}

export function asPendingItem(
  document: ReportDocument,
  { id, declaration, ofGuest }: OwnMedia,
): MediaItem {
  return {
    ...declaration,
    id,
    role: ofGuest ? 'B' : ownerRole(document),
    status: 'pending',
    uploadedAt: null,
  };
}

/** The report's items once the server has heard from this phone, and whether that is an edit. */
export function overlayMedia(
  listed: MediaItem[],
  document: ReportDocument,
): { media: MediaItem[]; isEdit: boolean } {
  const { removals } = document;
  const removed = listed.filter(({ id }) => removals.includes(id));
  const kept = listed.filter((item) => !removed.includes(item));
  const media = [...kept];
  for (const own of mediaIn(document, 'undeclared')) {
    const item = asPendingItem(document, own);
    const isNew = !own.ofGuest && !listed.some(({ id }) => id === own.id);
    if (isNew && freeSlots(media, item.kind, item.role) > 0) media.push(item);
  }
  return {
    media,
    isEdit: media.length > kept.length || removed.some(({ status }) => status === 'uploaded'),
  };
}

export function withOwnMedia(document: ReportDocument, own: OwnMedia): ReportDocument {
  return { ...document, media: [...document.media, own] };
}

export function withTransfer(
  document: ReportDocument,
  id: string,
  transfer: Transfer,
): ReportDocument {
  return {
    ...document,
    media: document.media.map((own) => (own.id === id ? { ...own, transfer } : own)),
  };
}

/** Takes an item of either driver out of the report. Its owner keeps the file. */
export function withMediaDropped(document: ReportDocument, id: string): ReportDocument {
  return {
    ...withTransfer(document, id, { kind: 'left_out' }),
    removals: [...document.removals, id],
  };
}

export function withMediaDeleted(document: ReportDocument, id: string): ReportDocument {
  return {
    ...withMediaDropped(document, id),
    media: document.media.filter((own) => own.id !== id),
  };
}

/** Offers a file that was left out again. The server never takes back the id of a dropped item. */
export function withMediaOffered(
  document: ReportDocument,
  id: string,
  freshId: string,
): ReportDocument {
  function offered(own: OwnMedia): OwnMedia {
    const hadSlot = own.transfer.kind !== 'turned_away';
    return { ...own, id: hadSlot ? freshId : id, transfer: { kind: 'undeclared' } };
  }
  return { ...document, media: document.media.map((own) => (own.id === id ? offered(own) : own)) };
}

/** The server may lose a file that had arrived. */
export function withLostFilesOffered(
  document: ReportDocument,
  listed: MediaItem[],
): ReportDocument {
  const isLost = ({ id, transfer }: OwnMedia): boolean =>
    transfer.kind === 'ended' &&
    !document.removals.includes(id) &&
    listed.some((item) => item.id === id && item.status !== 'uploaded');
  return {
    ...document,
    media: document.media.map((own) =>
      isLost(own) ? { ...own, transfer: { kind: 'sending', upload: null } } : own,
    ),
  };
}

/** After a restore: the driver's files that were added since go again, and those deleted since are deleted again. */
export function withFilesAsKnown(
  document: ReportDocument,
  known: ReportView,
  restored: ReportView,
): ReportDocument {
  const wasListed = (id: string): boolean => known.media.some((item) => item.id === id);
  const goesAgain = ({ id, transfer }: OwnMedia): boolean =>
    transfer.kind === 'turned_away' || (wasListed(id) && transfer.kind !== 'left_out');
  const media = document.media.map((own): OwnMedia =>
    goesAgain(own) ? { ...own, transfer: { kind: 'undeclared' } } : own,
  );
  // The answer that tells of the restore may itself be the one that adds a file.
  const isAddedSince = ({ id, uploadedAt }: MediaItem): boolean =>
    media.some((own) => own.id === id && own.transfer.kind === 'undeclared') ||
    (uploadedAt ?? '') > known.updatedAt;
  const deletedSince = restored.media.filter(
    (item) => item.role === known.myRole && !wasListed(item.id) && !isAddedSince(item),
  );
  return {
    ...document,
    media,
    removals: [...document.removals, ...deletedSince.map(({ id }) => id)],
  };
}

/** A reply about a file must not undo its owner's choice, made meanwhile, to do without it. */
export function withProgress(
  document: ReportDocument,
  id: string,
  transfer: Transfer,
): ReportDocument {
  return mediaIn(document, 'left_out').some((own) => own.id === id)
    ? document
    : withTransfer(document, id, transfer);
}
