import { SKETCH_SIZE, type CarPlacement, type RoadLayout } from '../report/placement.ts';
import type { Party } from '../report/report.ts';
import type { Scene } from '../report/scene.ts';
import { ROLE_COLOURS } from './car.ts';
import { group, turned, type Drawing, type Point, type Shape } from './drawing.ts';
import { roadShapes, SAME_WAY_ARROWS } from './roads.ts';
import {
  bodyShapes,
  contactOn,
  impactStar,
  movementShapes,
  type SketchedCar,
} from './sketched-car.ts';

type Driver = Pick<Party, 'role' | 'section'>;

export interface Sketched {
  scene: Pick<Scene, 'layout'>;
  parties: Driver[];
}

/** Half a car's length, so that "left side" still meets the other driver's "front right". */
const SAME_IMPACT_WITHIN = 34;

const IN_OWN_LANE = ['driving_straight', 'waiting_in_traffic', 'other_lane'] as const;

/** The road with each car that has been placed on it, the way it came, and the point of impact. */
export function sketchDrawing(report: Sketched): Drawing {
  return carsOnRoad(report.scene.layout, placedCars(report));
}

export function isOnSketch({ section }: Driver, { layout }: Sketched['scene']): boolean {
  return section.car?.layout === layout;
}

/** Whether the two cars' points of impact lie too far apart on the sketch to be one. */
export function impactsLieApart(report: Sketched): boolean {
  return impactsOf(placedCars(report)).length > 1;
}

/** One car alone in the middle of a clear drawing, nose up, for a screen to move over the road. */
export function looseCarDrawing(driver: Driver, placement: CarPlacement): Drawing {
  const car = sketchedCar(driver, placement);
  const contact = contactOn(car.account);
  const shapes = [...movementShapes(car), ...bodyShapes(car)];
  if (contact) shapes.push(impactStar(contact));
  // Room for the longest trail on every side.
  const reach = 190;
  return { width: 2 * reach, height: 2 * reach, shapes: [group({ x: reach, y: reach }, shapes)] };
}

export function carsOnRoad(layout: RoadLayout, cars: SketchedCar[]): Drawing {
  const layer = (shapesOf: (car: SketchedCar) => Shape[]): Shape[] =>
    cars.map((car) => {
      const { x, y, heading } = car.placement;
      return group({ x, y, rotation: heading }, shapesOf(car));
    });
  const shapes = [
    ...roadShapes(layout),
    ...(layout === 'straight' && runsOneWay(cars) ? [SAME_WAY_ARROWS] : []),
    ...layer(movementShapes),
    ...layer(bodyShapes),
    ...impactsOf(cars).map(impactStar),
  ];
  return { width: SKETCH_SIZE, height: SKETCH_SIZE, shapes };
}

/** Without lane arrows, a car that kept to the left lane would seem to be on the wrong side. */
function runsOneWay(cars: SketchedCar[]): boolean {
  const facesUp = ({ placement }: SketchedCar): boolean =>
    placement.heading < 45 || placement.heading > 315;
  const wasOnWrongSide = ({ account }: SketchedCar): boolean =>
    account.circumstances.includes('opposite_lane');
  const keptLeftLane = ({ account, placement }: SketchedCar): boolean =>
    placement.x < SKETCH_SIZE / 2 &&
    IN_OWN_LANE.some((circumstance) => account.circumstances.includes(circumstance));
  return cars.every(facesUp) && cars.some(keptLeftLane) && !cars.some(wasOnWrongSide);
}

function placedCars({ scene, parties }: Sketched): SketchedCar[] {
  return parties.flatMap((party) =>
    party.section.car && isOnSketch(party, scene) ? [sketchedCar(party, party.section.car)] : [],
  );
}

function sketchedCar({ role, section }: Driver, placement: CarPlacement): SketchedCar {
  return { account: section, placement, label: role, colours: ROLE_COLOURS[role] };
}

/** One point where the drivers agree, and each driver's own where they do not. */
function impactsOf(cars: SketchedCar[]): Point[] {
  const points = cars.flatMap(({ account, placement }) => {
    const contact = contactOn(account);
    if (!contact) return [];
    const { x, y } = turned(contact, placement.heading);
    return [{ x: placement.x + x, y: placement.y + y }];
  });
  const [one, other] = points;
  if (!one || !other) return points;
  const meet = Math.hypot(one.x - other.x, one.y - other.y) <= SAME_IMPACT_WITHIN;
  return meet ? [{ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 }] : points;
}
