import type { Circumstance } from '../report/circumstances.ts';
import { INK, WHITE } from './colours.ts';
import { circle, label, ORIGIN, path, type Shape } from './drawing.ts';

// Each is centred on the origin and reaches no further than this from it.
export const SIGN_RADIUS = 17;

const RED = '#E0271B';
const AMBER = '#FFB800';
const GREEN = '#2FD069';
const BLUE = '#1B55B0';
const RED_RIM = { stroke: RED, strokeWidth: 2.8 };

/** Which lamp is lit shows in its place too, for a report that is printed in black and white. */
function trafficLight(lit: string): Shape[] {
  const lamps = [RED, AMBER, GREEN].map((colour, index) => {
    const at = { x: 0, y: 8.5 * (index - 1) };
    return colour === lit ? circle(at, 4.6, { fill: lit }) : circle(at, 2.6, { fill: '#625C68' });
  });
  return [path('M0 -8.5 V8.5', { stroke: INK, strokeWidth: 13 }), ...lamps];
}

function officer(order: string, fill: string): Shape[] {
  return [label('POLİS', { x: 0, y: -6.5 }, 8, INK), label(order, { x: 0, y: 6 }, 11, fill)];
}

function kerbsideBan(strokes: string): Shape[] {
  return [circle(ORIGIN, 11.5, { fill: BLUE, ...RED_RIM }), path(strokes, RED_RIM)];
}

/** An officer outranks a light, and a light a sign. */
const SIGNS: [Circumstance, Shape[]][] = [
  ['officer_stop', officer('DUR', RED)],
  ['officer_go', officer('GEÇ', '#17633A')],
  ['red_light', trafficLight(RED)],
  ['amber_light', trafficLight(AMBER)],
  ['green_light', trafficLight(GREEN)],
  ['waiting_at_red', trafficLight(RED)],
  [
    'stop_sign',
    [
      path('M-5.5 -13 h11 l7.5 7.5 v11 l-7.5 7.5 h-11 l-7.5 -7.5 v-11 Z', { fill: RED }),
      label('DUR', ORIGIN, 10, WHITE),
    ],
  ],
  ['give_way_sign', [path('M-11 -7 H11 L0 12 Z', RED_RIM)]],
  [
    'on_main_road',
    [
      path('M0 -14 L14 0 L0 14 L-14 0 Z', { stroke: INK, strokeWidth: 1 }),
      path('M0 -9 L9 0 L0 9 L-9 0 Z', { fill: AMBER }),
    ],
  ],
  [
    'passed_no_entry',
    [circle(ORIGIN, 13, { fill: RED }), path('M-9 -2.5 h18 v5 h-18 Z', { fill: WHITE })],
  ],
  [
    'overtaking_banned',
    [
      circle(ORIGIN, 12, RED_RIM),
      path('M-8.5 4 v-4 l1.5 -4 h4.5 l1.5 4 v4 Z', { fill: RED }),
      path('M1 4 v-4 l1.5 -4 h4.5 l1.5 4 v4 Z', { fill: INK }),
    ],
  ],
  ['stopping_banned', kerbsideBan('M-8 -8 L8 8 M8 -8 L-8 8')],
  ['parking_banned', kerbsideBan('M-8 -8 L8 8')],
];

/** The light or sign that a driver says applied to them, if any. */
export function statedSign(circumstances: Circumstance[]): Shape[] | undefined {
  return SIGNS.find(([circumstance]) => circumstances.includes(circumstance))?.[1];
}
