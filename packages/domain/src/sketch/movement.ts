import type { Circumstance } from '../report/circumstances.ts';
import type { PartySection } from '../report/party.ts';

export type Movement =
  | 'door_open'
  | 'parked'
  | 'standing'
  | 'reversing'
  | 'u_turn'
  | 'turning_left'
  | 'turning_right'
  | 'overtaking'
  | 'pulling_out'
  | 'shedding_load'
  | 'circling'
  | 'veering'
  | 'ahead'
  | 'unstated';

/** The first row that the driver has ticked decides, so a car that waits to turn is standing. */
const MOVEMENTS: [Circumstance, Movement][] = [
  ['opening_door', 'door_open'],
  ['rolled_back', 'reversing'],
  ['had_stopped', 'standing'],
  ['reversing', 'reversing'],
  ['pulling_out', 'pulling_out'],
  ['parked', 'parked'],
  ['waiting_at_red', 'standing'],
  ['waiting_in_traffic', 'standing'],
  ['load_fell', 'shedding_load'],
  ['u_turn', 'u_turn'],
  ['turning_left', 'turning_left'],
  ['turning_right', 'turning_right'],
  ['overtaking', 'overtaking'],
  ['leaving_parking', 'pulling_out'],
  ['in_roundabout', 'circling'],
  ['entering_roundabout', 'veering'],
  ['entering_parking', 'veering'],
  ['leaving_private_ground', 'veering'],
  ['changing_lanes', 'veering'],
  ['opposite_lane', 'veering'],
];

/** These say that the vehicle was moving, though not that it turned. A sign or a lane does not. */
// prettier-ignore
const GOING_AHEAD: Circumstance[] = [
  'moving', 'slowing', 'braked_hard', 'driving_straight', 'other_lane', 'hit_rear', 'hit_parked',
  'from_right', 'from_side_road', 'against_one_way', 'entering_private_ground', 'missed_priority',
];

type Told = Pick<PartySection, 'scenario' | 'circumstances'>;

/** Read from the circumstances, so that the sketch can never say something else than they do. */
export function movementOf(section: Told): Movement {
  if (retiredTickMeansDoor(section)) return 'door_open';
  const isTicked = (circumstance: Circumstance): boolean =>
    section.circumstances.includes(circumstance);
  const stated = MOVEMENTS.find(([circumstance]) => isTicked(circumstance));
  return stated?.[1] ?? (GOING_AHEAD.some(isTicked) ? 'ahead' : 'unstated');
}

/** `leaving_parking` covers both pulling out and opening a door. A car still parked did the second. */
function retiredTickMeansDoor({ scenario, circumstances }: Told): boolean {
  if (!circumstances.includes('leaving_parking')) return false;
  if (scenario?.id === 'leaving_parking' || scenario?.id === 'car_park') return false;
  return scenario?.id === 'door_opened' || circumstances.includes('parked');
}
