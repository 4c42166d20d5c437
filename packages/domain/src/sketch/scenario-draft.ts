import type { VehicleKind } from '../policy/vehicle-kind.ts';
import type { Circumstance, Question, ScenarioAnswer } from '../report/circumstances.ts';
import type { PartySection } from '../report/party.ts';
import type { CarPlacement, RoadKind, ScenarioChoice, ScenarioId } from '../report/placement.ts';
import { zonesAt } from './damage-diagram.ts';
import { ORIGIN, turned } from './drawing.ts';
import { showsDirection } from './road-direction.ts';
import { SCENARIOS } from './scenarios.ts';
import { contactOn } from './sketched-car.ts';
import type { Staging } from './staging.ts';

export type ScenarioPicture = Pick<ScenarioChoice, 'id' | 'mirrored'>;

/** What a driver says under "What happened": their car in a picture, and their answer. */
export interface Telling {
  choice: ScenarioChoice;
  answer: ScenarioAnswer;
}

export function canBeMirrored(id: ScenarioId): boolean {
  return 'mirrored' in SCENARIOS[id];
}

/** The other car of the same picture. */
export function oppositeChoice(choice: ScenarioChoice): ScenarioChoice {
  return { ...choice, car: choice.car === 'first' ? 'second' : 'first' };
}

export function questionFor({ id, car }: Pick<ScenarioChoice, 'id' | 'car'>): Question {
  return SCENARIOS[id].asks[car];
}

/** The kinds of road that driver A chooses from. A picture that has only one shows it. */
export function roadsFor(id: ScenarioId): readonly RoadKind[] {
  return SCENARIOS[id].roads ?? [];
}

/** The stated road if the picture can have it, and otherwise the picture's only one, or none. */
export function roadIn(id: ScenarioId, stated: RoadKind | null): RoadKind | null {
  const roads = roadsFor(id);
  if (roads.length === 0) return showsDirection(SCENARIOS[id].usual.layout) ? stated : null;
  return roads.find((road) => road === stated || roads.length === 1) ?? null;
}

/** The road as far as driver A chose it. One that came with their picture goes with it too. */
export function chosenRoad(road: RoadKind | null, choice: ScenarioChoice | null): RoadKind | null {
  return choice && road === roadIn(choice.id, null) ? null : road;
}

export function stagingOf({ id, mirrored }: ScenarioPicture): Staging {
  return (mirrored && SCENARIOS[id].mirrored) || SCENARIOS[id].usual;
}

/** The ticks and damage that the picture alone gives its car. */
export function pictured(choice: ScenarioChoice): PartySection['drafted'] {
  const { circumstances, impactPoint } = stagingOf(choice)[choice.car];
  return { circumstances, damageZones: zonesAt(impactPoint), impactPoint };
}

export function withAnswer(ticks: Circumstance[], answer: ScenarioAnswer | null): Circumstance[] {
  if (answer === null || answer === 'unsure' || ticks.includes(answer)) return ticks;
  // One picture serves for both, but a driver whose vehicle rolled was not reversing.
  const kept = answer === 'rolled_back' ? ticks.filter((tick) => tick !== 'reversing') : ticks;
  return [...kept, answer];
}

/** Where a vehicle of this size touches the other at the picture's point of impact. */
export function picturedPlacement(
  choice: ScenarioChoice,
  vehicleKind: VehicleKind | null,
): CarPlacement {
  const { layout, impact, ...cars } = stagingOf(choice);
  const { heading } = cars[choice.car];
  const account = { ...pictured(choice), scenario: choice, vehicleKind };
  const contact = turned(contactOn(account) ?? ORIGIN, heading);
  return {
    layout,
    x: Math.round(impact.x - contact.x),
    y: Math.round(impact.y - contact.y),
    heading,
  };
}
