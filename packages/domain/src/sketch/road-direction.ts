import type { RoadKind, RoadLayout } from '../report/placement.ts';
import { group, path, type Shape } from './drawing.ts';
import { ASPHALT, KERB, MARKING, VERGE } from './road-paint.ts';

const ARROW = path('M0 13 V-13 m-6 8 l6 -8 l6 8', { ...MARKING, strokeWidth: 3 });

/** Arrows along the lanes that run down and up the sketch, given by their middles. */
function arrows(down: number[], up: number[]): Shape[] {
  return [24, 141, 258].flatMap((y) => [
    ...down.map((x) => group({ x, y, rotation: 180 }, [ARROW])),
    ...up.map((x) => group({ x, y }, [ARROW])),
  ]);
}

function median(left: number, right: number): Shape {
  return path(`M${left} -2 H${right} V302 H${left} Z`, { fill: VERGE, ...KERB });
}

const TWO_LANES: Record<RoadKind, Shape[]> = {
  two_way: arrows([126], [174]),
  one_way: arrows([], [126, 174]),
  divided: [
    path('M0 0 H46 V300 H0 Z', { fill: ASPHALT }),
    median(46, 62),
    ...arrows([22], [126, 174]),
  ],
};

const FOUR_LANES: Record<RoadKind, Shape[]> = {
  two_way: arrows([78, 126], [174, 222]),
  one_way: arrows([], [78, 126, 174, 222]),
  divided: [median(138, 150), ...arrows([78, 120], [174, 222])],
};

const DIRECTIONS: Partial<Record<RoadLayout, Record<RoadKind, Shape[]>>> = {
  straight: TWO_LANES,
  driveway: TWO_LANES,
  wide_road: FOUR_LANES,
};

/** Whether the layout is one road, of which it can be said which way it runs. */
export function showsDirection(layout: RoadLayout): boolean {
  return layout in DIRECTIONS;
}

/** Nothing, unless driver A has stated the road. */
export function directionShapes(layout: RoadLayout, road: RoadKind | null): Shape[] {
  return (road && DIRECTIONS[layout]?.[road]) ?? [];
}
