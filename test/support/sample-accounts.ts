import {
  BLANK_SECTION,
  redraft,
  type ScenarioAnswer,
  type ScenarioCar,
  type ScenarioId,
  type VehicleKind,
} from '@tutanak/domain';

/** The parts of a section that a picture and an answer fill in. */
export function accountOf(
  id: ScenarioId,
  car: ScenarioCar,
  answer: ScenarioAnswer = 'unsure',
  { mirrored = false, vehicleKind = null as VehicleKind | null } = {},
) {
  return redraft({ ...BLANK_SECTION, vehicleKind }, { choice: { id, car, mirrored }, answer });
}

/** What the rear-end picture drafts for each driver, when B ran into A. */
export const ACCOUNT_A = accountOf('rear_end', 'second', 'waiting_in_traffic');
export const ACCOUNT_B = accountOf('rear_end', 'first');
