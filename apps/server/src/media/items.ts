import {
  brokenLimit,
  freeSlots,
  isOpen,
  removalRefusal,
  wasSignedFor,
  type DeclarationAnswer,
  type MediaDeclaration,
  type ReportContent,
  type ReportView,
} from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { media } from '../db/schema/media.ts';
import { Refusal } from '../http/refusal.ts';
import { recordEdit, recordProgress } from '../report-store/changes.ts';
import { eraseMediaItem } from '../report-store/erasure.ts';
import { viewReport } from '../report-store/load.ts';
import { findItem, markRemoved, wasRemoved, type MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import { resumeOffset } from './partial-files.ts';
import { signedUploadUrl } from './upload-url.ts';

/** The phone chooses the id, so repeating the call only gives a fresh URL and offset. */
export function declareItem(
  services: Services,
  userId: string,
  key: MediaKey,
  declaration: MediaDeclaration,
): DeclarationAnswer {
  const report = takeSlot(services, viewReport(services, userId, key.reportId), key, declaration);
  const item = report.media.find(({ id }) => id === key.mediaId);
  if (item && item.role !== report.myRole) throw new Refusal('not_allowed');
  if (!item || item.status === 'uploaded') return { report, upload: null };

  const offset = resumeOffset(services, key, item.sizeBytes);
  return { report, upload: { url: signedUploadUrl(services, key), offset } };
}

function takeSlot(
  services: Services,
  report: ReportView,
  key: MediaKey,
  declaration: MediaDeclaration,
): ReportView {
  if (findItem(services, key) || wasRemoved(services, key)) return report;
  refuseSignedIdToB(report, key);
  // Or a quick withdrawal would keep the photos that B signed for out of the signed PDF.
  const isOwed = report.state === 'withdrawn' && wasSignedFor(report, key.mediaId);
  if (!isOpen(report) && !isOwed) throw new Refusal('report_closed');
  const broken = brokenLimit(declaration);
  if (broken) throw new Refusal(broken);
  const promised = wasSignedFor(report, key.mediaId) ? [] : signedButUndeclared(services, report);
  if (freeSlots([...report.media, ...promised], declaration.kind) === 0) {
    throw new Refusal(`${declaration.kind}_limit`);
  }

  const { id: reportId, myRole } = report;
  return transact(services.db, () => {
    services.db
      .insert(media)
      .values({ ...declaration, reportId, id: key.mediaId, role: myRole, status: 'pending' })
      .run();
    return { ...recordEdit(services, reportId), myRole };
  });
}

export function removeItem(services: Services, userId: string, key: MediaKey): ReportView {
  const report = viewReport(services, userId, key.reportId);
  const item = findItem(services, key);
  const refusal = item && removalRefusal(report, item);
  if (refusal) throw new Refusal(refusal);
  refuseSignedIdToB(report, key);

  const changed = transact(services.db, () => {
    markRemoved(services, key);
    if (!item) return report;
    eraseMediaItem(services, key);
    // Nobody has seen an item that never arrived, so dropping it leaves confirmations standing.
    const record = item.status === 'uploaded' ? recordEdit : recordProgress;
    return record(services, report.id);
  });
  return { ...changed, myRole: report.myRole };
}

/** The signed version arrives ahead of its media, whose ids are A's to declare or give up. */
function refuseSignedIdToB(report: ReportView, { mediaId }: MediaKey): void {
  if (report.myRole === 'B' && wasSignedFor(report, mediaId)) throw new Refusal('report_signed');
}

function signedButUndeclared(services: Services, report: ReportView): ReportContent['media'] {
  if (!report.signing) return [];
  return report.signing.content.media.filter(({ id }) => {
    const key = { reportId: report.id, mediaId: id };
    return !findItem(services, key) && !wasRemoved(services, key);
  });
}
