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

/** Read from the circumstances, so that the sketch can never say something else than they do. */
export function movementOf({
  scenario,
  circumstances,
}: Pick<PartySection, 'scenario' | 'circumstances'>): Movement {
  if (circumstances.length === 0) return 'unstated';
  // This retired box covers both leaving a parking place and opening a door.
  const stayedParked = scenario?.id === 'door_opened' || circumstances.includes('parked');
  if (circumstances.includes('leaving_parking') && stayedParked) return 'door_open';
  return MOVEMENTS.find(([circumstance]) => circumstances.includes(circumstance))?.[1] ?? 'ahead';
}
