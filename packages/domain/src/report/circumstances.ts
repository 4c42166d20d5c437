/** The neutral facts that a driver is offered. docs/what-happened.md says how to read each. */
// prettier-ignore
export const CIRCUMSTANCE_GROUPS = [
  {
    name: 'pace',
    facts: [
      'waiting_at_red', 'waiting_in_traffic', 'had_stopped', 'moving', 'slowing', 'braked_hard',
      'hit_rear', 'reversing', 'rolled_back', 'load_fell',
    ],
  },
  {
    name: 'lanes',
    facts: [
      'driving_straight', 'other_lane', 'in_right_lane', 'in_left_lane', 'changing_lanes',
      'overtaking', 'overtaking_allowed', 'overtaking_banned', 'opposite_lane', 'against_one_way',
      'passed_no_entry', 'entry_unsigned',
    ],
  },
  {
    name: 'turns',
    facts: [
      'turning_right', 'turned_wide', 'turning_left', 'u_turn', 'signalling', 'not_signalling',
      'from_right', 'from_side_road', 'entering_roundabout', 'in_roundabout',
    ],
  },
  {
    name: 'signs',
    facts: [
      'green_light', 'amber_light', 'red_light', 'stop_sign', 'give_way_sign', 'on_main_road',
      'no_light_or_sign', 'officer_go', 'officer_stop',
    ],
  },
  {
    name: 'parking',
    facts: [
      'parked', 'parking_allowed', 'parking_banned', 'stopping_banned', 'opening_door',
      'pulling_out', 'entering_parking', 'hit_parked', 'leaving_private_ground',
      'entering_private_ground',
    ],
  },
] as const;

/** Each lumps two facts together. They are shown where they are ticked, but no longer offered. */
const RETIRED = ['leaving_parking', 'missed_priority'] as const;

export const CIRCUMSTANCES = [...CIRCUMSTANCE_GROUPS.flatMap(({ facts }) => facts), ...RETIRED];
export type Circumstance = (typeof CIRCUMSTANCES)[number];

/** What a driver may be asked about themselves after the picture. Each answer is a circumstance. */
// prettier-ignore
export const QUESTIONS = {
  pace: ['waiting_at_red', 'waiting_in_traffic', 'moving', 'slowing', 'braked_hard'],
  braking: ['moving', 'slowing', 'braked_hard'],
  manoeuvre: ['moving', 'had_stopped'],
  backwards: ['reversing', 'rolled_back'],
  junction: [
    'green_light', 'amber_light', 'red_light', 'stop_sign', 'give_way_sign', 'on_main_road',
    'no_light_or_sign', 'officer_go', 'officer_stop',
  ],
  lane: ['in_right_lane', 'in_left_lane'],
  turn: ['in_right_lane', 'in_left_lane', 'turned_wide'],
  signal: ['signalling', 'not_signalling'],
  overtaking: ['overtaking_allowed', 'overtaking_banned'],
  entry: ['passed_no_entry', 'entry_unsigned'],
  parking: ['parking_allowed', 'parking_banned', 'stopping_banned'],
} as const satisfies Record<string, Circumstance[]>;
export type Question = keyof typeof QUESTIONS;
export type StatedAnswer = { [Each in Question]: (typeof QUESTIONS)[Each][number] }[Question];

/** Every question also takes `unsure`, which states nothing. */
export type ScenarioAnswer = StatedAnswer | 'unsure';
export const SCENARIO_ANSWERS: ScenarioAnswer[] = [
  ...new Set(Object.values(QUESTIONS).flat()),
  'unsure',
];
