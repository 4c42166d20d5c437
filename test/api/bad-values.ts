import * as fc from 'fast-check';
import type { RouteRequest } from './requests.ts';

/** Text that no answer has a reason to hold, so finding it in one shows an echo. */
export const MARK = 'zqxjv';

type Path = string[];

/** Puts `json` at a place in a request, such as body.scene.layout. With none it removes the key. */
interface BadValue {
  path: Path;
  json?: string;
}

const VALUES = [7, -1.5, true, MARK, [], [MARK], {}, { [MARK]: MARK }, { toString: null }];

// prettier-ignore
const ODD_TEXTS = [
  '', ' ', '\0', '\r\nSet-Cookie: a=b', '\ud83d', '\u202e', '👩‍👩‍👧', 'مرحبا', 'İıſß', '\u0301'.repeat(900),
  `'; DROP TABLE users; --`, '<script>alert(1)</script>', '../../tutanak.sqlite', '..%2F..%2F', '%', '%00',
  '%s%n', '{{name}}', '$&', '__proto__', 'constructor', 'null', '-1', '1e999', '000000', 'x'.repeat(9000),
  '2026-02-30', '2026-01-01T25:00:00Z', '9999-12-31T23:59:59Z',
];
const ODD_NUMBERS = ['-0', '-1', '0.5', '1e-320', '4294967296', '9007199254740991', '1e999'];

// Both fit in a body of ordinary size, and overflow the stack of whatever walks them by recursion.
const DEEPLY_NESTED = [
  '['.repeat(25_000) + ']'.repeat(25_000),
  '{"":'.repeat(10_000) + '0' + '}'.repeat(10_000),
];
const OVERSIZED = [JSON.stringify(MARK.repeat(250_000)), JSON.stringify(Array(100_000).fill(0))];
const NOT_JSON = [',', MARK, `"${MARK}`, '{', 'NaN'];

/** Each of these makes a JSON body that has to be refused. */
export function malformedValues({ body }: RouteRequest): fc.Arbitrary<BadValue> {
  const places = placesIn(body, ['body']);
  const wrongTypes = places.flatMap(({ path, value }) =>
    VALUES.filter((other) => typeOf(other) !== typeOf(value) && value !== null).map((other) => ({
      path,
      json: JSON.stringify(other),
    })),
  );
  const missingKeys = places
    .filter(({ path }) => !isIndex(path.at(-1)))
    .map(({ path }) => ({ path }));
  return fc.oneof(
    { arbitrary: fc.constantFrom(...wrongTypes), weight: 4 },
    fc.constantFrom(...missingKeys),
    ...[DEEPLY_NESTED, OVERSIZED, NOT_JSON].map((texts) =>
      atAny(places, fc.constantFrom(...texts)),
    ),
  );
}

/** Odd text and numbers, nulls, and keys or a body that nobody asked for. Some of it is valid. */
export function oddValues(request: RouteRequest): fc.Arbitrary<BadValue> {
  const text = fc
    .tuple(fc.constantFrom(...ODD_TEXTS), fc.constantFrom('', MARK))
    .map((parts) => JSON.stringify(parts.join('')));
  const anything = fc.oneof(
    { arbitrary: text, weight: 3 },
    fc.constantFrom('null', ...ODD_NUMBERS),
  );
  const extraKeys = placesIn(request.body, ['body'])
    .filter(({ value }) => typeOf(value) === 'Object')
    .map(({ path }) => ({ path: [...path, MARK] }));
  const unasked = [...extraKeys, { path: ['query', MARK] }, { path: ['body'] }];
  const values = valuesIn(request);
  return fc.oneof(
    { arbitrary: atAny(values.length > 0 ? values : unasked, anything), weight: 6 },
    atAny(unasked, anything),
    atAny([{ path: ['body'] }], fc.constantFrom(...DEEPLY_NESTED, ...OVERSIZED, ...NOT_JSON)),
  );
}

/** Every way to put one of these ids where the request has an id of its own. */
export function idSwaps(request: RouteRequest, ids: string[]): BadValue[] {
  return valuesIn(request)
    .filter(({ path }) => /^id$|Id$/.test(path.at(-1)))
    .flatMap(({ path }) => ids.map((id) => ({ path, json: JSON.stringify(id) })));
}

export function withBadValue(request: RouteRequest, { path, json }: BadValue): RouteRequest {
  const [part, ...keys] = path;
  if (part !== 'body') {
    const text = String(JSON.parse(json)).toWellFormed();
    return { ...request, [part]: { ...request[part], [keys[0]]: text } };
  }
  // Spliced in as text, because JSON.stringify can write neither broken nor very deep JSON.
  const body = withValueAt(request.body, keys, json === undefined ? undefined : '<here>');
  return { ...request, body: JSON.stringify(body)?.replace('"<here>"', () => json) };
}

function withValueAt(whole, [key, ...rest]: Path, value: unknown) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(whole), { [key]: withValueAt(whole[key], rest, value) });
}

function atAny(places: { path: Path }[], json: fc.Arbitrary<string>) {
  return fc.record({ path: fc.constantFrom(...places.map(({ path }) => path)), json });
}

function valuesIn(request: RouteRequest) {
  return ['params', 'query', 'body']
    .flatMap((part) => placesIn(request[part], [part]))
    .filter(({ path, value }) => path.length > 1 && !hasParts(value));
}

/** The value and all that is in it. Of a list, such as a signature's points, two items will do. */
function placesIn(value: unknown, path: Path): { path: Path; value: unknown }[] {
  const parts = hasParts(value) ? Object.entries(value) : [];
  const inner = parts
    .filter(([key]) => !isIndex(key) || Number(key) < 2)
    .flatMap(([key, part]) => placesIn(part, [...path, key]));
  return [{ path, value }, ...inner];
}

function hasParts(value: unknown) {
  return ['Object', 'Array'].includes(typeOf(value));
}

function typeOf(value: unknown) {
  return value?.constructor.name;
}

function isIndex(key: string) {
  return /^\d+$/.test(key);
}
