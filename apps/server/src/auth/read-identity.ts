import { parseLine, parseNationalId } from '@tutanak/domain';
import type { Identity } from './auth-provider.ts';

const LONGEST_NAME = 200;

/** Throws unless the sign-in service has named a person with a valid identity number. */
export function readIdentity(number: unknown, nameParts: unknown[]): Identity {
  const nationalId = parseNationalId(String(number));
  if (!nationalId.ok) throw new Error('The sign-in service gave no valid identity number.');
  const name = nameParts.filter((part) => typeof part === 'string').join(' ');
  const fullName = parseLine(name, LONGEST_NAME);
  if (!fullName.ok || fullName.value === '') throw new Error('The sign-in service gave no name.');
  return { nationalId: nationalId.value, fullName: fullName.value };
}
