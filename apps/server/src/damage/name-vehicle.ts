import {
  compactCode,
  type DamageSubject,
  type DecodedChassis,
  type RecordedVehicle,
} from '@tutanak/domain';
import { decodeChassis } from './chassis/decode-chassis.ts';

/** The insurer's words come first. The chassis number fills in the rest, unless it is another make's. */
export function nameVehicle(
  { inputType, inputValue }: DamageSubject,
  recorded: RecordedVehicle,
  now: Date,
): DecodedChassis | null {
  const chassis = inputType === 'chassis' ? inputValue : recorded.chassisNo;
  const decoded = decodeChassis(chassis ?? '', now);
  const make = recorded.make ?? decoded.make;
  if (make === null) return null;

  const agreeing = compactCode(make) === compactCode(decoded.make ?? '') ? decoded : null;
  return {
    make,
    model: recorded.model ?? agreeing?.model ?? null,
    year: recorded.year ?? agreeing?.year ?? null,
  };
}
