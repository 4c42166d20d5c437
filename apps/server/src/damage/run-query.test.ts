import { DAMAGE_QUERIES_A_DAY, DAY } from '@tutanak/domain';
import { INSURER_FAULTS } from '@tutanak/test/insurer-peer';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { USED_CARS } from '../../../../dev/insurer/damage-records.ts';
import { damageQueriesOf } from './queries.ts';

function queryAtOnce(buyer, count) {
  return Promise.allSettled(Array.from({ length: count }, () => buyer.queryPlate()));
}

test('a plate is cleaned before the insurer is asked', async ({ world, insurerPeer }) => {
  const query = await (await world.signIn('ayse')).queryPlate('tr 34-abc 12');

  expect(insurerPeer.calls).toEqual(['GET /hub/damage?plate=34ABC12']);
  expect(query.result.replacedParts).toContain('front bumper');
});

test('a chassis query keeps what the number says of the vehicle', async ({ world }) => {
  const query = await (await world.signIn('ayse')).queryChassis(USED_CARS.repaired.chassis);

  expect(query.decoded).toEqual({ make: 'Volkswagen', model: 'Golf', year: 2019 });
});

const GOLF = 'WVWZZZAUZKW012012';

test.for([
  [
    { make: 'Fiat', model: 'Egea', year: 2021 },
    { make: 'Fiat', model: 'Egea', year: 2021 },
  ],
  [{ chassisNo: GOLF }, { make: 'Volkswagen', model: 'Golf', year: 2019 }],
  [
    { make: 'VOLKSWAGEN', year: 2018, chassisNo: GOLF },
    { make: 'VOLKSWAGEN', model: 'Golf', year: 2018 },
  ],
  [
    { make: 'Fiat', chassisNo: GOLF },
    { make: 'Fiat', model: null, year: null },
  ],
  [
    { make: 'Fiat', model: '', year: 0 },
    { make: 'Fiat', model: null, year: null },
  ],
  ['Fiat Egea', null],
  [undefined, null],
])('the insurer’s vehicle %j is named %j', async ([vehicle, named], { world, insurerPeer }) => {
  insurerPeer.answerWith((reply) =>
    reply.send({ vehicle, events: [], replacedParts: [], insuranceHistory: [] }),
  );

  expect((await (await world.signIn('ayse')).queryPlate()).decoded).toEqual(named);
});

test('a plate does not give away its chassis number', async ({ world }) => {
  const query = await (await world.signIn('ayse')).saveQuery(USED_CARS.wrecked.plate);

  expect(JSON.stringify(query)).not.toContain(USED_CARS.wrecked.chassis);
});

test('a chassis number with a wrong check digit is accepted', async ({ world }) => {
  const query = await (await world.signIn('ayse')).queryChassis('1HGCM82603A004352');

  expect(query.inputValue).toBe('1HGCM82603A004352');
});

test('a malformed number is refused with its cause, unasked', async ({ world, insurerPeer }) => {
  const buyer = await world.signIn('ayse');

  await expect(buyer.queryPlate('99 AB 123')).rejects.toMatchObject({ reason: 'province' });
  await expect(buyer.queryChassis('34ABC12')).rejects.toMatchObject({ reason: 'length' });
  expect(insurerPeer.calls).toEqual([]);
});

test('a vehicle with no records is a result, not an error', async ({ world }) => {
  const query = await (await world.signIn('ayse')).queryPlate('16 KLM 45');

  expect(query.result).toEqual({ events: [], replacedParts: [], insuranceHistory: [] });
});

test.for(INSURER_FAULTS)(
  'a reply that is %s is a failure, which adds no result and erases none',
  async (fault, { world, insurerPeer }) => {
    const buyer = await world.signIn('ayse');
    const saved = await buyer.saveQuery();
    insurerPeer.become(fault);

    await expect(buyer.queryPlate()).rejects.toMatchObject({ code: 'insurer_unavailable' });

    expect(damageQueriesOf(world.services, buyer.session.account.id)).toEqual([saved]);
  },
);

test('a reply without its events is not a clean car', async ({ world, insurerPeer }) => {
  insurerPeer.answerWith((reply) => reply.send({ replacedParts: [], insuranceHistory: [] }));

  await expect((await world.signIn('ayse')).queryPlate()).rejects.toMatchObject({ status: 502 });
});

test('queries beyond the daily quota are refused, even when made at once', async ({ world }) => {
  const answers = await queryAtOnce(await world.signIn('ayse'), DAMAGE_QUERIES_A_DAY + 1);

  expect(answers.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'query_quota_exceeded' } },
  ]);
});

test('the quota is back after a day', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  await queryAtOnce(buyer, DAMAGE_QUERIES_A_DAY);

  world.passTime(DAY);

  await expect(buyer.queryPlate()).resolves.toMatchObject({ inputValue: '34ABC12' });
});

test('a query that the insurer did not answer costs no quota', async ({ world, insurerPeer }) => {
  const buyer = await world.signIn('ayse');
  insurerPeer.become('failing');
  await queryAtOnce(buyer, DAMAGE_QUERIES_A_DAY);

  insurerPeer.recover();

  await expect(buyer.queryPlate()).resolves.toMatchObject({ inputValue: '34ABC12' });
});
