import type { Role } from '../report/party.ts';
import { SKETCH_SIZE, type CarPlacement } from '../report/placement.ts';
import type { Party } from '../report/report.ts';
import type { Scene } from '../report/scene.ts';
import { markShapes } from './car-marks.ts';
import { ROLE_COLOURS } from './colours.ts';
import { group, type Drawing, type Shape } from './drawing.ts';
import { impactsOf, impactStar } from './impacts.ts';
import { directionShapes } from './road-direction.ts';
import { roadShapes } from './roads.ts';
import { bodyShapes, type SketchedCar } from './sketched-car.ts';
import { streetPlate } from './street-plate.ts';

type Driver = Pick<Party, 'role' | 'section'>;
type Ground = Pick<Scene, 'layout' | 'road' | 'addressText'>;

interface Sketched {
  scene: Ground;
  parties: Driver[];
}

/** The road with each vehicle that has been placed on it, the way it came, and the point of impact. */
export function sketchDrawing(report: Sketched): Drawing {
  return carsOnRoad(report.scene, placedCars(report));
}

export function isOnSketch({ section }: Driver, { layout }: Pick<Scene, 'layout'>): boolean {
  return section.car?.layout === layout;
}

/** Driver A chooses the layout. Until A has begun to tell, B's vehicle stays on the one B pictured. */
export function sketchSoFar({ scene, parties }: Sketched): Sketched {
  const [a, b] = parties.map(({ section }) => section);
  const aHasBegun = a?.car !== null || a.circumstances.length > 0;
  return { parties, scene: b?.car && !aHasBegun ? { ...scene, layout: b.car.layout } : scene };
}

/** Whether the two cars' points of impact lie too far apart on the sketch to be one. */
export function impactsLieApart(report: Sketched): boolean {
  return impactsOf(placedCars(report)).length > 1;
}

/** What `sketchDrawing` has under and over one driver's vehicle, for a screen that moves it. */
export function sketchAround(report: Sketched, role: Role): { under: Drawing; over: Drawing } {
  const cars = placedCars(report);
  const others = cars.filter(({ letter }) => letter !== role);
  return {
    under: square([...groundShapes(report.scene), ...carsShapes(others)]),
    over: square(impactsOf(cars).map(impactStar)),
  };
}

/** One vehicle alone in the middle of a clear drawing, nose up, to be moved over the road. */
export function looseCarDrawing(driver: Driver, placement: CarPlacement): Drawing {
  const car = sketchedCar(driver, placement);
  const shapes = [...markShapes(car), ...bodyShapes(car)];
  // Room for a lorry with the longest trail, on every side.
  const reach = 210;
  return { width: 2 * reach, height: 2 * reach, shapes: [group({ x: reach, y: reach }, shapes)] };
}

export function carsOnRoad(ground: Ground, cars: SketchedCar[]): Drawing {
  return square([...groundShapes(ground), ...carsShapes(cars), ...impactsOf(cars).map(impactStar)]);
}

function square(shapes: Shape[]): Drawing {
  return { width: SKETCH_SIZE, height: SKETCH_SIZE, shapes };
}

function groundShapes({ layout, road, addressText }: Ground): Shape[] {
  return [...roadShapes(layout), ...directionShapes(layout, road), ...streetPlate(addressText)];
}

/** Both bodies come last, so that no arrow crosses one. */
function carsShapes(cars: SketchedCar[]): Shape[] {
  return [markShapes, bodyShapes].flatMap((shapesOf) =>
    cars.map((car) => {
      const { x, y, heading } = car.placement;
      return group({ x, y, rotation: heading }, shapesOf(car));
    }),
  );
}

function placedCars({ scene, parties }: Sketched): SketchedCar[] {
  return parties.flatMap((party) =>
    party.section.car && isOnSketch(party, scene) ? [sketchedCar(party, party.section.car)] : [],
  );
}

function sketchedCar({ role, section }: Driver, placement: CarPlacement): SketchedCar {
  return { account: section, placement, letter: role, colours: ROLE_COLOURS[role] };
}
