import type { PartySection } from '../report/party.ts';
import type { CarPlacement } from '../report/placement.ts';
import { INK, type CarColours } from './colours.ts';
import { impactSpot } from './damage-diagram.ts';
import { circle, group, label, ORIGIN, path, type Point, type Shape } from './drawing.ts';
import { movementOf } from './movement.ts';
import { OUTLINE_LENGTH, outlineOf } from './outlines.ts';

// Here the origin is the middle of the vehicle and its nose is up, in the units of the sketch.

/** As much of a driver's section as decides how their vehicle is drawn. */
type CarAccount = Pick<PartySection, 'scenario' | 'circumstances' | 'impactPoint' | 'vehicleKind'>;

export interface SketchedCar {
  account: CarAccount;
  placement: CarPlacement;
  letter: string;
  colours: CarColours;
}

const DOOR_REACH = 22;
/** How far behind the vehicle the far edge of its fallen load lies. */
const LOAD_REACH = 58;

/** From the middle of the vehicle to its side, and to either end. */
export function halfSizeOf({ vehicleKind }: Pick<CarAccount, 'vehicleKind'>): Point {
  const { halfWidth, scale } = outlineOf(vehicleKind);
  return { x: halfWidth * scale, y: (OUTLINE_LENGTH / 2) * scale };
}

/** Where the other vehicle met it: its open door, its fallen load, or the point that its driver marked. */
export function contactOn(account: CarAccount): Point | null {
  if (!account.impactPoint) return null;
  const half = halfSizeOf(account);
  const movement = movementOf(account);
  if (movement === 'door_open') return { x: (half.x + DOOR_REACH) * struckSide(account), y: 0 };
  if (movement === 'shedding_load') return { x: 0, y: half.y + LOAD_REACH };
  const { x, y } = impactSpot(account.impactPoint, account.vehicleKind);
  const { scale } = outlineOf(account.vehicleKind);
  return { x: x * scale, y: y * scale };
}

/** 1 for the right, and otherwise -1. */
export function struckSide({ impactPoint }: CarAccount): 1 | -1 {
  return impactPoint?.endsWith('right') ? 1 : -1;
}

export function bodyShapes({ account, placement, letter, colours }: SketchedCar): Shape[] {
  const { scale, shapes } = outlineOf(account.vehicleKind);
  const movement = movementOf(account);
  // Printed small, a vehicle's two ends look alike without it.
  const noseMark = `M0 ${7 - halfSizeOf(account).y} l5 7 h-10 Z`;
  return [
    ...(movement === 'door_open' ? openDoor(account, colours) : []),
    ...(movement === 'shedding_load' ? [fallenLoad(account, colours)] : []),
    group({ ...ORIGIN, scale }, shapes(colours.fill)),
    path(noseMark, { fill: colours.onFill }),
    group({ x: letterShift(account), y: 4.5, rotation: -placement.heading }, [
      // A motorcycle is narrower than its letter.
      circle(ORIGIN, 8.5, { fill: colours.fill }),
      label(letter, ORIGIN, 16, colours.onFill),
    ]),
  ];
}

/** Keeps the letter of a narrow vehicle clear of a star on its side. */
function letterShift(account: CarAccount): number {
  const hitOnSide = account.impactPoint === 'left' || account.impactPoint === 'right';
  return hitOnSide ? Math.min(halfSizeOf(account).x - 14, 0) * struckSide(account) : 0;
}

function openDoor(account: CarAccount, { fill }: CarColours): Shape[] {
  const side = struckSide(account);
  const door = `M${halfSizeOf(account).x * side} -13 l${DOOR_REACH * side} 13`;
  return [
    path(`${door} q${-7 * side} 12 ${-DOOR_REACH * side} 12 Z`, { fill, opacity: 0.3 }),
    path(door, { stroke: INK, strokeWidth: 5.4 }),
    path(door, { stroke: fill, strokeWidth: 3.6 }),
  ];
}

function fallenLoad(account: CarAccount, { fill }: CarColours): Shape {
  return group({ x: 0, y: halfSizeOf(account).y + LOAD_REACH - 12, rotation: 18 }, [
    path('M-9 -9 H9 V9 H-9 Z', { fill, stroke: INK, strokeWidth: 1.2 }),
    path('M-9 -9 L9 9 M9 -9 L-9 9', { stroke: INK, strokeWidth: 1 }),
  ]);
}
