import { DAMAGE, WHITE } from './colours.ts';
import { group, path, turned, type Point, type Shape } from './drawing.ts';
import { contactOn, type SketchedCar } from './sketched-car.ts';

/** Half a car's length, so that "left side" still meets the other driver's "front right". */
const SAME_IMPACT_WITHIN = 34;

/** One point where the drivers agree, and each driver's own where they do not. */
export function impactsOf(cars: SketchedCar[]): Point[] {
  const points = cars.flatMap(({ account, placement }) => {
    const contact = contactOn(account);
    if (!contact) return [];
    const { x, y } = turned(contact, placement.heading);
    return [{ x: placement.x + x, y: placement.y + y }];
  });
  const [one, other] = points;
  if (!one || !other) return points;
  const meet = Math.hypot(one.x - other.x, one.y - other.y) <= SAME_IMPACT_WITHIN;
  return meet ? [{ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 }] : points;
}

export function impactStar(at: Point): Shape {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const { x, y } = turned({ x: 0, y: index % 2 === 0 ? 8.5 : 4.2 }, index * 22.5);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const paint = { fill: DAMAGE, stroke: WHITE, strokeWidth: 0.8 };
  return group(at, [path(`M${corners.join(' L')} Z`, paint)]);
}
