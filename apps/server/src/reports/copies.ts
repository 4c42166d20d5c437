import { randomUUID } from 'node:crypto';
import type { Origin, Report, Role } from '@tutanak/domain';
import { and, eq } from 'drizzle-orm';
import { media } from '../db/schema/media.ts';
import { parties } from '../db/schema/reports.ts';
import { linkMediaFiles } from '../media/files.ts';
import type { Services } from '../services.ts';
import { recordProgress } from './changes.ts';
import { insertDraft } from './drafts.ts';
import { unusedJoinCode } from './invites.ts';

// Both functions belong inside a transaction.

/** A new report with one driver's section and media alone, in which they are driver A. */
export function copyOwnWork(
  services: Services,
  source: Report,
  role: Role,
  kind: Origin['kind'],
): Report {
  const id = randomUUID();
  const draft = { joinCode: unusedJoinCode(services), scene: source.scene };
  insertDraft(services, id, draft, { kind, reportId: source.id });
  copyParty(services, source, role, { reportId: id, role: 'A' });
  return recordProgress(services, id);
}

/** A new report with both drivers' work, which neither has confirmed. */
export function copyForCorrection(services: Services, source: Report): Report {
  const id = randomUUID();
  const draft = { joinCode: unusedJoinCode(services), scene: source.scene };
  insertDraft(services, id, draft, { kind: 'correction', reportId: source.id });
  for (const { role } of source.parties) copyParty(services, source, role, { reportId: id, role });
  return recordProgress(services, id);
}

function copyParty(
  services: Services,
  source: Report,
  role: Role,
  target: { reportId: string; role: Role },
): void {
  const { db } = services;
  const party = db
    .select()
    .from(parties)
    .where(and(eq(parties.reportId, source.id), eq(parties.role, role)))
    .get();
  if (!party) throw new Error(`The report has no driver ${role} to copy.`);
  db.insert(parties)
    .values({ ...party, ...target, confirmedAt: null })
    .run();

  // An item that never arrived is still on its owner's phone, which sends it to the copy.
  const arrived = source.media.filter((item) => item.role === role && item.status === 'uploaded');
  if (arrived.length === 0) return;
  db.insert(media)
    .values(arrived.map((item) => ({ ...item, ...target })))
    .run();
  linkMediaFiles(services, source.id, target.reportId, arrived);
}
