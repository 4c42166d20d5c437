import type { RoadLayout } from '../report/placement.ts';
import { circle, group, path, type Shape } from './drawing.ts';
import { ASPHALT, KERB, KERBSIDE, MARKING, PAVING, VERGE } from './road-paint.ts';

// Lanes are 48 wide. No layout has a stop line, a sign or a light: a claims handler would read
// priority into it, so those are drawn only where a driver has stated them.

const WHOLE_SKETCH = 'M0 0 H300 V300 H0 Z';

function laneMarks(d: string): Shape {
  return path(d, { ...MARKING, dash: [14, 13] });
}

/** Ground beside the road: a kerb, closed off through the corners of the sketch behind it. */
function verge(kerb: string, corners: string): Shape[] {
  return [path(`${kerb} ${corners} Z`, { fill: VERGE }), path(kerb, KERB)];
}

const ISLAND = { x: 150, y: 112 };
const ANTICLOCKWISE_ARROW = 'M14 -59 Q0 -63 -14 -59 M-8 -66 L-14 -59 L-6 -55';

const BAY_LINES = [3, 45, 87, 129, 171, 213, 255, 297].map((y) => `M28 ${y} H108 M192 ${y} H272`);

const BUILDING = [
  path('M226 46 H288 V106 H226 Z', { fill: '#DDB9A5', ...KERB }),
  path('M226 76 H288 V106 H226 Z', { fill: '#CFA48C', ...KERB }),
];

const MIDDLE = { x: 150, y: 150 };

/** One corner and one arm of the two-lane roundabout, around the origin. */
const ROUNDABOUT_QUARTER = [
  ...verge('M48 -150 V-132 Q48 -118 60 -111 A126 126 0 0 1 111 -60 Q118 -48 132 -48 H150', 'V-150'),
  laneMarks('M0 -134 V-150'),
];

const ROADS: Record<RoadLayout, Shape[]> = {
  straight: [
    path('M62 0 H102 V300 H62 Z M198 0 H238 V300 H198 Z', { fill: KERBSIDE }),
    ...verge('M62 0 V300', 'H0 V0'),
    ...verge('M238 0 V300', 'H300 V0'),
    path('M102 0 V300 M198 0 V300', { ...MARKING, strokeWidth: 1.5 }),
    laneMarks('M150 8 V300'),
  ],
  junction: [
    ...verge('M102 0 V76 Q102 102 76 102 H0', 'V0'),
    ...verge('M198 0 V76 Q198 102 224 102 H300', 'V0'),
    ...verge('M102 300 V224 Q102 198 76 198 H0', 'V300'),
    ...verge('M198 300 V224 Q198 198 224 198 H300', 'V300'),
    laneMarks('M150 96 V0 M150 204 V300 M96 150 H0 M204 150 H300'),
  ],
  wide_road: [
    ...verge('M54 0 V300', 'H0 V0'),
    ...verge('M246 0 V300', 'H300 V0'),
    laneMarks('M102 8 V300 M150 8 V300 M198 8 V300'),
  ],
  wide_junction: [
    ...verge('M54 0 V56 Q54 82 28 82 H0', 'V0'),
    ...verge('M246 0 V56 Q246 82 272 82 H300', 'V0'),
    ...verge('M54 300 V204 Q54 178 28 178 H0', 'V300'),
    ...verge('M246 300 V204 Q246 178 272 178 H300', 'V300'),
    laneMarks('M102 72 V0 M150 72 V0 M198 72 V0 M102 188 V300 M150 188 V300 M198 188 V300'),
    laneMarks('M44 130 H0 M256 130 H300'),
  ],
  wide_roundabout: [
    ...[0, 90, 180, 270].map((rotation) => group({ ...MIDDLE, rotation }, ROUNDABOUT_QUARTER)),
    circle(MIDDLE, 36, { fill: VERGE, ...KERB }),
    circle(MIDDLE, 82, { ...MARKING, dash: [14, 13] }),
    ...[-30, 40, 110].map((rotation) =>
      group({ ...MIDDLE, rotation }, [path(ANTICLOCKWISE_ARROW, MARKING)]),
    ),
  ],
  driveway: [
    path('M62 0 H102 V300 H62 Z', { fill: KERBSIDE }),
    path('M198 100 H300 V200 H198 Z', { fill: PAVING }),
    ...verge('M62 0 V300', 'H0 V0'),
    ...verge('M198 0 V100 Q198 118 216 118 H300', 'V0'),
    ...verge('M198 300 V200 Q198 182 216 182 H300', 'V300'),
    ...BUILDING,
    path('M102 0 V300', { ...MARKING, strokeWidth: 1.5 }),
    laneMarks('M150 8 V300'),
  ],
  t_junction: [
    ...verge('M0 62 H300', 'V0 H0'),
    ...verge('M102 300 V206 Q102 158 54 158 H0', 'V300'),
    ...verge('M198 300 V206 Q198 158 246 158 H300', 'V300'),
    laneMarks('M8 110 H300 M150 176 V300'),
  ],
  roundabout: [
    ...verge('M102 0 V20 Q102 35 90 44 L82 52 Q73 64 58 64 H0', 'V0'),
    ...verge('M198 0 V20 Q198 35 210 44 L218 52 Q227 64 242 64 H300', 'V0'),
    ...verge('M102 300 V214 Q102 192 90 181 L82 173 Q71 160 54 160 H0', 'V300'),
    ...verge('M198 300 V214 Q198 192 210 181 L218 173 Q229 160 246 160 H300', 'V300'),
    circle(ISLAND, 36, { fill: VERGE, ...KERB }),
    circle(ISLAND, 86, { ...MARKING, strokeWidth: 1.5, dash: [4, 7] }),
    laneMarks('M150 16 V0 M150 206 V300 M54 112 H0 M246 112 H300'),
    ...[-70, 0, 70].map((rotation) =>
      group({ ...ISLAND, rotation }, [path(ANTICLOCKWISE_ARROW, MARKING)]),
    ),
  ],
  car_park: [
    path(BAY_LINES.join(' '), { ...MARKING, strokeWidth: 2 }),
    ...verge('M28 0 V300', 'H0 V0'),
    ...verge('M272 0 V300', 'H300 V0'),
  ],
};

export function roadShapes(layout: RoadLayout): Shape[] {
  return [path(WHOLE_SKETCH, { fill: ASPHALT }), ...ROADS[layout]];
}
