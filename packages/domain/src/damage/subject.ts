import { parseChassis, type ChassisFault } from '../input/chassis.ts';
import { parsePlate, type PlateFault } from '../input/plate.ts';
import { compactCode } from '../input/text.ts';
import type { DamageSubject } from './damage-record.ts';

export type ParsedSubject =
  | { ok: true; value: DamageSubject; doubted: boolean }
  | { ok: false; reason: PlateFault | ChassisFault | 'required' };

const LONGEST_PLATE = 'TR34ABC1234'.length;

/** One field takes both: whatever is too long to be a plate is read as a chassis number. */
export function parseDamageSubject(typed: string): ParsedSubject {
  const { length } = compactCode(typed);
  if (length === 0) return { ok: false, reason: 'required' };

  if (length <= LONGEST_PLATE) {
    const plate = parsePlate(typed);
    if (!plate.ok) return plate;
    return { ok: true, value: { inputType: 'plate', inputValue: plate.value }, doubted: false };
  }
  const chassis = parseChassis(typed);
  if (!chassis.ok) return chassis;
  return { ...chassis, value: { inputType: 'chassis', inputValue: chassis.value } };
}
