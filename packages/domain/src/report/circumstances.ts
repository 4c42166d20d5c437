/** The European accident statement's 17 situations, then two more so that everyone has one. */
export const CIRCUMSTANCES = [
  'parked',
  'leaving_parking',
  'entering_parking',
  'leaving_private_ground',
  'entering_private_ground',
  'entering_roundabout',
  'in_roundabout',
  'hit_rear',
  'other_lane',
  'changing_lanes',
  'overtaking',
  'turning_right',
  'turning_left',
  'reversing',
  'opposite_lane',
  'from_right',
  'missed_priority',
  'waiting_in_traffic',
  'driving_straight',
] as const;
export type Circumstance = (typeof CIRCUMSTANCES)[number];

/** What a driver can answer to a scenario's question about themselves. */
export const SCENARIO_ANSWERS = CIRCUMSTANCES;
export type ScenarioAnswer = (typeof SCENARIO_ANSWERS)[number];
