import type { VehicleKind } from '../policy/vehicle-kind.ts';
import type { DamageZone } from '../report/party.ts';
import { INK, WHITE } from './colours.ts';
import { path, type Shape } from './drawing.ts';

/** Every vehicle is drawn this long, centred on the origin with its nose up, and then scaled. */
export const OUTLINE_LENGTH = 180;

/** A kind of vehicle, seen from above. */
interface Outline {
  halfWidth: number;
  /** Brings it to its size on the sketch. */
  scale: number;
  shapes: (colour: string) => Shape[];
  /** The path of each zone that it has. */
  zones: Partial<Record<DamageZone, string>>;
}

const GLASS = { fill: '#46505E' };
const EDGE = { stroke: INK, strokeWidth: 2 };
const TYRE = { stroke: INK, strokeWidth: 7 };
const MIRROR = { stroke: INK, strokeWidth: 5 };
const CREASE = { stroke: INK, strokeWidth: 1, opacity: 0.35 };
const HEADLIGHT = { stroke: WHITE, strokeWidth: 4 };
const TAIL_LIGHT = { stroke: '#7A2A2A', strokeWidth: 3 };

const CAR_BODY =
  'M0 -90 C22 -90 35 -86 38 -68 L40 -40 L40 60 C40 84 30 90 0 90 C-30 90 -40 84 -40 60 L-40 -40 L-38 -68 C-35 -86 -22 -90 0 -90 Z';
const CAR_WINDOWS = [
  'M-32 -38 Q0 -50 32 -38 L26 -14 Q0 -19 -26 -14 Z',
  'M-25 42 Q0 45 25 42 L29 62 Q0 70 -29 62 Z',
  'M-35 -28 L-30 -10 L-30 11 L-35 11 Z M-35 15 L-30 15 L-30 38 L-35 50 Z',
  'M35 -28 L30 -10 L30 11 L35 11 Z M35 15 L30 15 L30 38 L35 50 Z',
].join(' ');

export function carShapes(fill: string): Shape[] {
  return [
    path('M-40 -62 v18 M40 -62 v18 M-41 44 v18 M41 44 v18', TYRE),
    path('M-40 -31 l-7 3 M40 -31 l7 3', MIRROR),
    path(CAR_BODY, { fill, ...EDGE }),
    path(CAR_WINDOWS, GLASS),
    path('M-26 -47 L-19 -76 M26 -47 L19 -76', CREASE),
    path('M-31 -75 Q-28 -82 -19 -84 M31 -75 Q28 -82 19 -84', HEADLIGHT),
    path('M-32 78 Q-28 84 -19 85 M32 78 Q28 84 19 85', TAIL_LIGHT),
  ];
}

function motorcycleShapes(fill: string): Shape[] {
  return [
    path('M0 -83 V-50 M0 50 V83', { stroke: INK, strokeWidth: 14 }),
    path('M-26 22 H26', MIRROR),
    path(
      'M0 -66 Q17 -66 19 -46 Q25 -20 19 6 L16 52 Q14 72 0 72 Q-14 72 -16 52 L-19 6 Q-25 -20 -19 -46 Q-17 -66 0 -66 Z',
      { fill, ...EDGE },
    ),
    path('M-11 32 H11 L10 54 Q0 64 -10 54 Z', GLASS),
    path('M-33 -34 Q0 -52 33 -34', TYRE),
    path('M-7 -59 Q0 -62 7 -59', HEADLIGHT),
    path('M-6 67 H6', TAIL_LIGHT),
  ];
}

