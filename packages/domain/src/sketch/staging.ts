import type { Circumstance } from '../report/circumstances.ts';
import type { ImpactPoint } from '../report/party.ts';
import { SKETCH_SIZE, type RoadLayout, type ScenarioCar } from '../report/placement.ts';
import type { Point } from './drawing.ts';

interface StagedCar {
  heading: number;
  impactPoint: ImpactPoint;
  /** Only what the picture itself shows. Anything more is asked. */
  circumstances: Circumstance[];
}

/** Each car is put where its own point of impact lies on `impact`, so the two always touch. */
export interface Staging extends Record<ScenarioCar, StagedCar> {
  layout: RoadLayout;
  impact: Point;
}

export interface Stagings {
  usual: Staging;
  /** The same accident from the other side. Left out where that would be driving on the left. */
  mirrored?: Staging;
}

const ACROSS_THE_CAR: Partial<Record<ImpactPoint, ImpactPoint>> = {
  front_left: 'front_right',
  front_right: 'front_left',
  left: 'right',
  right: 'left',
  rear_left: 'rear_right',
  rear_right: 'rear_left',
};

export function car(
  heading: number,
  impactPoint: ImpactPoint,
  ...circumstances: Circumstance[]
): StagedCar {
  return { heading, impactPoint, circumstances };
}

/** Where both cars face the same traffic, the picture can be flipped about the line at `axis`. */
export function onEitherSide(usual: Staging, axis = SKETCH_SIZE / 2): Stagings {
  const flip = ({ heading, impactPoint, circumstances }: StagedCar): StagedCar =>
    car((360 - heading) % 360, ACROSS_THE_CAR[impactPoint] ?? impactPoint, ...circumstances);
  const impact = { x: 2 * axis - usual.impact.x, y: usual.impact.y };
  return {
    usual,
    mirrored: { ...usual, impact, first: flip(usual.first), second: flip(usual.second) },
  };
}
