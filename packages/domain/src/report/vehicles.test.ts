import { expect, test } from 'vitest';
import { BLANK_VEHICLE } from './party.ts';
import { followNumber, vehicleChoices } from './vehicles.ts';

const vehicle = { plate: '16KLM45', chassisNo: null, make: 'Fiat', model: 'Egea', year: 2020 };
const policy = (change) => ({
  branch: 'traffic',
  insurerCode: '040',
  insurerName: 'AXA Sigorta',
  policyNo: 'OLD',
  holderName: 'Ayşe Deneme',
  startDate: '2026-01-01',
  endDate: '2027-01-01',
  vehicle,
  ...change,
});

test('a renewed car is offered once, with the policy that covered the accident', () => {
  const renewal = policy({ policyNo: 'NEW', startDate: '2027-01-01', endDate: '2028-01-01' });

  expect(vehicleChoices([renewal, policy()], [], '2026-12-30')).toMatchObject([
    { policyNo: 'OLD' },
  ]);
});

test('a comprehensive policy gives its car but not its number', () => {
  const choices = vehicleChoices([policy({ branch: 'comprehensive' })], [], '2026-06-01');

  expect(choices).toMatchObject([{ plate: '16KLM45', policyNo: '' }]);
});

test('the car that was used last comes first', () => {
  const rented = { ...BLANK_VEHICLE, plate: '34KRL99' };

  expect(vehicleChoices([policy()], [rented], '2026-06-01')[0]).toEqual(rented);
});

test('an insurer’s malformed chassis number is left out', () => {
  const old = policy({ vehicle: { ...vehicle, chassisNo: '131A-0042' } });

  expect(vehicleChoices([old], [], '2026-06-01')).toMatchObject([{ chassisNo: '' }]);
});

const KNOWN = {
  ...BLANK_VEHICLE,
  plate: '34DNM101',
  chassisNo: 'NM435600006A10101',
  policyNo: '700100101',
  policyholder: 'Ayşe Deneme',
  policyEnd: '2027-01-28',
};

test.for([
  ['another plate drops the chassis number', KNOWN, ['plate', '06ORN202'], { chassisNo: '' }],
  [
    'another policy drops its holder and dates',
    KNOWN,
    ['policyNo', '450'],
    { policyholder: '', policyEnd: '', chassisNo: KNOWN.chassisNo },
  ],
  [
    'the known plate brings its chassis number back',
    BLANK_VEHICLE,
    ['plate', '34DNM101'],
    { chassisNo: KNOWN.chassisNo },
  ],
  [
    'a chassis number that was typed stays',
    { ...KNOWN, chassisNo: 'TYPED' },
    ['plate', '06ORN202'],
    { chassisNo: 'TYPED' },
  ],
])('%s', ([, section, [field, value], expected]) => {
  expect({ ...section, ...followNumber(section, field, value, [KNOWN]) }).toMatchObject(expected);
});