function vanShapes(fill: string): Shape[] {
  return [
    path('M-38 -68 v16 M38 -68 v16 M-38 46 v16 M38 46 v16', TYRE),
    path('M-38 -48 l-7 2 M38 -48 l7 2', MIRROR),
    path(
      'M-20 -90 H20 Q38 -88 38 -66 V84 Q38 90 32 90 H-32 Q-38 90 -38 84 V-66 Q-38 -88 -20 -90 Z',
      { fill, ...EDGE },
    ),
    path('M-32 -62 Q0 -71 32 -62 L28 -44 Q0 -48 -28 -44 Z', GLASS),
    path('M-35 -52 L-31 -40 V-22 H-35 Z M35 -52 L31 -40 V-22 H35 Z', GLASS),
    path('M-28 -40 H28 V84 H-28 Z M-17 -30 V76 M17 -30 V76 M0 84 V90', CREASE),
    path('M-32 -77 Q-29 -84 -20 -85 M32 -77 Q29 -84 20 -85', HEADLIGHT),
    path('M-34 87 h9 M34 87 h-9', TAIL_LIGHT),
  ];
}

function lorryShapes(fill: string): Shape[] {
  return [
    path('M-30 -72 v11 M30 -72 v11 M-32 38 v11 M32 38 v11 M-32 60 v11 M32 60 v11', TYRE),
    path('M-30 -79 h-7 M30 -79 h7 M-12 -54 v6 M12 -54 v6', MIRROR),
    path('M-22 -90 H22 Q30 -90 30 -82 V-55 H-30 V-82 Q-30 -90 -22 -90 Z', { fill, ...EDGE }),
    path('M-32 -49 H32 V90 H-32 Z', { fill, ...EDGE }),
    path('M-26 -83 Q0 -87 26 -83 L24 -75 H-24 Z', GLASS),
    path('M-32 -29 H32 M-32 -9 H32 M-32 32 H32 M-32 51 H32 M-32 70 H32', CREASE),
    path('M-28 87 h9 M28 87 h-9', TAIL_LIGHT),
  ];
}

const OUTLINES: Record<VehicleKind, Outline> = {
  car: {
    halfWidth: 40,
    scale: 0.36,
    shapes: carShapes,
    zones: {
      front:
        'M0 -90 C22 -90 35 -86 38 -68 L39 -52 Q0 -60 -39 -52 L-38 -68 C-35 -86 -22 -90 0 -90 Z',
      rear: 'M40 64 C39 84 30 90 0 90 C-30 90 -39 84 -40 64 Q0 74 40 64 Z',
      left: 'M-40 -48 L-25 -44 L-25 58 L-40 60 Z',
      right: 'M40 -48 L25 -44 L25 58 L40 60 Z',
      roof: 'M-22 -11 Q0 -15 22 -11 L22 38 Q0 41 -22 38 Z',
    },
  },
  motorcycle: {
    halfWidth: 24,
    scale: 0.28,
    shapes: motorcycleShapes,
    zones: {
      front: 'M-9 -90 H9 L21 -50 H-21 Z',
      rear: 'M-18 54 H18 L9 90 H-9 Z',
      left: 'M-25 -30 H-12 V48 H-22 Z',
      right: 'M25 -30 H12 V48 H22 Z',
    },
  },
  van: {
    halfWidth: 38,
    scale: 0.43,
    shapes: vanShapes,
    zones: {
      front: 'M-20 -90 H20 Q38 -88 38 -66 V-58 H-38 V-66 Q-38 -88 -20 -90 Z',
      rear: 'M-38 68 H38 V84 Q38 90 32 90 H-32 Q-38 90 -38 84 Z',
      left: 'M-38 -54 H-24 V64 H-38 Z',
      right: 'M38 -54 H24 V64 H38 Z',
      roof: 'M-20 -40 H20 V64 H-20 Z',
    },
  },
  lorry: {
    halfWidth: 32,
    scale: 0.57,
    shapes: lorryShapes,
    zones: {
      front: 'M-22 -90 H22 Q30 -90 30 -82 V-55 H-30 V-82 Q-30 -90 -22 -90 Z',
      rear: 'M-32 70 H32 V90 H-32 Z',
      left: 'M-32 -49 H-20 V66 H-32 Z',
      right: 'M32 -49 H20 V66 H32 Z',
      roof: 'M-16 -45 H16 V66 H-16 Z',
    },
  },
};

/** A vehicle whose kind nobody has given is drawn as a car. */
export function outlineOf(kind: VehicleKind | null): Outline {
  return OUTLINES[kind ?? 'car'];
}
