import type { Report, Signing } from '@tutanak/domain';
import { media } from '../db/schema/media.ts';
import { recordOutcome, updateParty, updateReport } from '../report-store/changes.ts';
import { eraseMediaItem } from '../report-store/erasure.ts';
import type { Services } from '../services.ts';
import { queueWhenFilesArrive } from '../submissions/queue.ts';

/** Makes the report what was signed, with the signatures as its confirmations, and queues it. */
export function sendAsSigned(
  services: Services,
  report: Report,
  { content, signedAt, notes }: Signing,
): Report {
  const { id: reportId } = report;
  const submittedAt = services.now().toISOString();
  const confirmedAt = notes.includes('clock_wrong') ? submittedAt : signedAt;

  updateReport(services, reportId, { format: content.format, scene: content.scene });
  for (const { role, section } of content.parties)
    updateParty(services, reportId, role, { section, confirmedAt });
  for (const { id } of report.media) {
    if (!content.media.some((item) => item.id === id))
      eraseMediaItem(services, { reportId, mediaId: id });
  }
  // A signed file that no phone has announced is lost. It is listed as such.
  for (const item of content.media) {
    services.db
      .insert(media)
      .values({ ...item, reportId, status: 'failed', sizeBytes: 0 })
      .onConflictDoNothing()
      .run();
  }

  const submitting = recordOutcome(services, reportId, { kind: 'submitting', submittedAt });
  queueWhenFilesArrive(services, submitting);
  return submitting;
}
