import type { Role } from './party.ts';

export const ROAD_LAYOUTS = [
  'straight',
  'wide_road',
  'junction',
  'wide_junction',
  't_junction',
  'roundabout',
  'wide_roundabout',
  'driveway',
  'car_park',
] as const;
export type RoadLayout = (typeof ROAD_LAYOUTS)[number];

export const ROAD_KINDS = ['two_way', 'one_way', 'divided'] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];

/** The sketch is a square of this many units, with its origin at the top left. */
export const SKETCH_SIZE = 300;

export interface CarPlacement {
  /** The layout that the car was placed on. Its position means nothing on another. */
  layout: RoadLayout;
  x: number;
  y: number;
  /** Whole degrees clockwise from straight up, 0 to 359. */
  heading: number;
}

/** How far a car's middle may go either way, so that the car stays in sight. */
export const PLACEMENT_RANGE = [20, SKETCH_SIZE - 20] as const;

/** Where a car waits, in its right-hand lane, for its driver to move it. */
export function startingPlacement(role: Role, layout: RoadLayout): CarPlacement {
  return { layout, y: 215, ...(role === 'A' ? { x: 174, heading: 0 } : { x: 126, heading: 180 }) };
}

/** A placement as it is stored: in sight, in whole units and whole degrees. */
export function settledPlacement({ layout, x, y, heading }: CarPlacement): CarPlacement {
  const [least, most] = PLACEMENT_RANGE;
  const inSight = (value: number): number => Math.round(Math.min(Math.max(value, least), most));
  return {
    layout,
    x: inSight(x),
    y: inSight(y),
    heading: ((Math.round(heading) % 360) + 360) % 360,
  };
}

export const SCENARIO_IDS = [
  'rear_end',
  'parked_car',
  'reversing',
  'lane_change',
  'leaving_parking',
  'car_park',
  'door_opened',
  'junction',
  'left_turn',
  'roundabout',
  'overtaking',
  'merging',
  'oncoming',
  'both_over_centre',
  'wrong_way',
  'u_turn',
  'right_turn',
  'roundabout_lanes',
  'private_exit',
  'fallen_load',
] as const;
export type ScenarioId = (typeof SCENARIO_IDS)[number];

export const SCENARIO_CARS = ['first', 'second'] as const;
export type ScenarioCar = (typeof SCENARIO_CARS)[number];

/** The picture that a driver chose, and which of its two cars was theirs. */
export interface ScenarioChoice {
  id: ScenarioId;
  car: ScenarioCar;
  mirrored: boolean;
}
