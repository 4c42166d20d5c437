import { SKETCH_SIZE, type CarPlacement } from '../report/placement.ts';
import { INK, WHITE } from './colours.ts';
import { circle, group, label, ORIGIN, path, turned, type Point, type Shape } from './drawing.ts';
import { movementOf, type Movement } from './movement.ts';
import { SIGN_RADIUS, statedSign } from './signs.ts';
import { halfSizeOf, struckSide, type SketchedCar } from './sketched-car.ts';
import { arrowAlong, leadingArrow, trailOf } from './trail.ts';

// Here the origin is the middle of the vehicle and its nose is up, in the units of the sketch.

const CLEAR_OF_BUMPER = 5;
/** From the middle of a lane to just past its kerb. */
const TO_ROADSIDE = 44;
const EDGE_MARGIN = { x: 28, y: 21 };

/** In Turkish for everyone, like the road signs, because both drivers agree to one picture. */
const TAGS: Partial<Record<Movement, string>> = {
  parked: 'P',
  door_open: 'P',
  pulling_out: 'P',
  reversing: 'R',
  standing: 'Duruyor',
};

/** What is drawn around a vehicle: how it moved, and the light or sign that its driver stated. */
export function markShapes(car: SketchedCar): Shape[] {
  return [...movementMarks(car), ...signMark(car)];
}

/** An arrow along the way that the vehicle came, and a tag if it was standing or reversing. */
function movementMarks({ account, placement, colours }: SketchedCar): Shape[] {
  const movement = movementOf(account);
  const bumper = halfSizeOf(account).y + CLEAR_OF_BUMPER;
  if (movement === 'ahead' && account.impactPoint === 'rear') {
    // The vehicle behind would cover an arrow there, so a short one leads the way instead.
    return [group({ x: 0, y: -bumper }, leadingArrow(colours.line))];
  }

  const trail = trailOf(movement, placement.heading);
  // A standing car has its tag at the end that was not hit, where the other car cannot cover it.
  const atNose =
    movement === 'reversing' || (trail.length === 0 && !account.impactPoint?.startsWith('front'));
  const rotation = atNose ? 180 : 0;
  const start = turned({ x: 0, y: bumper }, rotation);
  const arrow = group({ ...start, rotation }, arrowAlong(trail, colours.line));
  const text = TAGS[movement];
  if (!text) return [arrow];

  const tail = trail.at(-1) ?? ORIGIN;
  // A word that stays upright needs more room behind a vehicle that lies across the sketch.
  const clearance = 11 + Math.abs(turned({ x: tagReach(text) - 6, y: 0 }, placement.heading).y);
  const beyond = turned({ x: tail.x, y: bumper + tail.y + clearance }, rotation);
  const hasRoom = Math.abs(inSight(beyond, placement).y) > bumper + clearance - CLEAR_OF_BUMPER;
  const place = hasRoom ? beyond : { x: -struckSide(account) * TO_ROADSIDE, y: bumper / 2 };
  return [arrow, uprightInSight(place, placement, tag(text))];
}

function tagReach(text: string): number {
  return text.length === 1 ? 6 : 22;
}

function tag(text: string): Shape[] {
  const reach = tagReach(text);
  return [
    path(`M${-reach} -6 H${reach} V6 H${-reach} Z`, { fill: INK, stroke: INK, strokeWidth: 8 }),
    label(text, ORIGIN, text.length === 1 ? 15 : 12, WHITE),
  ];
}

/** It bears its driver's colour and letter, since two drivers may both say green. */
function signMark(car: SketchedCar): Shape[] {
  const { account, placement, letter, colours } = car;
  const sign = statedSign(account.circumstances);
  if (!sign) return [];
  const badge = { x: SIGN_RADIUS - 1, y: SIGN_RADIUS - 4 };
  return [
    uprightInSight(signPlace(car), placement, [
      circle(ORIGIN, SIGN_RADIUS, { fill: WHITE, stroke: colours.line, strokeWidth: 1.5 }),
      ...sign,
      circle(badge, 6.5, { fill: colours.fill }),
      label(letter, badge, 9.5, colours.onFill),
    ]),
  ];
}

/** At the roadside, to the right of the way that the vehicle came, unless the other one is there. */
function signPlace({ account, placement }: SketchedCar): Point {
  const movement = movementOf(account);
  const halfLength = halfSizeOf(account).y;
  const [near, far] = trailOf(movement, placement.heading).slice(-7);
  if (!near || !far || movement === 'overtaking') {
    return { x: -struckSide(account) * TO_ROADSIDE, y: -halfLength / 2 };
  }
  const bend = (Math.atan2(near.x - far.x, far.y - near.y) * 180) / Math.PI;
  const aside = turned({ x: TO_ROADSIDE, y: 0 }, bend);
  return { x: near.x + aside.x, y: halfLength + near.y + aside.y };
}

function uprightInSight(point: Point, placement: CarPlacement, shapes: Shape[]): Shape {
  return group({ ...inSight(point, placement), rotation: -placement.heading }, shapes);
}

/** The nearest point at which a mark is not cut off by the edge of the sketch. */
function inSight(point: Point, placement: CarPlacement): Point {
  const offset = turned(point, placement.heading);
  const held = (axis: 'x' | 'y'): number => {
    const margin = EDGE_MARGIN[axis];
    const wanted = placement[axis] + offset[axis];
    return Math.min(Math.max(wanted, margin), SKETCH_SIZE - margin) - placement[axis];
  };
  return turned({ x: held('x'), y: held('y') }, -placement.heading);
}
