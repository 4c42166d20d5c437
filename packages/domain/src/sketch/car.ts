import {
  DAMAGE_ZONES,
  type DamageZone,
  type ImpactPoint,
  type PartySection,
  type Role,
} from '../report/party.ts';
import { group, path, type Drawing, type Point, type Shape } from './drawing.ts';

export interface CarColours {
  fill: string;
  onFill: string;
  /** Dark enough for an arrow on asphalt. */
  line: string;
}

export const ROLE_COLOURS: Record<Role, CarColours & { tint: string }> = {
  A: { fill: '#1F5FBF', onFill: '#FFFFFF', line: '#174A96', tint: '#CFE0F8' },
  B: { fill: '#F2A900', onFill: '#1D1820', line: '#8F5F00', tint: '#FCE9B8' },
};

export const INK = '#2B2530';
export const DAMAGE = '#D3261C';
const GLASS = '#46505E';

// The car is 80 wide and 180 long, centred on the origin, with its nose up.
const BODY =
  'M0 -90 C22 -90 35 -86 38 -68 L40 -40 L40 60 C40 84 30 90 0 90 C-30 90 -40 84 -40 60 L-40 -40 L-38 -68 C-35 -86 -22 -90 0 -90 Z';
const WHEELS = 'M-40 -62 v18 M40 -62 v18 M-41 44 v18 M41 44 v18';
const MIRRORS = 'M-40 -31 l-7 3 M40 -31 l7 3';
const WINDOWS = [
  'M-32 -38 Q0 -50 32 -38 L26 -14 Q0 -19 -26 -14 Z',
  'M-25 42 Q0 45 25 42 L29 62 Q0 70 -29 62 Z',
  'M-35 -28 L-30 -10 L-30 11 L-35 11 Z M-35 15 L-30 15 L-30 38 L-35 50 Z',
  'M35 -28 L30 -10 L30 11 L35 11 Z M35 15 L30 15 L30 38 L35 50 Z',
].join(' ');
const BONNET_LINES = 'M-26 -47 L-19 -76 M26 -47 L19 -76';
const HEADLIGHTS = 'M-31 -75 Q-28 -82 -19 -84 M31 -75 Q28 -82 19 -84';
const TAIL_LIGHTS = 'M-32 78 Q-28 84 -19 85 M32 78 Q28 84 19 85';

const ZONE_OUTLINES: Record<DamageZone, string> = {
  front: 'M0 -90 C22 -90 35 -86 38 -68 L39 -52 Q0 -60 -39 -52 L-38 -68 C-35 -86 -22 -90 0 -90 Z',
  rear: 'M40 64 C39 84 30 90 0 90 C-30 90 -39 84 -40 64 Q0 74 40 64 Z',
  left: 'M-40 -48 L-25 -44 L-25 58 L-40 60 Z',
  right: 'M40 -48 L25 -44 L25 58 L40 60 Z',
  roof: 'M-22 -11 Q0 -15 22 -11 L22 38 Q0 41 -22 38 Z',
};

/** Where each point lies on the car, and the direction that a blow to it comes from. */
export const IMPACT_SPOTS: Record<ImpactPoint, Point & { rotation: number }> = {
  front: { x: 0, y: -90, rotation: 0 },
  front_right: { x: 34, y: -80, rotation: 45 },
  right: { x: 40, y: 0, rotation: 90 },
  rear_right: { x: 35, y: 82, rotation: 135 },
  rear: { x: 0, y: 90, rotation: 180 },
  rear_left: { x: -35, y: 82, rotation: 225 },
  left: { x: -40, y: 0, rotation: 270 },
  front_left: { x: -34, y: -80, rotation: 315 },
  roof: { x: 0, y: 0, rotation: 0 },
};

/** The zone that a point lies in, or the two that meet at a corner. */
export function zonesAt(point: ImpactPoint): DamageZone[] {
  return DAMAGE_ZONES.filter((zone) => point.split('_').includes(zone));
}

export const DAMAGE_DIAGRAM = { width: 200, height: 270 } as const;

export function carShapes(colour: string): Shape[] {
  return [
    path(WHEELS, { stroke: INK, strokeWidth: 7 }),
    path(MIRRORS, { stroke: INK, strokeWidth: 5 }),
    path(BODY, { fill: colour, stroke: INK, strokeWidth: 2 }),
    path(WINDOWS, { fill: GLASS }),
    path(BONNET_LINES, { stroke: INK, strokeWidth: 1, opacity: 0.35 }),
    path(HEADLIGHTS, { stroke: '#FFFFFF', strokeWidth: 4 }),
    path(TAIL_LIGHTS, { stroke: '#7A2A2A', strokeWidth: 3 }),
  ];
}

/** One driver's car with its damaged zones, and an arrow at the first point of impact. */
export function damageDiagram(
  role: Role,
  { damageZones, impactPoint }: Pick<PartySection, 'damageZones' | 'impactPoint'>,
): Drawing {
  const zones = damageZones.flatMap((zone) => [
    path(ZONE_OUTLINES[zone], { fill: DAMAGE, opacity: 0.6 }),
    path(ZONE_OUTLINES[zone], { stroke: DAMAGE, strokeWidth: 2 }),
  ]);
  const letter: Shape = { kind: 'label', text: role, x: 0, y: 16, size: 26, fill: INK };
  const arrow = path('M0 -2 L-11 -18 H-4 V-36 H4 V-18 H11 Z', {
    fill: INK,
    stroke: '#FFFFFF',
    strokeWidth: 1.5,
  });
  const impact = impactPoint ? [group(IMPACT_SPOTS[impactPoint], [arrow])] : [];
  const centre = { x: DAMAGE_DIAGRAM.width / 2, y: DAMAGE_DIAGRAM.height / 2 };
  const shapes = [...carShapes(ROLE_COLOURS[role].tint), ...zones, letter, ...impact];
  return { ...DAMAGE_DIAGRAM, shapes: [group(centre, shapes)] };
}
