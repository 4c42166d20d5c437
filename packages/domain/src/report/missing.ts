import { hasCertificate, type MediaItem } from './media.ts';
import { missingDetails } from './party-fields.ts';
import type { Role } from './party.ts';
import { partyOf, type Party, type Report } from './report.ts';
import { hasPlace } from './scene.ts';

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

type CheckedItem = Pick<MediaItem, 'role' | 'kind' | 'status'>;
type Checked = Pick<Report, 'format' | 'scene' | 'parties'> & { media: CheckedItem[] };

export function missingToConfirm(report: Checked): Missing[] {
  const missing: Missing[] = [];
  if (!hasPlace(report.scene)) missing.push({ role: 'A', part: 'place' });
  missing.push(...report.parties.flatMap((party) => missingFromParty(party, report)));
  if (!partyOf(report, 'B')?.verified) missing.push({ role: 'B', part: 'second_driver' });
  return [...missing, ...missingUploads(report, 'photo')];
}

export function missingToSubmit(report: Checked): Missing[] {
  const confirmations = report.parties
    .filter((party) => party.confirmedAt === null)
    .map(({ role }): Missing => ({ role, part: 'confirmation' }));
  return [...missingToConfirm(report), ...missingUploads(report, 'video'), ...confirmations];
}

function missingFromParty({ role, section }: Party, report: Checked): Missing[] {
  const parts: MissingPart[] = [];
  // What was agreed in the first release needed no phone number.
  const lacksPhone = section.phone === '' && report.format > 1;
  if (lacksPhone || missingDetails(section, hasCertificate(report.media, role)).length > 0)
    parts.push('details');
  if (section.circumstances.length === 0) parts.push('circumstances');
  if (section.damageZones.length === 0 || section.impactPoint === null) parts.push('damage');
  // The road is not settled until driver A has said what happened, and B may be quicker.
  const roadIsSettled = partyOf(report, 'A')?.section.circumstances.length !== 0;
  if (roadIsSettled && section.car && section.car.layout !== report.scene.layout) {
    parts.push('sketch');
  }
  return parts.map((part) => ({ role, part }));
}

function missingUploads({ parties, media }: Checked, part: 'photo' | 'video'): Missing[] {
  const partOf = ({ kind }: CheckedItem): MissingPart => (kind === 'video' ? 'video' : 'photo');
  const awaited = media.filter((item) => partOf(item) === part && item.status !== 'uploaded');
  return parties
    .filter(({ role }) => awaited.some((item) => item.role === role))
    .map(({ role }) => ({ role, part }));
}
