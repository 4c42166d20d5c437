import { dayInIstanbul } from '@tutanak/domain';
import { tracesOf } from '@tutanak/test/inspect';
import { INSURER_FAULTS } from '@tutanak/test/insurer-peer';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { IDENTITIES } from '../../../../dev/identities.ts';

const { burak, cem } = IDENTITIES;

async function lookUp(world, change = {}) {
  const request = {
    plate: '06 orn 202',
    ownerNumber: burak.nationalId,
    day: dayInIstanbul(new Date()),
    ...change,
  };
  return (await world.signIn('ayse')).call('POST', '/v1/vehicle-lookups', request);
}

test.for([
  [
    'the plate and its owner’s number',
    {},
    { kind: 'found', vehicle: { make: 'Renault', policyNo: '450200201', policyholder: '' } },
  ],
  ['another person’s number', { ownerNumber: cem.nationalId }, { kind: 'no_match' }],
  [
    'a day with no cover',
    { day: '2001-01-01' },
    { kind: 'no_cover', vehicle: { make: 'Renault', policyNo: '' } },
  ],
])('a look-up with %s', async ([, change, answer], { world, insurerPeer: _ }) => {
  expect(await lookUp(world, change)).toMatchObject(answer);
});

test('an insurer that lacks the call is not taken to say "no cover"', async ({
  world,
  insurerPeer,
}) => {
  insurerPeer.answerWith((reply) => reply.status(404).send());

  expect(await lookUp(world)).toEqual({ kind: 'not_offered' });
});

test.for(INSURER_FAULTS)(
  'a %s reply is a failure, and not "no cover"',
  async (fault, { world, insurerPeer }) => {
    insurerPeer.become(fault);

    await expect(lookUp(world)).rejects.toMatchObject({ code: 'insurer_unavailable' });
  },
);

test('look-ups are limited to ten a day', async ({ world }) => {
  for (let count = 0; count < 10; count++) await lookUp(world);

  await expect(lookUp(world)).rejects.toMatchObject({ code: 'lookup_quota_exceeded' });
});

test('the owner’s number is neither stored nor put into an address', async ({
  world,
  insurerPeer,
}) => {
  await lookUp(world);

  expect(await tracesOf(world, [burak.nationalId])).toEqual([]);
  expect(insurerPeer.calls.join()).not.toContain(burak.nationalId);
});
