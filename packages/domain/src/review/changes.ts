import { isSame } from '../json.ts';
import type { ReportContent } from '../report/content.ts';
import { MEDIA_KINDS, type MediaKind } from '../report/media.ts';
import { BLANK_SECTION, ROLES, type PartySection, type Role } from '../report/party.ts';
import { partyOf } from '../report/report.ts';
import { sketchDrawing } from '../sketch/sketch.ts';
import { wholeStatement } from '../sketch/statement.ts';

export const SCENE_ENTRIES = [
  'occurredAt',
  'addressText',
  'district',
  'province',
  'coordinates',
  'road',
] as const;
export type SceneEntry = (typeof SCENE_ENTRIES)[number];

// The car's place shows as a change of the sketch, and the answer as one of the statement.
const NOT_LISTED = ['car', 'scenarioAnswer', 'drafted', 'language'] as const;
export type SectionEntry = Exclude<keyof PartySection, (typeof NOT_LISTED)[number]>;

const SECTION_ENTRIES = Object.keys(BLANK_SECTION).filter(
  (key) => !NOT_LISTED.some((other) => other === key),
) as SectionEntry[];

export type ContentChange =
  | { part: 'scene'; entry: SceneEntry }
  | { part: 'driver'; role: Role }
  | { part: 'section'; role: Role; entry: SectionEntry }
  | { part: 'media'; role: Role; kind: MediaKind; added: number; removed: number }
  | { part: 'sketch' };

/** Every difference between what a driver confirmed and what the report says now. */
export function changesBetween(before: ReportContent, after: ReportContent): ContentChange[] {
  const changes: ContentChange[] = SCENE_ENTRIES.filter(
    (entry) => !isSame(before.scene[entry], after.scene[entry]),
  ).map((entry) => ({ part: 'scene', entry }));
  for (const role of ROLES) {
    changes.push(...partyChanges(before, after, role), ...mediaChanges(before, after, role));
  }
  if (!isSame(sketchDrawing(before), sketchDrawing(after))) changes.push({ part: 'sketch' });
  return changes;
}

function partyChanges(before: ReportContent, after: ReportContent, role: Role): ContentChange[] {
  const [was, is] = [partyOf(before, role), partyOf(after, role)];
  const driver: ContentChange = { part: 'driver', role };
  if (was?.maskedId !== is?.maskedId) return [driver];

  const edits = SECTION_ENTRIES.filter(
    (entry) => !isSame(was && valueOf(was.section, entry), is && valueOf(is.section, entry)),
  ).map((entry): ContentChange => ({ part: 'section', role, entry }));
  // A new name alone is no new person: signing in replaces the typed name with the official one.
  return was?.fullName === is?.fullName ? edits : [driver, ...edits];
}

function valueOf(section: PartySection, entry: SectionEntry): unknown {
  return entry === 'statement' ? wholeStatement(section, 'tr') : section[entry];
}

function mediaChanges(before: ReportContent, after: ReportContent, role: Role): ContentChange[] {
  return MEDIA_KINDS.flatMap((kind): ContentChange[] => {
    const countOnlyIn = (one: ReportContent, other: ReportContent): number =>
      one.media
        .filter((item) => item.role === role && item.kind === kind)
        .filter((item) => !other.media.some(({ id }) => id === item.id)).length;
    const [added, removed] = [countOnlyIn(after, before), countOnlyIn(before, after)];
    return added + removed > 0 ? [{ part: 'media', role, kind, added, removed }] : [];
  });
}
