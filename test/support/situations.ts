import type { Circumstance, RoadKind, ScenarioAnswer, ScenarioId } from '@tutanak/domain';

interface Situation {
  /** With the number that insurers know it by. */
  name: string;
  /** Driver A has its first car, and driver B its second. */
  picture: ScenarioId;
  answers: [a: ScenarioAnswer, b: ScenarioAnswer];
  road?: RoadKind;
  /** What a claims handler looks for. */
  decides: { A?: Circumstance[]; B?: Circumstance[] };
}

// prettier-ignore
export const SITUATIONS: Situation[] = [
  { name: '01A hit while standing at red', picture: 'rear_end', answers: ['braked_hard', 'waiting_at_red'],
    decides: { A: ['hit_rear'], B: ['waiting_at_red'] } },
  { name: '01B hit after a sudden stop', picture: 'rear_end', answers: ['moving', 'braked_hard'],
    decides: { A: ['hit_rear'], B: ['braked_hard'] } },
  { name: '01C the car ahead rolls back', picture: 'reversing', answers: ['rolled_back', 'waiting_in_traffic'],
    decides: { A: ['rolled_back'] } },
  { name: '02 junction with lights', picture: 'junction', answers: ['red_light', 'green_light'],
    decides: { A: ['red_light'], B: ['green_light'] } },
  { name: '04 both say green', picture: 'junction', answers: ['green_light', 'green_light'],
    decides: { A: ['green_light'], B: ['green_light'] } },
  { name: '05 an officer directs', picture: 'junction', answers: ['officer_stop', 'officer_go'],
    decides: { A: ['officer_stop'], B: ['officer_go'] } },
  { name: '06 side road into main road', picture: 'merging', answers: ['stop_sign', 'on_main_road'],
    decides: { A: ['from_side_road', 'stop_sign'], B: ['on_main_road'] } },
  { name: '07 one crosses the middle', picture: 'oncoming', answers: ['moving', 'braked_hard'], road: 'two_way',
    decides: { A: ['opposite_lane'], B: ['driving_straight'] } },
  { name: '09 hit while moving or slowing', picture: 'rear_end', answers: ['moving', 'slowing'],
    decides: { A: ['hit_rear'], B: ['slowing'] } },
  { name: '12 right turn from the wrong lane', picture: 'right_turn', answers: ['in_left_lane', 'in_right_lane'],
    decides: { A: ['turning_right', 'in_left_lane'], B: ['in_right_lane'] } },
  { name: '13 no light or sign', picture: 'junction', answers: ['no_light_or_sign', 'no_light_or_sign'],
    decides: { A: ['no_light_or_sign'], B: ['no_light_or_sign', 'from_right'] } },
  { name: '19 both cross the middle', picture: 'both_over_centre', answers: ['moving', 'moving'], road: 'two_way',
    decides: { A: ['opposite_lane'], B: ['opposite_lane'] } },
  { name: '22 overtaking', picture: 'overtaking', answers: ['overtaking_banned', 'moving'], road: 'two_way',
    decides: { A: ['overtaking', 'overtaking_banned'] } },
  { name: '25 out of private ground', picture: 'private_exit', answers: ['moving', 'braked_hard'],
    decides: { A: ['leaving_private_ground'] } },
  { name: '26 lane change', picture: 'lane_change', answers: ['signalling', 'moving'], road: 'divided',
    decides: { A: ['changing_lanes'], B: ['driving_straight'] } },
  { name: '27 a parked car is hit', picture: 'parked_car', answers: ['moving', 'parking_allowed'],
    decides: { A: ['hit_parked'], B: ['parked', 'parking_allowed'] } },
  { name: '32 crossing lanes in a roundabout', picture: 'roundabout_lanes', answers: ['signalling', 'in_right_lane'],
    decides: { A: ['in_roundabout', 'changing_lanes'], B: ['in_roundabout', 'in_right_lane'] } },
  { name: '33 entering a roundabout', picture: 'roundabout', answers: ['give_way_sign', 'no_light_or_sign'],
    decides: { A: ['entering_roundabout'], B: ['in_roundabout'] } },
  { name: '35 a door is opened', picture: 'door_opened', answers: ['parking_banned', 'moving'],
    decides: { A: ['opening_door'] } },
  { name: '46 a load falls off', picture: 'fallen_load', answers: ['moving', 'braked_hard'],
    decides: { A: ['load_fell'] } },
  { name: '47 U-turn', picture: 'u_turn', answers: ['signalling', 'moving'], road: 'two_way',
    decides: { A: ['u_turn'] } },
  { name: '48 wrong way', picture: 'wrong_way', answers: ['passed_no_entry', 'braked_hard'], road: 'one_way',
    decides: { A: ['against_one_way', 'passed_no_entry'] } },
];
