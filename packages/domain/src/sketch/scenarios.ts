import type { Question } from '../report/circumstances.ts';
import {
  ROAD_KINDS,
  type RoadKind,
  type ScenarioCar,
  type ScenarioId,
} from '../report/placement.ts';
import { car, onEitherSide, type Stagings } from './staging.ts';

interface Scenario extends Stagings {
  asks: Record<ScenarioCar, Question>;
  /** The kinds of road that driver A chooses from. Left out where it decides nothing. */
  roads?: readonly RoadKind[];
}

/** As the pictures are offered, the usual ones first. */
export const SCENARIO_GROUPS = [
  {
    name: 'usual',
    ids: ['rear_end', 'junction', 'lane_change', 'parked_car', 'reversing', 'merging'],
  },
  { name: 'turns', ids: ['left_turn', 'right_turn', 'roundabout', 'roundabout_lanes'] },
  { name: 'parking', ids: ['leaving_parking', 'car_park', 'door_opened', 'private_exit'] },
  {
    name: 'road',
    ids: ['overtaking', 'u_turn', 'oncoming', 'both_over_centre', 'wrong_way', 'fallen_load'],
  },
] as const satisfies { name: string; ids: ScenarioId[] }[];

const BETWEEN_RIGHT_HAND_LANES = 198;

