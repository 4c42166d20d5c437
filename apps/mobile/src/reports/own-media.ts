import type { MediaDeclaration, MediaItem, Upload } from '@tutanak/domain';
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
  /** It has arrived if the report lists it, and was dropped if not. */
  | { kind: 'ended' };

/** A file that was taken or picked on this phone. It stays until its owner deletes it. */
export interface OwnMedia {
  id: string;
  path: string;
  declaration: MediaDeclaration;
  transfer: Transfer;
}

export function mediaIn(document: ReportDocument, kind: Transfer['kind']): OwnMedia[] {
  return document.media.filter(({ transfer }) => transfer.kind === kind);
}

export function asPendingItem(document: ReportDocument, { id, declaration }: OwnMedia): MediaItem {
  return { ...declaration, id, role: ownerRole(document), status: 'pending', uploadedAt: null };
}

/** The report's items once the server has heard from this phone, and whether that is an edit. */
export function overlayMedia(
  listed: MediaItem[],
  document: ReportDocument,
): { media: MediaItem[]; isEdit: boolean } {
  const { removals } = document;
  const added = mediaIn(document, 'undeclared')
    .filter((own) => !listed.some(({ id }) => id === own.id))
    .map((own) => asPendingItem(document, own));
  const removed = listed.filter(({ id }) => removals.includes(id));
  return {
    media: [...listed.filter((item) => !removed.includes(item)), ...added],
    isEdit: added.length > 0 || removed.some(({ status }) => status === 'uploaded'),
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
  return { ...withTransfer(document, id, { kind: 'ended' }), removals: [...document.removals, id] };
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
