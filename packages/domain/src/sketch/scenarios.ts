import type { Circumstance } from '../report/circumstances.ts';
import type { ImpactPoint } from '../report/party.ts';
import {
  SKETCH_SIZE,
  type RoadLayout,
  type ScenarioCar,
  type ScenarioId,
} from '../report/placement.ts';
import type { Point } from './drawing.ts';

interface StagedCar {
  heading: number;
  impactPoint: ImpactPoint;
  circumstances: Circumstance[];
}

/** Each car is put where its own point of impact lies on `impact`, so the two always touch. */
export interface Staging extends Record<ScenarioCar, StagedCar> {
  layout: RoadLayout;
  impact: Point;
}

interface Scenario {
  usual: Staging;
  /** The same accident from the other side. Null where that would be driving on the left. */
  mirrored: Staging | null;
}

const ACROSS_THE_CAR: Partial<Record<ImpactPoint, ImpactPoint>> = {
  front_left: 'front_right',
  front_right: 'front_left',
  left: 'right',
  right: 'left',
  rear_left: 'rear_right',
  rear_right: 'rear_left',
};

function car(
  heading: number,
  impactPoint: ImpactPoint,
  ...circumstances: Circumstance[]
): StagedCar {
  return { heading, impactPoint, circumstances };
}

/** Where both cars face the same traffic, the picture can simply be flipped. */
function onEitherSide(usual: Staging): Scenario {
  const flip = ({ heading, impactPoint, circumstances }: StagedCar): StagedCar =>
    car((360 - heading) % 360, ACROSS_THE_CAR[impactPoint] ?? impactPoint, ...circumstances);
  const impact = { x: SKETCH_SIZE - usual.impact.x, y: usual.impact.y };
  return {
    usual,
    mirrored: { ...usual, impact, first: flip(usual.first), second: flip(usual.second) },
  };
}

export const SCENARIOS: Record<ScenarioId, Scenario> = {
  rear_end: onEitherSide({
    layout: 'straight',
    impact: { x: 174, y: 135 },
    first: car(0, 'front', 'hit_rear'),
    second: car(0, 'rear', 'waiting_in_traffic'),
  }),
  parked_car: onEitherSide({
    layout: 'straight',
    impact: { x: 203, y: 125 },
    first: car(14, 'front_right', 'driving_straight'),
    second: car(0, 'left', 'parked'),
  }),
  reversing: onEitherSide({
    layout: 'straight',
    impact: { x: 174, y: 165 },
    first: car(0, 'rear', 'reversing'),
    second: car(0, 'front', 'waiting_in_traffic'),
  }),
  lane_change: onEitherSide({
    layout: 'straight',
    impact: { x: 164, y: 115 },
    first: car(22, 'front_right', 'changing_lanes'),
    second: car(0, 'left', 'other_lane', 'driving_straight'),
  }),
  leaving_parking: onEitherSide({
    layout: 'straight',
    impact: { x: 185, y: 110 },
    first: car(343, 'front_left', 'leaving_parking'),
    second: car(0, 'right', 'driving_straight'),
  }),
  car_park: onEitherSide({
    layout: 'car_park',
    impact: { x: 164, y: 150 },
    first: car(90, 'rear', 'leaving_parking', 'reversing'),
    second: car(0, 'right', 'driving_straight'),
  }),
  door_opened: onEitherSide({
    layout: 'straight',
    impact: { x: 183, y: 125 },
    first: car(0, 'left', 'parked', 'leaving_parking'),
    second: car(0, 'front_right', 'driving_straight'),
  }),
  junction: {
    usual: {
      layout: 'junction',
      impact: { x: 174, y: 140 },
      first: car(0, 'front', 'driving_straight'),
      second: car(270, 'left', 'from_right', 'driving_straight'),
    },
    mirrored: {
      layout: 'junction',
      impact: { x: 174, y: 184 },
      first: car(0, 'front', 'from_right', 'driving_straight'),
      second: car(90, 'right', 'driving_straight'),
    },
  },
  left_turn: {
    usual: {
      layout: 'junction',
      impact: { x: 122, y: 134 },
      first: car(315, 'front_right', 'turning_left'),
      second: car(180, 'front', 'driving_straight'),
    },
    mirrored: null,
  },
  roundabout: {
    usual: {
      layout: 'roundabout',
      impact: { x: 174, y: 183 },
      first: car(12, 'front_left', 'entering_roundabout'),
      second: car(74, 'right', 'in_roundabout'),
    },
    mirrored: null,
  },
  overtaking: onEitherSide({
    layout: 'straight',
    impact: { x: 163, y: 85 },
    first: car(16, 'right', 'overtaking'),
    second: car(0, 'front_left', 'driving_straight'),
  }),
  merging: {
    usual: {
      layout: 't_junction',
      impact: { x: 193, y: 144 },
      first: car(28, 'front_left', 'turning_right'),
      second: car(90, 'right', 'driving_straight'),
    },
    mirrored: {
      layout: 't_junction',
      impact: { x: 128, y: 100 },
      first: car(320, 'front_right', 'turning_left'),
      second: car(270, 'left', 'driving_straight'),
    },
  },
  oncoming: {
    usual: {
      layout: 'straight',
      impact: { x: 134, y: 135 },
      first: car(342, 'front_left', 'opposite_lane'),
      second: car(180, 'left', 'driving_straight'),
    },
    mirrored: null,
  },
};
