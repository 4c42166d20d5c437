import { instantAfter, MINUTE, type Instant } from '../time.ts';
import type { RoadLayout } from './placement.ts';

export const MAX_ADDRESS_LENGTH = 200;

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
  addressText: string;
  layout: RoadLayout;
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

export function describePlace({ addressText, coordinates }: Scene): string {
  return addressText === '' && coordinates ? formatCoordinates(coordinates) : addressText;
}
