import { isSame } from '../json.ts';
import type { PartySection, Role } from '../report/party.ts';
import type { Party } from '../report/report.ts';
import type { Scene } from '../report/scene.ts';
import { coversDay } from '../report/vehicles.ts';
import { zonesAt } from '../sketch/damage-diagram.ts';
import { movementOf } from '../sketch/movement.ts';
import { oppositeChoice } from '../sketch/scenario-draft.ts';
import { impactsLieApart } from '../sketch/sketch.ts';
import { dayInIstanbul, type Day } from '../time.ts';

export type DoubtKind =
  | 'policy_not_covering'
  | 'licence_after_accident'
  | 'impact_outside_damage'
  | 'same_plate'
  | 'each_hit_rear'
  | 'each_from_right'
  | 'neither_moving'
  | 'same_car'
  | 'rear_not_touched'
  | 'different_pictures'
  | 'impacts_apart';

/** Something that looks like a mistake. It says nothing of fault, and holds up nobody. */
interface Doubt {
  kind: DoubtKind;
  /** The driver whose section it is in. Null when it lies between the two. */
  role: Role | null;
}

interface Checked {
  scene: Scene;
  parties: Pick<Party, 'role' | 'section'>[];
}

export function doubtsAbout(report: Checked): Doubt[] {
  const day = dayInIstanbul(report.scene.occurredAt);
  const doubts: Doubt[] = report.parties.flatMap(({ role, section }) =>
    doubtsWithin(section, day).map((kind) => ({ kind, role })),
  );
  const [a, b] = report.parties.map(({ section }) => section);
  if (!a || !b) return doubts;

  if (a.plate !== '' && a.plate === b.plate) doubts.push({ kind: 'same_plate', role: null });
  const clash = clashBetween(a, b) ?? (impactsLieApart(report) ? 'impacts_apart' : null);
  if (clash) doubts.push({ kind: clash, role: null });
  return doubts;
}

function doubtsWithin(section: PartySection, day: Day): DoubtKind[] {
  const { licenceDate, impactPoint, damageZones } = section;
  const kinds: DoubtKind[] = [];
  if (!coversDay(section, day)) kinds.push('policy_not_covering');
  if (licenceDate > day) kinds.push('licence_after_accident');
  if (impactPoint && !zonesAt(impactPoint).some((zone) => damageZones.includes(zone))) {
    kinds.push('impact_outside_damage');
  }
  return kinds;
}

/** One slip makes two accounts clash in several ways, so only the plainest is named. */
function clashBetween(a: PartySection, b: PartySection): DoubtKind | null {
  const both = (holds: (section: PartySection) => boolean): boolean => holds(a) && holds(b);
  if (both(({ circumstances }) => circumstances.includes('hit_rear'))) return 'each_hit_rear';
  if (both(({ circumstances }) => circumstances.includes('from_right'))) return 'each_from_right';
  if (both(wasStanding)) return 'neither_moving';
  if (a.scenario && a.scenario.id === b.scenario?.id && a.scenario.car === b.scenario.car) {
    return 'same_car';
  }
  if (missesRear(a, b) || missesRear(b, a)) return 'rear_not_touched';
  if (a.scenario && b.scenario && !isSame(oppositeChoice(a.scenario), b.scenario)) {
    return 'different_pictures';
  }
  return null;
}

function wasStanding(section: PartySection): boolean {
  const standing = ['parked', 'standing'].includes(movementOf(section));
  return standing && !section.circumstances.includes('hit_rear');
}

function missesRear(behind: PartySection, { impactPoint }: PartySection): boolean {
  if (!behind.circumstances.includes('hit_rear') || !impactPoint) return false;
  return !zonesAt(impactPoint).includes('rear');
}
