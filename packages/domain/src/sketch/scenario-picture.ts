import type { VehicleKind } from '../policy/vehicle-kind.ts';
import type { ScenarioAnswer } from '../report/circumstances.ts';
import type { Role } from '../report/party.ts';
import {
  SCENARIO_CARS,
  SKETCH_SIZE,
  type RoadKind,
  type ScenarioCar,
  type ScenarioId,
} from '../report/placement.ts';
import { ROLE_COLOURS } from './colours.ts';
import { group, type Drawing } from './drawing.ts';
import {
  pictured,
  picturedPlacement,
  roadIn,
  stagingOf,
  withAnswer,
  type ScenarioPicture,
} from './scenario-draft.ts';
import { carsOnRoad } from './sketch.ts';
import type { SketchedCar } from './sketched-car.ts';

/** The driver of one of a picture's cars, as far as they have told. */
export interface PicturedDriver {
  role: Role;
  vehicleKind: VehicleKind | null;
  answer: ScenarioAnswer | null;
}

type Drivers = Partial<Record<ScenarioCar, PicturedDriver>>;
type Size = Pick<Drawing, 'width' | 'height'>;

const TILE: Size = { width: 210, height: 196 };
const BANNER: Size = { width: SKETCH_SIZE, height: 206 };

/** How the cars look until a driver has said which was theirs. */
export const UNCLAIMED_CARS: Record<ScenarioCar, Pick<SketchedCar, 'letter' | 'colours'>> = {
  first: { letter: '1', colours: { fill: '#8A4A80', onFill: '#FFFFFF', line: '#5B1F52' } },
  second: { letter: '2', colours: { fill: '#FAF8FB', onFill: '#1D1820', line: '#46505E' } },
};

/** The picture cut down to the impact, to be told apart from others at a glance. */
export function scenarioTile(id: ScenarioId): Drawing {
  return closeUp({ id, mirrored: false }, {}, roadIn(id, null), TILE);
}

/** The picture as a low strip, which leaves room on the screen for the questions beneath it. */
export function scenarioBanner(
  picture: ScenarioPicture,
  drivers: Drivers,
  road: RoadKind | null,
): Drawing {
  return closeUp(picture, drivers, road, BANNER);
}

function closeUp(
  picture: ScenarioPicture,
  drivers: Drivers,
  road: RoadKind | null,
  size: Size,
): Drawing {
  const cars = SCENARIO_CARS.map((car) => picturedCar(picture, car, drivers[car]));
  const { shapes } = carsOnRoad({ layout: stagingOf(picture).layout, road, addressText: '' }, cars);
  const edge = (axis: 'x' | 'y', length: number): number => {
    const middle = cars.reduce((sum, { placement }) => sum + placement[axis], 0) / cars.length;
    return Math.min(Math.max(middle - length / 2, 0), SKETCH_SIZE - length);
  };
  return {
    ...size,
    shapes: [group({ x: -edge('x', size.width), y: -edge('y', size.height) }, shapes)],
  };
}

function picturedCar(
  picture: ScenarioPicture,
  car: ScenarioCar,
  driver?: PicturedDriver,
): SketchedCar {
  const scenario = { ...picture, car };
  const vehicleKind = driver?.vehicleKind ?? null;
  const { circumstances, impactPoint } = pictured(scenario);
  return {
    account: {
      scenario,
      vehicleKind,
      impactPoint,
      circumstances: withAnswer(circumstances, driver?.answer ?? null),
    },
    placement: picturedPlacement(scenario, vehicleKind),
    ...(driver ? { letter: driver.role, colours: ROLE_COLOURS[driver.role] } : UNCLAIMED_CARS[car]),
  };
}
