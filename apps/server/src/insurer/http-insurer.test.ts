import { INSURER_FAULTS } from '@tutanak/test/insurer-peer';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

const NATIONAL_ID = '11111111110';
const PLATE = { inputType: 'plate', inputValue: '34ABC12' };
const SUBMISSION = {
  report: { reportId: 'report-1', parties: [] },
  pdf: Buffer.from('%PDF'),
  files: [],
};
const NO_DAMAGE = { events: [], replacedParts: [], insuranceHistory: [] };
const EVENT = { date: '2023-04-11', type: 'collision' };
const POLICY = {
  id: 'P-1',
  insurerCode: '007',
  insurerName: 'Anadolu Sigorta',
  policyNo: '1',
  holderName: 'Ayşe Deneme',
  branch: 'home',
  startDate: '2026-02-01',
  endDate: '2027-02-01',
  premium: 1000,
  currency: 'TRY',
  coverages: [],
};

async function readPolicy(insurerPeer, change) {
  insurerPeer.answerWith((reply) => reply.send([{ ...POLICY, ...change }]));
  const [policy] = await insurerPeer.client.fetchPolicies(NATIONAL_ID);
  return policy;
}

async function readEvent(insurerPeer, change) {
  insurerPeer.answerWith((reply) =>
    reply.send({ ...NO_DAMAGE, events: [{ ...EVENT, ...change }] }),
  );
  const { events } = await insurerPeer.client.fetchDamage(PLATE);
  return events[0];
}

test.for(INSURER_FAULTS)('every call fails on a %s reply', async (fault, { insurerPeer }) => {
  const { client } = insurerPeer;
  insurerPeer.become(fault);

  const outcomes = await Promise.allSettled([
    client.fetchPolicies(NATIONAL_ID),
    client.fetchDamage(PLATE),
    client.submitReport(SUBMISSION),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
});

test.for([400, 401, 404, 409, 429])(
  'a %i does not refuse a report',
  async (status, { insurerPeer }) => {
    insurerPeer.answerWith((reply) => reply.status(status).send({ reason: 'Olmaz.' }));

    await expect(insurerPeer.client.submitReport(SUBMISSION)).rejects.toThrow(`code ${status}`);
  },
);

test('the identity number stays out of the URL', async ({ insurerPeer }) => {
  await insurerPeer.client.fetchPolicies(NATIONAL_ID);

  expect(insurerPeer.calls).toEqual(['GET /hub/policies']);
});

test('a redirect is not followed', async ({ insurerPeer }) => {
  insurerPeer.answerWith((reply) => reply.redirect('/elsewhere'));

  await expect(insurerPeer.client.fetchPolicies(NATIONAL_ID)).rejects.toThrow();
  expect(insurerPeer.calls).toHaveLength(1);
});

test('an endless reply is cut off', async ({ insurerPeer }) => {
  await expect(readPolicy(insurerPeer, { note: 'x'.repeat(3_000_000) })).rejects.toMatchObject({
    name: 'ResponseSizeError',
  });
});

test('lira become exact kuruş', async ({ insurerPeer }) => {
  expect(await readPolicy(insurerPeer, { premium: 1234.35 })).toMatchObject({
    premiumKurus: 123_435,
  });
});

test('an amount written as text is not guessed at', async ({ insurerPeer }) => {
  await expect(readEvent(insurerPeer, { amount: '18.500' })).rejects.toThrow('malformed');
});

test('a premium in another currency is not read as lira', async ({ insurerPeer }) => {
  const coverages = [{ name: 'Tedavi', limit: 30_000 }];

  expect(await readPolicy(insurerPeer, { currency: 'EUR', coverages })).toMatchObject({
    premiumKurus: null,
    coverages: [{ name: 'Tedavi', limitKurus: null }],
  });
});

test.for([
  ['are in euros', { currency: 'EUR' }, ['P-1', 'P-2', 'P-3']],
  ['have a coverage with no limit', { coverages: [{ name: 'İMM' }] }, ['P-1', 'P-2', 'P-3']],
  ['have no end date', { endDate: null }, ['P-1']],
])(
  'when some policies %s, the rest shows, and is marked incomplete',
  async ([, change, shown], { world, insurerPeer }) => {
    const odd = ['P-2', 'P-3'].map((id) => ({ ...POLICY, ...change, id }));
    insurerPeer.answerWith((reply) => reply.send([POLICY, ...odd]));

    const list = await (await world.signIn('ayse')).call('GET', '/v1/policies');

    expect(list.policies.map(({ id }) => id)).toEqual(shown);
    expect(list).toMatchObject({ incomplete: true, refreshFailed: false });
  },
);

test.for([
  ['claimsPhone', '0850 000 00 07', '+908500000007'],
  ['towPhone', '444 0 000', '4440000'],
  ['renewalUrl', 'https://sigorta.example/yenile?p=1', 'https://sigorta.example/yenile?p=1'],
])('a %s of "%s" is read', async ([key, given, read], { insurerPeer }) => {
  expect(await readPolicy(insurerPeer, { [key]: given })).toHaveProperty(key, read);
});

test.for([
  ['claimsPhone', '*21*123#'],
  ['towPhone', null],
  ['renewalUrl', 'http://sigorta.example'],
  ['renewalUrl', 'tel:112'],
])('a %s of "%s" is dropped, and its policy kept', async ([key, given], { insurerPeer }) => {
  const plain = await readPolicy(insurerPeer, {});

  expect(await readPolicy(insurerPeer, { [key]: given })).toStrictEqual(plain);
});

test.for([
  ['motorcycle', 'motorcycle'],
  ['tractor', undefined],
])('a vehicle of the kind %s has the kind %s', async ([given, kind], { insurerPeer }) => {
  const vehicle = { plate: '34ABC12', make: 'Honda', model: 'PCX', year: 2021, kind: given };

  expect((await readPolicy(insurerPeer, { vehicle })).vehicle.kind).toBe(kind);
});

test('an event without an amount has none, rather than zero', async ({ insurerPeer }) => {
  expect(await readEvent(insurerPeer, {})).toEqual({
    ...EVENT,
    amountKurus: null,
    heavyDamage: false,
  });
});

test('an unknown branch is listed as other', async ({ insurerPeer }) => {
  expect(await readPolicy(insurerPeer, { branch: 'dask' })).toMatchObject({ branch: 'other' });
});

test('what the insurer adds to a policy goes no further', async ({ insurerPeer }) => {
  const policy = await readPolicy(insurerPeer, { holderNationalId: NATIONAL_ID });

  expect(policy).not.toHaveProperty('holderNationalId');
});

test('a plate is read in any spelling', async ({ insurerPeer }) => {
  const vehicle = { plate: '34 abc 12', make: 'Fiat', model: 'Egea', year: 2021 };

  expect(await readPolicy(insurerPeer, { vehicle })).toMatchObject({
    vehicle: { plate: '34ABC12', chassisNo: null },
  });
});
