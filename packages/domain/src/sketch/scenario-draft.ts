import { isSame } from '../json.ts';
import { otherRole, type PartySection, type Role } from '../report/party.ts';
import {
  SCENARIO_CARS,
  SKETCH_SIZE,
  type CarPlacement,
  type ScenarioCar,
  type ScenarioChoice,
  type ScenarioId,
} from '../report/placement.ts';
import { LANGUAGES, type Language } from '../wording.ts';
import { ROLE_COLOURS, zonesAt } from './car.ts';
import { group, turned, type Drawing } from './drawing.ts';
import { scenarioStatement } from './scenario-wording.ts';
import { SCENARIOS, type Staging } from './scenarios.ts';
import { carsOnRoad } from './sketch.ts';
import { contactOn, type CarAccount, type SketchedCar } from './sketched-car.ts';

type Picture = Pick<ScenarioChoice, 'id' | 'mirrored'>;
type CarLook = Pick<SketchedCar, 'label' | 'colours'>;

/** A driver, and the car in the picture that they say was theirs. */
type CarClaim = { role: Role; car: ScenarioCar };

/** The parts of a section that a scenario fills in. */
type ScenarioDraft = CarAccount & Pick<PartySection, 'statement' | 'damageZones' | 'car'>;

const CLOSE_UP_SIZE = 244;

const NO_DRAFT: ScenarioDraft = {
  scenario: null,
  circumstances: [],
  statement: '',
  damageZones: [],
  impactPoint: null,
  car: null,
};

/** How the cars look until a driver has said which was theirs. */
const UNCLAIMED: Record<ScenarioCar, CarLook> = {
  first: { label: '1', colours: { fill: '#8A4A80', onFill: '#FFFFFF', line: '#5B1F52' } },
  second: { label: '2', colours: { fill: '#FAF8FB', onFill: '#1D1820', line: '#46505E' } },
};

export function canBeMirrored(id: ScenarioId): boolean {
  return SCENARIOS[id].mirrored !== null;
}

/** The other car of the same picture. */
export function oppositeChoice(choice: ScenarioChoice): ScenarioChoice {
  return { ...choice, car: choice.car === 'first' ? 'second' : 'first' };
}

export function scenarioDraft(choice: ScenarioChoice | null, language: Language): ScenarioDraft {
  if (!choice) return NO_DRAFT;
  return {
    ...accountOf(choice),
    statement: scenarioStatement(choice, language),
    damageZones: zonesAt(stagingOf(choice)[choice.car].impactPoint),
    car: placementOf(choice),
  };
}

/**
 * The section's account after its driver has chosen a scenario, or none. Words, ticks and damage
 * are replaced only where they are empty or still as the last scenario drafted them. The car always
 * goes where the chosen picture shows it.
 */
export function redraft(
  section: ScenarioDraft,
  choice: ScenarioChoice | null,
  language: Language,
): ScenarioDraft {
  const draft = scenarioDraft(choice, language);
  const untouched = [NO_DRAFT, ...LANGUAGES.map((each) => scenarioDraft(section.scenario, each))];

  function sourceOf(...parts: (keyof ScenarioDraft)[]): ScenarioDraft {
    const isUntouched = untouched.some((earlier) =>
      parts.every((part) => isSame(section[part], earlier[part])),
    );
    return isUntouched ? draft : section;
  }

  const isNewPicture = choice !== null && !isSame(choice, section.scenario);
  const { damageZones, impactPoint } = sourceOf('damageZones', 'impactPoint');
  return {
    scenario: choice,
    circumstances: sourceOf('circumstances').circumstances,
    statement: sourceOf('statement').statement,
    damageZones,
    impactPoint,
    car: isNewPicture ? draft.car : sourceOf('car').car,
  };
}

export function scenarioCarLook(car: ScenarioCar, claim?: CarClaim): CarLook {
  if (!claim) return UNCLAIMED[car];
  const role = claim.car === car ? claim.role : otherRole(claim.role);
  return { label: role, colours: ROLE_COLOURS[role] };
}

export function scenarioDrawing(picture: Picture, claim?: CarClaim): Drawing {
  const cars = SCENARIO_CARS.map((car) => {
    const choice = { ...picture, car };
    return {
      account: accountOf(choice),
      placement: placementOf(choice),
      ...scenarioCarLook(car, claim),
    };
  });
  return carsOnRoad(stagingOf(picture).layout, cars);
}

/** The picture cut down to the part around the cars, to be told apart from others at a glance. */
export function scenarioCloseUp(id: ScenarioId): Drawing {
  const picture = { id, mirrored: false };
  const first = placementOf({ ...picture, car: 'first' });
  const second = placementOf({ ...picture, car: 'second' });
  const edge = (axis: 'x' | 'y'): number => {
    const centred = (first[axis] + second[axis] - CLOSE_UP_SIZE) / 2;
    return Math.min(Math.max(centred, 0), SKETCH_SIZE - CLOSE_UP_SIZE);
  };
  const shapes = [group({ x: -edge('x'), y: -edge('y') }, scenarioDrawing(picture).shapes)];
  return { width: CLOSE_UP_SIZE, height: CLOSE_UP_SIZE, shapes };
}

function stagingOf({ id, mirrored }: Picture): Staging {
  return (mirrored && SCENARIOS[id].mirrored) || SCENARIOS[id].usual;
}

function accountOf(choice: ScenarioChoice): CarAccount {
  const { circumstances, impactPoint } = stagingOf(choice)[choice.car];
  return { scenario: choice, circumstances, impactPoint };
}

function placementOf(choice: ScenarioChoice): CarPlacement {
  const { layout, impact, ...cars } = stagingOf(choice);
  const { heading } = cars[choice.car];
  const contact = turned(contactOn(accountOf(choice)) ?? { x: 0, y: 0 }, heading);
  return {
    layout,
    x: Math.round(impact.x - contact.x),
    y: Math.round(impact.y - contact.y),
    heading,
  };
}
