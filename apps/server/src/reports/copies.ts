import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isDocument, type Origin, type Report, type Role } from '@tutanak/domain';
import { media } from '../db/schema/media.ts';
import { parties } from '../db/schema/reports.ts';
import { recordOutcome, recordProgress } from '../report-store/changes.ts';
import { linkMediaFiles, mediaPath } from '../report-store/files.ts';
import { isParty } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { insertDraft } from './drafts.ts';
import { unusedJoinCode } from './invites.ts';

// Both functions belong inside a transaction.

/** A new report with one driver's section and media alone, in which they are driver A. */
export function copyOwnWork(
  services: Services,
  source: Report,
  role: Role,
  origin: Origin,
): Report {
  const id = copyScene(services, source, origin);
  copyParty(services, source, role, { reportId: id, role: 'A' });

  // What was withdrawn must not come back as something to finish.
  const { outcome } = source;
  if (outcome.kind !== 'withdrawn') return recordProgress(services, id);
  return recordOutcome(services, id, { kind: 'withdrawn', by: outcome.by === role ? 'A' : 'B' });
}

/** A new report with both drivers' work, which neither has confirmed. */
export function copyForCorrection(services: Services, source: Report): Report {
  const id = copyScene(services, source, { kind: 'correction', reportId: source.id });
  for (const { role } of source.parties) copyParty(services, source, role, { reportId: id, role });
  return recordProgress(services, id);
}

/** Gives the new report's id. */
function copyScene(services: Services, source: Report, origin: Origin): string {
  const id = randomUUID();
  const draft = { joinCode: unusedJoinCode(services), scene: source.scene };
  insertDraft(services, id, draft, origin);
  return id;
}

function copyParty(
  services: Services,
  source: Report,
  role: Role,
  target: { reportId: string; role: Role },
): void {
  const { db } = services;
  const party = db.select().from(parties).where(isParty(source.id, role)).get();
  if (!party) throw new Error(`The report has no driver ${role} to copy.`);
  // A guest is in the copy only once they sign it, or join it.
  const userId = party.verified ? party.userId : null;
  db.insert(parties)
    .values({ ...party, ...target, userId, confirmedAt: null })
    .run();

  // A file that never arrived, or that the disk has lost, is still on its owner's phone.
  const arrived = source.media
    .filter((item) => item.role === role && item.status === 'uploaded')
    // Nothing proves that whoever signs the copy is the same guest, so a guest's papers stay behind.
    .filter(({ kind }) => party.verified || !isDocument(kind))
    .filter(({ id }) => existsSync(mediaPath(services, source.id, id)));
  if (arrived.length === 0) return;
  db.insert(media)
    .values(arrived.map((item) => ({ ...item, ...target })))
    .run();
  linkMediaFiles(services, source.id, target.reportId, arrived);
}
