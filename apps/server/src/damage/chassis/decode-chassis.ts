import { compactCode, type DecodedChassis } from '@tutanak/domain';
import { MAKES } from './makes.ts';
import { modelYear } from './model-year.ts';
import type { ModelCodes } from './models.ts';

export function decodeChassis(number: string, now = new Date()): DecodedChassis {
  const chassis = compactCode(number);
  const make = bestFit(
    chassis,
    MAKES.map((each) => [each, each.prefixes]),
  );
  if (!make) return { make: null, model: null, year: null };
  return {
    make: make.name,
    model: make.models ? modelOf(chassis, make.models) : null,
    year: modelYear(chassis, now),
  };
}

function modelOf(chassis: string, { position, codes }: ModelCodes): string | null {
  return bestFit(chassis.slice(position - 1), Object.entries(codes));
}

/** Whichever entry has the longest code that the text begins with. */
function bestFit<Entry>(text: string, table: [Entry, codes: string][]): Entry | null {
  const fits = table
    .flatMap(([entry, codes]) => codes.split(' ').map((code) => ({ entry, code })))
    .filter(({ code }) => [...code].every((wanted, at) => wanted === '.' || wanted === text[at]))
    .sort((one, other) => other.code.length - one.code.length);
  return fits[0]?.entry ?? null;
}
