import type { PartySection } from '../report/party.ts';
import type { CarPlacement } from '../report/placement.ts';
import { carShapes, DAMAGE, IMPACT_SPOTS, INK, type CarColours } from './car.ts';
import { group, path, turned, type Point, type Shape } from './drawing.ts';
import { movementOf, type Movement } from './movement.ts';
import { arrowAlong, trailOf } from './trail.ts';

/** As much of a driver's section as decides how their car is drawn. */
export type CarAccount = Pick<PartySection, 'scenario' | 'circumstances' | 'impactPoint'>;

export interface SketchedCar {
  account: CarAccount;
  placement: CarPlacement;
  label: string;
  colours: CarColours;
}

// Here the origin is the middle of the car and its nose is up, in the units of the sketch.
const ORIGIN = { x: 0, y: 0 };
const SCALE = 0.36;
const CLEAR_OF_BUMPER = 37;
// Printed small, a car's two ends look alike without it.
const NOSE_MARK = 'M0 -25.5 L5.5 -18.5 H-5.5 Z';

// In the units of `carShapes`, for a door on the right.
const DOOR = { hinge: { x: 40, y: -36 }, edge: { x: 102, y: -2 } };

/** Signs that need no translation. */
const SIGNS: Partial<Record<Movement, string>> = {
  parked: 'P',
  door_open: 'P',
  pulling_out: 'P',
  reversing: 'R',
  waiting: '0 km/h',
};

/** Where the car was touched: an open door's edge, or else the point that its driver marked. */
export function contactOn(account: CarAccount): Point | null {
  if (!account.impactPoint) return null;
  const { x, y } =
    movementOf(account) === 'door_open'
      ? { x: DOOR.edge.x * doorSide(account), y: DOOR.edge.y }
      : IMPACT_SPOTS[account.impactPoint];
  return { x: x * SCALE, y: y * SCALE };
}

export function bodyShapes({ account, placement, label, colours }: SketchedCar): Shape[] {
  const door = movementOf(account) === 'door_open' ? openDoor(doorSide(account), colours) : [];
  return [
    group({ ...ORIGIN, scale: SCALE }, [...door, ...carShapes(colours.fill)]),
    path(NOSE_MARK, { fill: colours.onFill }),
    group({ x: 0, y: 4.5, rotation: -placement.heading }, [
      { kind: 'label', ...ORIGIN, text: label, size: 17, fill: colours.onFill },
    ]),
  ];
}

/** An arrow along the way that the car came, and a sign if it was standing or reversing. */
export function movementShapes({ account, placement, colours }: SketchedCar): Shape[] {
  const movement = movementOf(account);
  const trail = trailOf(movement, placement.heading);
  // A standing car has its sign at the end that was not hit, where the other car cannot cover it.
  const atNose =
    movement === 'reversing' || (trail.length === 0 && !account.impactPoint?.startsWith('front'));
  const rotation = atNose ? 180 : 0;

  const text = SIGNS[movement];
  const tail = trail.at(-1) ?? ORIGIN;
  const signPlace = { x: tail.x, y: tail.y + 11, rotation: -rotation - placement.heading };
  return [
    group({ ...turned({ x: 0, y: CLEAR_OF_BUMPER }, rotation), rotation }, [
      ...arrowAlong(trail, colours.line),
      ...(text ? [group(signPlace, sign(text))] : []),
    ]),
  ];
}

export function impactStar(at: Point): Shape {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const { x, y } = turned({ x: 0, y: index % 2 === 0 ? 8.5 : 4.2 }, index * 22.5);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const paint = { fill: DAMAGE, stroke: '#FFFFFF', strokeWidth: 0.8 };
  return group(at, [path(`M${corners.join(' L')} Z`, paint)]);
}

function doorSide({ impactPoint }: CarAccount): 1 | -1 {
  return impactPoint?.endsWith('right') ? 1 : -1;
}

function openDoor(side: 1 | -1, { fill }: CarColours): Shape[] {
  const { hinge, edge } = DOOR;
  const door = `M${hinge.x * side} ${hinge.y} L${edge.x * side} ${edge.y}`;
  const swing = `${door} Q${82 * side} 34 ${hinge.x * side} 34 Z`;
  return [
    path(swing, { fill, opacity: 0.3 }),
    path(door, { stroke: INK, strokeWidth: 15 }),
    path(door, { stroke: fill, strokeWidth: 10 }),
  ];
}

function sign(text: string): Shape[] {
  const isLetter = text.length === 1;
  const reach = isLetter ? 6 : 21;
  return [
    path(`M${-reach} -6 H${reach} V6 H${-reach} Z`, { fill: INK, stroke: INK, strokeWidth: 8 }),
    { kind: 'label', ...ORIGIN, text, size: isLetter ? 15 : 12, fill: '#FFFFFF' },
  ];
}
