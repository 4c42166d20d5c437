import { sampleParty, sampleReport, sampleScene } from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { missingToConfirm, missingToSubmit } from './missing.ts';
import { ROLES } from './party.ts';
import { startingPlacement } from './placement.ts';

const withB = (section) => ({ parties: [sampleParty('A'), sampleParty('B', { section })] });
const awaiting = (kind) => ({ media: [{ role: 'B', kind, status: 'pending' }] });
const confirmed = (role) => sampleParty(role, { confirmedAt: 'now' });
const named = (missing) => missing.map(({ role, part }) => `${role} ${part}`);

test.for([
  ['all is there', {}, []],
  [
    'there is no place',
    { scene: { ...sampleScene(), coordinates: null, addressText: ' ' } },
    ['A place'],
  ],
  ['there are only coordinates', { scene: { ...sampleScene(), addressText: '' } }, []],
  ['nobody has joined', { parties: [sampleParty('A')] }, ['B second_driver']],
  ['a policy number is missing', withB({ policyNo: '' }), ['B details']],
  [
    'its certificate stands in for it',
    {
      ...withB({ policyNo: '', insurerName: '' }),
      media: [{ role: 'B', kind: 'certificate', status: 'uploaded' }],
    },
    [],
  ],
  [
    'only the other car’s certificate is there',
    { ...withB({ policyNo: '' }), media: [{ role: 'A', kind: 'certificate', status: 'uploaded' }] },
    ['B details'],
  ],
  ['there is no phone number', withB({ phone: '' }), ['B details']],
  ['a report of the first release has no phone number', { ...withB({ phone: '' }), format: 1 }, []],
  ['a licence’s photo is on its way', awaiting('licence'), ['B photo']],
  ['a foreign plate has no Green Card', withB({ foreignPlate: true }), ['B details']],
  ['nothing is ticked', withB({ circumstances: [] }), ['B circumstances']],
  ['there is no statement', withB({ statement: '' }), []],
  ['there is no point of impact', withB({ impactPoint: null }), ['B damage']],
  [
    'a car stands on another road',
    withB({ car: startingPlacement('B', 'junction') }),
    ['B sketch'],
  ],
  ['a photo is on its way', awaiting('photo'), ['B photo']],
  ['a video is on its way', awaiting('video'), []],
])('what Confirm waits for when %s', ([, change, missing]) => {
  expect(named(missingToConfirm(sampleReport(change)))).toEqual(missing);
});

test.for([
  ['nobody has confirmed', {}, ['A confirmation', 'B confirmation']],
  ['A has confirmed', { parties: [confirmed('A'), sampleParty('B')] }, ['B confirmation']],
  ['both have confirmed', { parties: ROLES.map(confirmed) }, []],
  ['a video is on its way', { parties: ROLES.map(confirmed), ...awaiting('video') }, ['B video']],
])('what Submit waits for when %s', ([, change, missing]) => {
  expect(named(missingToSubmit(sampleReport(change)))).toEqual(missing);
});
