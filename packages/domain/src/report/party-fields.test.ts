import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPartyField, missingDetails, parsePartyField, PARTY_FIELDS } from './party-fields.ts';
import { BLANK_SECTION } from './party.ts';

const parse = (field, typed) => parsePartyField(field, typed, { foreignPlate: false });

test('a statement holds 1,000 characters, an emoji counting as one', () => {
  expect(parse('statement', '🚗'.repeat(1000)).ok).toBe(true);
  expect(parse('statement', 'ş'.repeat(1001))).toEqual({ ok: false, reason: 'too_long' });
});

test('what the phone accepted, the server accepts unchanged', async () => {
  const typing = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('1.5.2015', '34 abc 12', '0500 123 45 67', ' b ', '050'),
  );
  const property = fc.property(fc.constantFrom(...PARTY_FIELDS), typing, (field, typed) => {
    const { ok, value } = parse(field, typed);
    fc.pre(ok);

    expect(parse(field, formatPartyField(field, value))).toMatchObject({ value });
  });

  await fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a foreign plate needs a country and a Green Card in place of a policy number', () => {
  const missing = missingDetails({ ...BLANK_SECTION, foreignPlate: true });

  expect(missing).toEqual(expect.arrayContaining(['plateCountry', 'greenCardNo']));
  expect(missing).not.toContain('policyNo');
});
