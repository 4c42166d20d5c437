import { HOUR, instantAfter, MINUTE, type Instant } from '../time.ts';
import type { RoadKind, RoadLayout } from './placement.ts';

export const MAX_ADDRESS_LENGTH = 200;
export const MAX_AREA_NAME_LENGTH = 60;

// A phone's clock may run a little ahead of the server's.
const CLOCK_TOLERANCE = 5 * MINUTE;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The section that driver A writes for both. */
export interface Scene {
  occurredAt: Instant;
  coordinates: Coordinates | null;
  /** The street first, and then the neighbourhood or whatever else finds the place. */
  addressText: string;
  district: string;
  province: string;
  layout: RoadLayout;
  /** Null unless driver A has stated it. */
  road: RoadKind | null;
  /** Why there can be no joint report. Null while there can. */
  aloneBecause: AloneReason | null;
}

export const ALONE_REASONS = [
  'no_agreement',
  'owner_absent',
  'one_vehicle',
  'many_vehicles',
  'police',
] as const;
export type AloneReason = (typeof ALONE_REASONS)[number];

export function needsPolice(reason: AloneReason): boolean {
  return reason !== 'one_vehicle' && reason !== 'many_vehicles';
}

export function blankScene(occurredAt: Instant): Scene {
  return {
    occurredAt,
    coordinates: null,
    addressText: '',
    district: '',
    province: '',
    layout: 'straight',
    road: null,
    aloneBecause: null,
  };
}

export function hasPlace(scene: Scene): boolean {
  return scene.coordinates !== null || scene.addressText.trim() !== '';
}

export function isInFuture(at: Instant, now: Date): boolean {
  return at > instantAfter(now, CLOCK_TOLERANCE);
}

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function describePlace({ addressText, district, province, coordinates }: Scene): string {
  const address = [addressText, district, province].filter(Boolean).join(', ');
  return address === '' && coordinates ? formatCoordinates(coordinates) : address;
}

// By then the phone may well be somewhere else.
const STILL_AT_THE_SCENE_FOR = 2 * HOUR;

export function isLongPast(at: Instant, now: Date): boolean {
  return at < instantAfter(now, -STILL_AT_THE_SCENE_FOR);
}

/** The phone's position is dropped once the driver names another time or another place. */
export function sceneAfter(scene: Scene, change: Partial<Scene>, now: Date): Scene {
  const changed = { ...scene, ...change };
  if (scene.coordinates === null || 'coordinates' in change) return changed;

  // Adding a house number keeps the place. Typing over the start of the street's name does not.
  const isOtherStreet =
    scene.addressText.length > 3 && !changed.addressText.includes(scene.addressText.slice(0, 4));
  if (isOtherStreet) return { ...scene, coordinates: null, district: '', province: '', ...change };

  const isOtherArea = (['district', 'province'] as const).some(
    (area) => scene[area].length > 2 && !changed[area].startsWith(scene[area]),
  );
  const isOtherTime =
    changed.occurredAt !== scene.occurredAt && isLongPast(changed.occurredAt, now);
  return isOtherArea || isOtherTime ? { ...changed, coordinates: null } : changed;
}

export function isSameAccident(one: Instant, other: Instant): boolean {
  return Math.abs(Date.parse(one) - Date.parse(other)) < 12 * HOUR;
}
