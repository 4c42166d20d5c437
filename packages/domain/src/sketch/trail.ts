import { group, path, turned, type Point, type Shape } from './drawing.ts';
import type { Movement } from './movement.ts';

/** A stretch of the way that a car came, over which it turned clockwise by `bend` degrees. */
type Leg = { length: number; bend: number };

const LENGTH = 52;
const STEP = 4;
const ARROWHEAD = 'M0 0 L8 14 L-8 14 Z';
const STEPS_UNDER_ARROWHEAD = 3;

/** Last leg first. Roads run along the sketch's axes, so that is how a car that turned set out. */
function legsOf(movement: Movement, heading: number): Leg[] {
  const offAxis = heading - 90 * Math.round(heading / 90);
  switch (movement) {
    case 'unstated':
    case 'parked':
    case 'standing':
    case 'door_open':
      return [];
    case 'ahead':
      return [{ length: LENGTH, bend: 0 }];
    case 'reversing':
    case 'shedding_load':
      return [{ length: 28, bend: 0 }];
    case 'u_turn':
      return [
        { length: 56, bend: (heading % 90) - 180 },
        { length: 44, bend: 0 },
      ];
    case 'turning_left':
      return [{ length: LENGTH, bend: (heading % 90) - 90 }];
    case 'turning_right':
      return [{ length: LENGTH, bend: heading % 90 || 90 }];
    case 'circling':
      return [{ length: LENGTH, bend: -70 }];
    case 'veering':
      return [
        { length: 28, bend: offAxis },
        { length: 28, bend: 0 },
      ];
    case 'pulling_out':
      return [{ length: LENGTH, bend: offAxis }];
    case 'overtaking': {
      const swerve = offAxis < 0 ? -55 : 55;
      return [
        { length: 48, bend: offAxis },
        { length: 48, bend: swerve },
        { length: 48, bend: -swerve },
      ];
    }
  }
}

/** The way that a car came, traced backwards from the origin, where it arrives going up. */
export function trailOf(movement: Movement, heading: number): Point[] {
  const points: Point[] = [];
  let point = { x: 0, y: 0 };
  let direction = 0;
  for (const { length, bend } of legsOf(movement, heading)) {
    for (let travelled = 0; travelled < length; travelled += STEP) {
      const step = turned({ x: 0, y: STEP }, direction);
      point = { x: point.x + step.x, y: point.y + step.y };
      points.push(point);
      direction -= (bend * STEP) / length;
    }
  }
  return points;
}

export function arrowAlong(trail: Point[], colour: string): Shape[] {
  const shaft = trail.slice(STEPS_UNDER_ARROWHEAD - 1);
  const [neck] = shaft;
  if (!neck) return [];
  const line = shaft.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' L');
  const rotation = Math.round((Math.atan2(-neck.x, neck.y) * 180) / Math.PI);
  return [
    path(`M${line}`, { stroke: colour, strokeWidth: 4.5 }),
    group({ x: 0, y: 0, rotation }, [path(ARROWHEAD, { fill: colour })]),
  ];
}

/** A short arrow that sets out upwards from the origin. */
export function leadingArrow(colour: string): Shape[] {
  return [
    path('M0 0 V-12', { stroke: colour, strokeWidth: 4.5 }),
    group({ x: 0, y: -24 }, [path(ARROWHEAD, { fill: colour })]),
  ];
}
