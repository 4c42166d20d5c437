import { v4 } from 'uuid';
import type { Device } from './device.ts';

/** Hermes has no global `crypto`, so uuid is given its random bytes. */
export function newId({ randomBytes }: Pick<Device, 'randomBytes'>): string {
  return v4({ random: randomBytes(16) });
}
