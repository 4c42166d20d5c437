import { isOpen, sentSigning, type ReportView } from '@tutanak/domain';
import { guestOf, heldReport, type Ending, type ReportDocument } from './document.ts';
import { mediaIn, type OwnMedia } from './own-media.ts';
import { isClosed } from './shown-report.ts';

/** Content that the server, and so the other driver, has not seen. */
export type UnsentWork =
  | { kind: 'draft' | 'rejoin' | 'signing' | 'party' | 'scene' }
  | { kind: 'removal'; mediaId: string }
  | { kind: 'declaration'; own: OwnMedia };

export interface Waiting {
  /** In the order of sending. */
  work: UnsentWork[];
  uploads: OwnMedia[];
  ending: Ending | null;
}

/** All that the server has yet to get from this phone. */
export function waitingIn(document: ReportDocument): Waiting {
  const { ending } = document;
  if (ending?.kind === 'delete') return { work: [], uploads: [], ending };
  const uploads = heldReport(document) ? mediaIn(document, 'sending') : [];
  return { work: unsentWork(document), uploads, ending };
}

export function isAnythingWaiting(document: ReportDocument): boolean {
  const { work, uploads, ending } = waitingIn(document);
  return work.length > 0 || uploads.length > 0 || ending !== null || hasUnsentContent(document);
}

/** A guest's entries count too, though they are not sent until both have signed. */
export function hasUnsentContent(document: ReportDocument): boolean {
  if (isClosed(document)) return document.onePhone.stage === 'signed';
  return guestOf(document) !== null || unsentWork(document).length > 0;
}

function unsentWork(document: ReportDocument): UnsentWork[] {
  const { server, unsent, onePhone, removals, refusal } = document;
  if (server.kind === 'forgotten') return wayBackIn(server.report, document);
  // What a closed report has refused waits no longer. It shows as "Not included".
  if (isClosed(document) && refusal && onePhone.stage !== 'signed') return [];

  const work: UnsentWork[] = [];
  if (server.kind === 'none') work.push({ kind: 'draft' });
  if (onePhone.stage === 'signed') work.push({ kind: 'signing' });
  // Removals free slots. Files go before sections, so that a refused section holds up no photo.
  for (const mediaId of removals) work.push({ kind: 'removal', mediaId });
  for (const own of toDeclare(document)) work.push({ kind: 'declaration', own });
  if (unsent.party) work.push({ kind: 'party' });
  if (unsent.scene) work.push({ kind: 'scene' });
  return work;
}

/** A report that the server has lost is made again by A and joined again by B, unless it had ended. */
function wayBackIn(known: ReportView, { onePhone }: ReportDocument): UnsentWork[] {
  const isUnderWay = isOpen(known) || (known.state === 'submitting' && !sentSigning(known));
  if (!isUnderWay && !('version' in onePhone)) return [];
  return [{ kind: known.myRole === 'A' ? 'draft' : 'rejoin' }];
}

/** A request that was long on its way can win a slot for a file that has been turned away since. */
function toDeclare(document: ReportDocument): OwnMedia[] {
  const listed = heldReport(document)?.media ?? [];
  const listedAfterAll = mediaIn(document, 'turned_away').filter((own) =>
    listed.some(({ id }) => id === own.id),
  );
  const files = [...mediaIn(document, 'undeclared'), ...listedAfterAll].filter(
    ({ ofGuest }) => !ofGuest || !guestOf(document),
  );
  const isVideo = (own: OwnMedia): boolean => own.declaration.kind === 'video';
  return [...files.filter((own) => !isVideo(own)), ...files.filter(isVideo)];
}
