import { stringify } from 'safe-stable-stringify';

/** Whether two JSON values hold the same, whatever the order of their keys. */
export function isSame(one: unknown, other: unknown): boolean {
  return stringify(one) === stringify(other);
}

export function pick<Whole, Key extends keyof Whole>(
  whole: Whole,
  keys: readonly Key[],
): Pick<Whole, Key> {
  return Object.fromEntries(keys.map((key) => [key, whole[key]])) as Pick<Whole, Key>;
}
