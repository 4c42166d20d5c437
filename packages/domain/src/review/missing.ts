import type { MediaKind } from '../media/media.ts';
import { missingDetails } from '../report/party-fields.ts';
import type { Role } from '../report/party.ts';
import { partyOf, type Party, type Report } from '../report/report.ts';
import { hasPlace, type Scene } from '../report/scene.ts';

export type MissingPart =
  | 'place'
  | 'second_driver'
  | 'details'
  | 'circumstances'
  | 'damage'
  | 'sketch'
  | 'photo'
  | 'video'
  | 'confirmation';

/** Something that a report still needs, and the driver it is needed from. */
export interface Missing {
  role: Role;
  part: MissingPart;
}

type Checked = Pick<Report, 'scene' | 'parties' | 'media'>;

export function missingToConfirm(report: Checked): Missing[] {
  const missing: Missing[] = [];
  if (!hasPlace(report.scene)) missing.push({ role: 'A', part: 'place' });
  missing.push(...report.parties.flatMap((party) => missingFromParty(party, report.scene)));
  if (!partyOf(report, 'B')?.verified) missing.push({ role: 'B', part: 'second_driver' });
  return [...missing, ...missingUploads(report, 'photo')];
}

export function missingToSubmit(report: Checked): Missing[] {
  const confirmations = report.parties
    .filter((party) => party.confirmedAt === null)
    .map(({ role }): Missing => ({ role, part: 'confirmation' }));
  return [...missingToConfirm(report), ...missingUploads(report, 'video'), ...confirmations];
}

function missingFromParty({ role, section }: Party, scene: Scene): Missing[] {
  const parts: MissingPart[] = [];
  if (missingDetails(section).length > 0) parts.push('details');
  if (section.circumstances.length === 0) parts.push('circumstances');
  if (section.damageZones.length === 0 || section.impactPoint === null) parts.push('damage');
  if (section.car !== null && section.car.layout !== scene.layout) parts.push('sketch');
  return parts.map((part) => ({ role, part }));
}

function missingUploads({ parties, media }: Checked, kind: MediaKind): Missing[] {
  const awaited = media.filter((item) => item.kind === kind && item.status !== 'uploaded');
  return parties
    .filter(({ role }) => awaited.some((item) => item.role === role))
    .map(({ role }) => ({ role, part: kind }));
}
