import { parseNationalId } from './national-id.ts';
import type { Parsed } from './parsed.ts';
import { parsePlate } from './plate.ts';
import { compactCode } from './text.ts';

/** What a vehicle is looked up by. Both stand on its registration certificate (ruhsat). */
export interface Registration {
  plate: string;
  ownerNumber: string;
}

/** A person's identity number, or a company's ten-digit tax number. */
export function parseOwnerNumber(typed: string): Parsed<string, 'owner_number' | 'id_checksum'> {
  const value = compactCode(typed);
  if (/^\d{10}$/.test(value)) return { ok: true, value };
  const parsed = parseNationalId(value);
  if (parsed.ok) return parsed;
  return { ok: false, reason: parsed.reason === 'id_checksum' ? 'id_checksum' : 'owner_number' };
}

/** The certificate's QR code holds `<serial>-<plate>-<owner's number>`. */
export function parseRegistrationQr(text: string): Parsed<Registration, 'not_a_certificate'> {
  const [, typedPlate = '', ownerNumber] =
    /^[A-Z]{1,3}\d{4,8}-(.+)-(\d{10,11})$/i.exec(text.trim()) ?? [];
  const plate = parsePlate(typedPlate);
  if (!plate.ok || !ownerNumber) return { ok: false, reason: 'not_a_certificate' };
  return { ok: true, value: { plate: plate.value, ownerNumber } };
}
