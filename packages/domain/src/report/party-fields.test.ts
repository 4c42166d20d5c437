import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatPartyField,
  missingDetails,
  parsePartyField,
  parseTypedField,
  PARTY_FIELDS,
} from './party-fields.ts';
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

test.for([
  ['licenceDate', '05.03.2012.', '2012-03-05'],
  ['licenceDate', '5.3.12', '2012-03-05'],
  ['licenceDate', '5.3.98', '1998-03-05'],
  ['licenceDate', '5 Mart 2012', '2012-03-05'],
  ['licenceDate', '5 ŞUBAT 2012', '2012-02-05'],
  ['licenceDate', '١٢٠٥٢٠١٥', '2015-05-12'],
  ['licenceDate', '31.04.2015', 'refused: no_such_date'],
  ['licenceDate', '09.01.2027', 'refused: future'],
  ['licenceNo', '١٠٤٥١٢', '104512'],
  ['licenceNo', '.', 'refused: too_short'],
  ['policyNo', '\u202d700100101\u202c', '700100101'],
  ['policyNo', '0001-0210/3', '0001-0210/3'],
  ['policyNo', '1', 'refused: too_short'],
  ['phone', '٠٥٠٠٠٠٠٠٠٠٢', '+905000000002'],
  ['plate', '۳۴ ABC ١٢', '34ABC12'],
  ['plate', '34/ABC/12', '34ABC12'],
  ['speedKmh', '٤٠', '40'],
  ['foreignPlate', 'm-ab 1234', 'M-AB 1234'],
  ['foreignPlate', 'MA – B  1234', 'MA-B 1234'],
  ['foreignPlate', 'ب 12345', 'refused: latin'],
])('%s typed as %j', ([name, typed, result]) => {
  const foreignPlate = name === 'foreignPlate';

  const parsed = parseTypedField(foreignPlate ? 'plate' : name, typed, {
    foreignPlate,
    today: '2027-01-08',
  });

  expect(parsed.ok ? parsed.value : `refused: ${parsed.reason}`).toBe(result);
});