export const SCENARIOS: Record<ScenarioId, Scenario> = {
  rear_end: {
    asks: { first: 'braking', second: 'pace' },
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 174, y: 135 },
      first: car(0, 'front', 'hit_rear'),
      second: car(0, 'rear'),
    }),
  },
  parked_car: {
    asks: { first: 'braking', second: 'parking' },
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 203, y: 125 },
      first: car(14, 'front_right', 'hit_parked'),
      second: car(0, 'left', 'parked'),
    }),
  },
  reversing: {
    asks: { first: 'backwards', second: 'pace' },
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 174, y: 165 },
      first: car(0, 'rear', 'reversing'),
      second: car(0, 'front'),
    }),
  },
  lane_change: {
    asks: { first: 'signal', second: 'braking' },
    roads: ROAD_KINDS,
    ...onEitherSide(
      {
        layout: 'wide_road',
        impact: { x: 209, y: 115 },
        first: car(20, 'front_right', 'changing_lanes'),
        second: car(0, 'left', 'driving_straight', 'other_lane'),
      },
      BETWEEN_RIGHT_HAND_LANES,
    ),
  },
  leaving_parking: {
    asks: { first: 'signal', second: 'braking' },
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 185, y: 110 },
      first: car(343, 'front_left', 'pulling_out'),
      second: car(0, 'right', 'driving_straight'),
    }),
  },
  car_park: {
    asks: { first: 'manoeuvre', second: 'braking' },
    ...onEitherSide({
      layout: 'car_park',
      impact: { x: 164, y: 150 },
      first: car(90, 'rear', 'reversing', 'pulling_out'),
      second: car(0, 'right', 'driving_straight'),
    }),
  },
  door_opened: {
    asks: { first: 'parking', second: 'braking' },
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 183, y: 125 },
      first: car(0, 'left', 'parked', 'opening_door'),
      second: car(0, 'front_right', 'driving_straight'),
    }),
  },
  private_exit: {
    asks: { first: 'manoeuvre', second: 'braking' },
    usual: {
      layout: 'driveway',
      impact: { x: 186, y: 150 },
      first: car(270, 'front', 'leaving_private_ground'),
      second: car(0, 'right', 'driving_straight'),
    },
  },
  junction: {
    asks: { first: 'junction', second: 'junction' },
    usual: {
      layout: 'junction',
      impact: { x: 174, y: 140 },
      first: car(0, 'front', 'driving_straight'),
      second: car(270, 'left', 'driving_straight', 'from_right'),
    },
    mirrored: {
      layout: 'junction',
      impact: { x: 174, y: 184 },
      first: car(0, 'front', 'driving_straight', 'from_right'),
      second: car(90, 'right', 'driving_straight'),
    },
  },
  left_turn: {
    asks: { first: 'junction', second: 'junction' },
    usual: {
      layout: 'junction',
      impact: { x: 122, y: 134 },
      first: car(315, 'front_right', 'turning_left'),
      second: car(180, 'front', 'driving_straight'),
    },
  },
  right_turn: {
    asks: { first: 'turn', second: 'lane' },
    usual: {
      layout: 'wide_junction',
      impact: { x: 215, y: 140 },
      first: car(28, 'front_right', 'turning_right'),
      second: car(0, 'left', 'driving_straight'),
    },
  },
  merging: {
    asks: { first: 'junction', second: 'junction' },
    usual: {
      layout: 't_junction',
      impact: { x: 193, y: 144 },
      first: car(28, 'front_left', 'turning_right', 'from_side_road'),
      second: car(90, 'right', 'driving_straight'),
    },
    mirrored: {
      layout: 't_junction',
      impact: { x: 128, y: 100 },
      first: car(320, 'front_right', 'turning_left', 'from_side_road'),
      second: car(270, 'left', 'driving_straight'),
    },
  },
  roundabout: {
    asks: { first: 'junction', second: 'junction' },
    usual: {
      layout: 'roundabout',
      impact: { x: 174, y: 183 },
      first: car(12, 'front_left', 'entering_roundabout'),
      second: car(74, 'right', 'in_roundabout'),
    },
  },
  roundabout_lanes: {
    asks: { first: 'signal', second: 'lane' },
    usual: {
      layout: 'wide_roundabout',
      impact: { x: 170, y: 238 },
      first: car(104, 'front_right', 'changing_lanes', 'in_roundabout'),
      second: car(80, 'left', 'in_roundabout'),
    },
    mirrored: {
      layout: 'wide_roundabout',
      impact: { x: 166, y: 224 },
      first: car(72, 'front_left', 'changing_lanes', 'in_roundabout'),
      second: car(86, 'right', 'in_roundabout'),
    },
  },
  overtaking: {
    asks: { first: 'overtaking', second: 'braking' },
    roads: ROAD_KINDS,
    ...onEitherSide({
      layout: 'straight',
      impact: { x: 163, y: 85 },
      first: car(16, 'right', 'overtaking'),
      second: car(0, 'front_left', 'driving_straight'),
    }),
  },
  u_turn: {
    asks: { first: 'signal', second: 'braking' },
    roads: ['two_way', 'divided'],
    usual: {
      layout: 'wide_road',
      impact: { x: 92, y: 167 },
      first: car(215, 'front_right', 'u_turn'),
      second: car(180, 'left', 'driving_straight'),
    },
  },
  oncoming: {
    asks: { first: 'braking', second: 'braking' },
    roads: ['two_way'],
    usual: {
      layout: 'straight',
      impact: { x: 134, y: 135 },
      first: car(342, 'front_left', 'opposite_lane'),
      second: car(180, 'left', 'driving_straight'),
    },
  },
  both_over_centre: {
    asks: { first: 'braking', second: 'braking' },
    roads: ['two_way'],
    usual: {
      layout: 'straight',
      impact: { x: 150, y: 145 },
      first: car(345, 'front', 'opposite_lane'),
      second: car(165, 'front', 'opposite_lane'),
    },
  },
  wrong_way: {
    asks: { first: 'entry', second: 'braking' },
    roads: ['one_way'],
    usual: {
      layout: 'straight',
      impact: { x: 174, y: 150 },
      first: car(180, 'front', 'against_one_way'),
      second: car(0, 'front', 'driving_straight'),
    },
  },
  fallen_load: {
    asks: { first: 'braking', second: 'braking' },
    usual: {
      layout: 'straight',
      impact: { x: 174, y: 170 },
      first: car(0, 'rear', 'load_fell'),
      second: car(0, 'front', 'driving_straight'),
    },
  },
};
