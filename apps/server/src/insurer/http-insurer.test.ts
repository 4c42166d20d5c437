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
  await expect(readPolicy(insurerPeer, { currency: 'EUR' })).rejects.toThrow('0.currency');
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
