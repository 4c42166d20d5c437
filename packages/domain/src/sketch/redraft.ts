import { isSame } from '../json.ts';
import type { VehicleKind } from '../policy/vehicle-kind.ts';
import { CIRCUMSTANCES } from '../report/circumstances.ts';
import { BLANK_SECTION, DAMAGE_ZONES, type PartySection } from '../report/party.ts';
import type { ScenarioChoice } from '../report/placement.ts';
import { hasPart } from './damage-diagram.ts';
import { pictured, picturedPlacement, withAnswer, type Telling } from './scenario-draft.ts';

type TicksAndDamage = PartySection['drafted'];

/** The parts of a section that "What happened" writes. */
type Account = TicksAndDamage &
  Pick<PartySection, 'drafted' | 'scenario' | 'scenarioAnswer' | 'car'>;

type Marks = TicksAndDamage & Pick<PartySection, 'drafted'>;

/**
 * The account after its driver has told what happened, or has chosen "Something else" (null).
 * What was drafted before is always replaced, and what the driver added is always kept.
 */
export function redraft(section: PartySection, telling: Telling | null): Account {
  if (!telling) {
    const car = standsAsPictured(section) ? null : section.car;
    return {
      ...withDrafted(section, BLANK_SECTION.drafted),
      scenario: null,
      scenarioAnswer: null,
      car,
    };
  }
  const { choice, answer } = telling;
  const isSamePicture = isSame(choice, section.scenario);
  const base = isSamePicture ? leftOfPicture(section, choice) : pictured(choice);
  return {
    ...withDrafted(section, { ...base, circumstances: withAnswer(base.circumstances, answer) }),
    scenario: choice,
    scenarioAnswer: answer,
    car: (isSamePicture && section.car) || picturedPlacement(choice, section.vehicleKind),
  };
}

/** Ticks and damage after the driver has changed them. What they tick again is their own. */
export function ownMarks(section: PartySection, change: Partial<TicksAndDamage>): Partial<Marks> {
  return { ...change, drafted: stillDrafted({ ...section, ...change }) };
}

/** A vehicle that stands as pictured goes on touching the other, and loses the parts it lacks. */
export function asVehicleKind(
  section: PartySection,
  vehicleKind: VehicleKind | null,
): Partial<PartySection> {
  const { scenario, impactPoint } = section;
  const damageZones = section.damageZones.filter((zone) => hasPart(vehicleKind, zone));
  const lostItsPoint = impactPoint !== null && !hasPart(vehicleKind, impactPoint);
  return {
    ...ownMarks(section, {
      damageZones,
      impactPoint: lostItsPoint ? (damageZones[0] ?? null) : impactPoint,
    }),
    vehicleKind,
    car:
      scenario && standsAsPictured(section)
        ? picturedPlacement(scenario, vehicleKind)
        : section.car,
  };
}

function standsAsPictured({ scenario, car, vehicleKind }: PartySection): boolean {
  return scenario !== null && isSame(car, picturedPlacement(scenario, vehicleKind));
}

function stillDrafted({
  drafted,
  circumstances,
  damageZones,
  impactPoint,
}: PartySection): TicksAndDamage {
  return {
    circumstances: drafted.circumstances.filter((tick) => circumstances.includes(tick)),
    damageZones: drafted.damageZones.filter((zone) => damageZones.includes(zone)),
    impactPoint: drafted.impactPoint === impactPoint ? impactPoint : null,
  };
}

/** The picture's draft without what the driver removed, which a new answer does not bring back. */
function leftOfPicture(section: PartySection, choice: ScenarioChoice): TicksAndDamage {
  const shown = pictured(choice).circumstances;
  const removed = without(withAnswer(shown, section.scenarioAnswer), section.circumstances);
  return { ...stillDrafted(section), circumstances: without(shown, removed) };
}

function withDrafted(section: PartySection, draft: TicksAndDamage): Marks {
  const ownTicks = without(section.circumstances, section.drafted.circumstances);
  const ownZones = without(section.damageZones, section.drafted.damageZones);
  const ownPoint = section.impactPoint === section.drafted.impactPoint ? null : section.impactPoint;
  return {
    circumstances: CIRCUMSTANCES.filter((tick) =>
      [...ownTicks, ...draft.circumstances].includes(tick),
    ),
    damageZones: DAMAGE_ZONES.filter((zone) => [...ownZones, ...draft.damageZones].includes(zone)),
    impactPoint: ownPoint ?? draft.impactPoint,
    drafted: {
      circumstances: without(draft.circumstances, ownTicks),
      damageZones: without(draft.damageZones, ownZones),
      impactPoint: ownPoint ? null : draft.impactPoint,
    },
  };
}

function without<Item>(items: Item[], unwanted: Item[]): Item[] {
  return items.filter((item) => !unwanted.includes(item));
}
