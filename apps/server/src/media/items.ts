import {
  brokenLimit,
  freeSlots,
  isOpen,
  may,
  noSlotRefusal,
  removalRefusal,
  wasSignedFor,
  type DeclarationAnswer,
  type MediaDeclaration,
  type MediaItem,
  type ReportView,
} from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { media } from '../db/schema/media.ts';
import { Refusal, requirePermission } from '../http/refusal.ts';
import { recordEdit, recordProgress } from '../report-store/changes.ts';
import { eraseMediaItem } from '../report-store/erasure.ts';
import { viewReport } from '../report-store/load.ts';
import {
  findItem,
  markRemoved,
  recordUploadProgress,
  wasRemoved,
  type MediaKey,
} from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import { sendIfNoFileIsAwaited } from '../submissions/queue.ts';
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
  if (item && !isUploadedBy(report, item)) throw new Refusal('not_allowed');
  if (!item || item.status === 'uploaded') return { report, upload: null };

  const offset = resumeOffset(services, key, item.sizeBytes);
  return { report, upload: { url: signedUploadUrl(services, key), offset } };
}

/** A guest's papers were photographed on driver A's phone. */
function isUploadedBy(report: ReportView, item: MediaItem): boolean {
  return item.role === report.myRole || (report.myRole === 'A' && wasSignedFor(report, item.id));
}

function takeSlot(
  services: Services,
  report: ReportView,
  key: MediaKey,
  declaration: MediaDeclaration,
): ReportView {
  if (findItem(services, key) || wasRemoved(services, key)) return report;
  const { id: reportId, myRole } = report;
  requirePermission(report, 'editOwnPart');
  if (!isOpen(report)) throw new Refusal('report_closed');
  const broken = brokenLimit(declaration);
  if (broken) throw new Refusal(broken);
  if (freeSlots(report.media, declaration.kind, myRole) === 0)
    throw new Refusal(noSlotRefusal(declaration.kind));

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
  if (
    item &&
    report.state === 'submitting' &&
    may(report, 'editOwnPart') &&
    item.status !== 'uploaded' &&
    isUploadedBy(report, item)
  ) {
    // Its phone cannot read it. It stays listed, as lost, and the report need wait no longer.
    recordUploadProgress(services, key, { status: 'failed' });
    sendIfNoFileIsAwaited(services, report.id);
    return viewReport(services, userId, report.id);
  }
  const refusal = item && removalRefusal(report, item);
  if (refusal) throw new Refusal(refusal);
  requirePermission(report, 'editOwnPart');

  const changed = transact(services.db, () => {
    markRemoved(services, key);
    if (!item) return report;
    eraseMediaItem(services, key);
    // Nobody has seen an item that never arrived, so dropping it leaves confirmations standing.
    const record = item.uploadedAt === null ? recordProgress : recordEdit;
    return record(services, report.id);
  });
  return { ...changed, myRole: report.myRole };
}
