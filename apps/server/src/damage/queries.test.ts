import { DAY, MINUTE } from '@tutanak/domain';
import { queryHistory, queryPlate, savedQuery } from '@tutanak/test/buyer';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

test('the history lists only saved queries, newest first', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const first = await savedQuery(buyer);
  await queryPlate(buyer);
  world.passTime(MINUTE);
  const second = await savedQuery(buyer);

  expect(await queryHistory(buyer)).toEqual([second, first]);
});

test('deleting a query can be repeated', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const { id } = await savedQuery(buyer);

  await buyer.call('DELETE', `/v1/damage-queries/${id}`);
  await buyer.call('DELETE', `/v1/damage-queries/${id}`);

  expect(await queryHistory(buyer)).toEqual([]);
});

test.for([
  ['GET', ''],
  ['GET', '/pdf?language=tr'],
  ['PUT', '/saved'],
])('%s%s of another user’s query finds nothing', async ([method, rest], { world }) => {
  const { id } = await queryPlate(await world.signIn('ayse'));
  const stranger = await world.signIn('burak');

  const response = await stranger.request(method, `/v1/damage-queries/${id}${rest}`);

  expect(response.status).toBe(404);
});

test('another user cannot delete a query', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const saved = await savedQuery(buyer);

  await (await world.signIn('burak')).call('DELETE', `/v1/damage-queries/${saved.id}`);

  expect(await queryHistory(buyer)).toEqual([saved]);
});

test.for([
  ['kept for most of a day', DAY - MINUTE, 200],
  ['erased after a day', DAY, 404],
])('an unsaved result is %s', async ([, wait, status], { world }) => {
  const buyer = await world.signIn('ayse');
  const { id } = await queryPlate(buyer);

  world.passTime(wait);
  await world.runDueWork();

  expect((await buyer.request('GET', `/v1/damage-queries/${id}`)).status).toBe(status);
});

test('a saved result outlasts the day', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const saved = await savedQuery(buyer);

  world.passTime(30 * DAY);
  await world.runDueWork();

  expect(await queryHistory(buyer)).toEqual([saved]);
});
