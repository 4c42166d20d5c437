import { existsSync } from 'node:fs';
import { partyOf, type SignedVersion } from '@tutanak/domain';
import { and, eq } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { media } from '../db/schema/media.ts';
import { parties } from '../db/schema/reports.ts';
import { eraseMediaFiles, linkMediaFiles, mediaPath } from '../report-store/files.ts';
import { formerUserIds } from '../report-store/gone.ts';
import { loadReport, userIdOfParty } from '../report-store/load.ts';
import { findItem } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';

/** The account of a guest who had joined on their own phone. They may have left before the signing arrived. */
export function joinedGuestId(
  services: Services,
  { guestIdKind, content }: SignedVersion,
): string | undefined {
  if (guestIdKind !== 'account') return undefined;
  const candidates = [
    userIdOfParty(services, content.id, 'B') ?? [],
    formerUserIds(services, content.id),
  ].flat();
  return candidates.find(
    (id) => loadUser(services, id).maskedId === partyOf(content, 'B')?.maskedId,
  );
}

/** Gives the report again those of its signed files that went with the guest when they left. */
export function recoverGuestsFiles(services: Services, version: SignedVersion): void {
  const { db } = services;
  const userId = joinedGuestId(services, version);
  const reportId = version.content.id;
  if (!userId) return;

  for (const { id, sha256, role } of version.content.media) {
    if (role !== 'B' || findItem(services, { reportId, mediaId: id })) continue;
    const copy = db
      .select()
      .from(parties)
      .innerJoin(media, and(eq(media.reportId, parties.reportId), eq(media.id, id)))
      .where(
        and(eq(parties.userId, userId), eq(media.sha256, sha256), eq(media.status, 'uploaded')),
      )
      .get()?.media;
    if (!copy || loadReport(services, copy.reportId).origin?.reportId !== reportId) continue;
    if (!existsSync(mediaPath(services, copy.reportId, id))) continue;

    db.insert(media)
      .values({ ...copy, reportId, role })
      .run();
    eraseMediaFiles(services, { reportId, mediaId: id });
    linkMediaFiles(services, copy.reportId, reportId, [copy]);
  }
}
