import type { VehicleKind } from '../policy/vehicle-kind.ts';
import {
  DAMAGE_ZONES,
  type DamageZone,
  type ImpactPoint,
  type PartySection,
  type Role,
} from '../report/party.ts';
import { DAMAGE, INK, ROLE_COLOURS, WHITE } from './colours.ts';
import { group, label, path, type Drawing, type Point } from './drawing.ts';
import { outlineOf } from './outlines.ts';

export const DAMAGE_DIAGRAM = { width: 200, height: 270 } as const;

const ARROW = path('M0 -2 L-11 -18 H-4 V-36 H4 V-18 H11 Z', {
  fill: INK,
  stroke: WHITE,
  strokeWidth: 1.5,
});

/** Where a point lies on the outline, and the direction that a blow to it comes from. */
export function impactSpot(
  point: ImpactPoint,
  kind: VehicleKind | null,
): Point & { rotation: number } {
  const { halfWidth } = outlineOf(kind);
  // A motorcycle narrows to a wheel at each end.
  const corner = kind === 'motorcycle' ? 12 : halfWidth - 6;
  return {
    front: { x: 0, y: -90, rotation: 0 },
    front_right: { x: corner, y: -80, rotation: 45 },
    right: { x: halfWidth, y: 0, rotation: 90 },
    rear_right: { x: corner, y: 82, rotation: 135 },
    rear: { x: 0, y: 90, rotation: 180 },
    rear_left: { x: -corner, y: 82, rotation: 225 },
    left: { x: -halfWidth, y: 0, rotation: 270 },
    front_left: { x: -corner, y: -80, rotation: 315 },
    roof: { x: 0, y: 0, rotation: 0 },
  }[point];
}

/** The zone that a point lies in, or the two that meet at a corner. */
export function zonesAt(point: ImpactPoint): DamageZone[] {
  return DAMAGE_ZONES.filter((zone) => point.split('_').includes(zone));
}

/** Whether this kind of vehicle has that zone or point. A motorcycle has no roof. */
export function hasPart(kind: VehicleKind | null, part: ImpactPoint): boolean {
  return zonesAt(part).every((zone) => zone in outlineOf(kind).zones);
}

/** One driver's vehicle with its damaged zones, and an arrow at the first point of impact. */
export function damageDiagram(
  role: Role,
  {
    damageZones,
    impactPoint,
    vehicleKind,
  }: Pick<PartySection, 'damageZones' | 'impactPoint' | 'vehicleKind'>,
): Drawing {
  const outline = outlineOf(vehicleKind);
  const zones = damageZones
    .flatMap((zone) => outline.zones[zone] ?? [])
    .flatMap((d) => [
      path(d, { fill: DAMAGE, opacity: 0.6 }),
      path(d, { stroke: DAMAGE, strokeWidth: 2 }),
    ]);
  const letter = label(role, { x: 0, y: 16 }, 26, INK);
  const impact = impactPoint ? [group(impactSpot(impactPoint, vehicleKind), [ARROW])] : [];
  const centre = { x: DAMAGE_DIAGRAM.width / 2, y: DAMAGE_DIAGRAM.height / 2 };
  const shapes = [...outline.shapes(ROLE_COLOURS[role].tint), ...zones, letter, ...impact];
  return { ...DAMAGE_DIAGRAM, shapes: [group(centre, shapes)] };
}
