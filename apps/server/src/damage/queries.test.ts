import { DAY, MAX_QUERY_NOTE_LENGTH, MINUTE } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

test('the history lists only saved queries, newest first', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const first = await buyer.saveQuery();
  await buyer.queryPlate();
  world.passTime(MINUTE);
  const second = await buyer.saveQuery();

  expect(await buyer.queryHistory()).toEqual([second, first]);
});

test('deleting a query can be repeated', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const { id } = await buyer.saveQuery();

  await buyer.call('DELETE', `/v1/damage-queries/${id}`);
  await buyer.call('DELETE', `/v1/damage-queries/${id}`);

  expect(await buyer.queryHistory()).toEqual([]);
});

test.for([
  ['GET', ''],
  ['GET', '/pdf?language=tr'],
  ['PUT', '/saved'],
])('%s%s of another user’s query finds nothing', async ([method, rest], { world }) => {
  const { id } = await (await world.signIn('ayse')).queryPlate();
  const stranger = await world.signIn('burak');

  const response = await stranger.request(method, `/v1/damage-queries/${id}${rest}`);

  expect(response.status).toBe(404);
});

test('another user cannot delete a query', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const saved = await buyer.saveQuery();

  await (await world.signIn('burak')).call('DELETE', `/v1/damage-queries/${saved.id}`);

  expect(await buyer.queryHistory()).toEqual([saved]);
});

test.for([
  ['kept for most of a day', DAY - MINUTE, 200],
  ['erased after a day', DAY, 404],
])('an unsaved result is %s', async ([, wait, status], { world }) => {
  const buyer = await world.signIn('ayse');
  const { id } = await buyer.queryPlate();

  world.passTime(wait);
  await world.runDueWork();

  expect((await buyer.request('GET', `/v1/damage-queries/${id}`)).status).toBe(status);
});

test('a saved result outlasts the day', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const saved = await buyer.saveQuery();

  world.passTime(30 * DAY);
  await world.runDueWork();

  expect(await buyer.queryHistory()).toEqual([saved]);
});

function handBack(buyer, sealedCopy) {
  return buyer.call('POST', '/v1/damage-query-copies', { sealedCopy });
}

test('an erased result is saved from its sealed copy, as it was', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const { sealedCopy, ...query } = await buyer.queryPlate();
  world.passTime(DAY);
  await world.runDueWork();

  await handBack(buyer, sealedCopy);

  expect(await buyer.queryHistory()).toEqual([{ ...query, saved: true }]);
});

test('a copy whose content was changed is refused', async ({ world }) => {
  const seller = await world.signIn('ayse');
  const { sealedCopy, ...query } = await seller.queryPlate();
  const cleaned = JSON.stringify({ ...query, result: { ...query.result, events: [] } });

  const changed = sealedCopy.replace(/^[^.]+/, Buffer.from(cleaned).toString('base64url'));

  await expect(handBack(seller, changed)).rejects.toMatchObject({ code: 'not_found' });
});

test('another user’s sealed copy is refused', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const { id, sealedCopy } = await buyer.queryPlate();
  await buyer.call('DELETE', `/v1/damage-queries/${id}`);

  const saving = handBack(await world.signIn('burak'), sealedCopy);

  await expect(saving).rejects.toMatchObject({ code: 'not_found' });
});

function writeNote(buyer, { id }, note) {
  return buyer.call('PUT', `/v1/damage-queries/${id}/note`, { note });
}

test('a note past its limit is refused', async ({ world }) => {
  const buyer = await world.signIn('ayse');

  const writing = writeNote(buyer, await buyer.saveQuery(), 'ş'.repeat(MAX_QUERY_NOTE_LENGTH + 1));

  await expect(writing).rejects.toMatchObject({ reason: 'too_long' });
});

test('another user cannot write a note', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const saved = await buyer.saveQuery();

  const writing = writeNote(await world.signIn('burak'), saved, 'Temiz');

  await expect(writing).rejects.toMatchObject({ code: 'not_found' });
  expect(await buyer.queryHistory()).toEqual([saved]);
});
