import type { Circumstance } from '../report/circumstances.ts';
import type { PartySection } from '../report/party.ts';

export type Movement =
  | 'door_open'
  | 'reversing'
  | 'turning_left'
  | 'turning_right'
  | 'overtaking'
  | 'pulling_out'
  | 'circling'
  | 'veering'
  | 'ahead'
  | 'parked'
  | 'waiting';

/** The first row that the driver has ticked decides. */
const MOVEMENTS: [Circumstance, Movement][] = [
  ['reversing', 'reversing'],
  ['turning_left', 'turning_left'],
  ['turning_right', 'turning_right'],
  ['overtaking', 'overtaking'],
  ['leaving_parking', 'pulling_out'],
  ['parked', 'parked'],
  ['waiting_in_traffic', 'waiting'],
  ['in_roundabout', 'circling'],
  ['entering_roundabout', 'veering'],
  ['entering_parking', 'veering'],
  ['changing_lanes', 'veering'],
  ['opposite_lane', 'veering'],
];

/** Read from the circumstances, so that the sketch can never say something else than they do. */
export function movementOf({
  scenario,
  circumstances,
}: Pick<PartySection, 'scenario' | 'circumstances'>): Movement {
  // One box covers both leaving a parking place and opening a door. The scenario tells which.
  if (scenario?.id === 'door_opened' && circumstances.includes('leaving_parking')) {
    return 'door_open';
  }
  return MOVEMENTS.find(([circumstance]) => circumstances.includes(circumstance))?.[1] ?? 'ahead';
}
