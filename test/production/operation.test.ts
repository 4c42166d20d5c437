import { cp, rm } from 'node:fs/promises';
import { expect } from 'vitest';
import { newKey } from '../support/environment.ts';
import { mediaUrl, removeMedia, samplePhoto, uploadMedia } from '../support/media.ts';
import { PATIENTLY, test } from './deployment.ts';
import { startServer } from './server-process.ts';

test('without settings the server says what it needs, and stops', async () => {
  await expect(startServer({})).rejects.toThrow(/PUBLIC_URL is required\nDATA_DIR is required/);
});

test('stopping waits for a request that is under way', async ({ deployment }) => {
  const { insurer, server } = deployment;
  const ayse = await deployment.signIn('ayse');
  const asked = Promise.withResolvers();
  insurer.answerWith((reply) => asked.resolve(() => reply.send([])));
  const policies = ayse.call('GET', '/v1/policies');
  const answer = await asked.promise;

  const exitCode = server.stop();
  await expect.poll(server.output, PATIENTLY).toContain('stopping');
  answer();

  expect(await policies).toMatchObject({ policies: [] });
  expect(await exitCode).toBe(0);
});

test('new token and encryption keys sign nobody out and lose nothing', async ({ deployment }) => {
  const ayse = await deployment.signIn('ayse');

  await deployment.restart({
    TOKEN_KEY: newKey(),
    IDENTITY_ENCRYPTION_KEYS: `2028:${newKey()},${deployment.env.IDENTITY_ENCRYPTION_KEYS}`,
  });

  expect((await ayse.call('GET', '/v1/policies')).policies).toHaveLength(2);
});

test('the server refuses a hash key that is not its database’s', async ({ deployment }) => {
  await deployment.signIn('ayse');

  await expect(deployment.restart({ IDENTITY_HASH_KEY: newKey() })).rejects.toThrow(
    'must be the keys of this database',
  );
});

test('a backup taken under load restores, with its media', async ({ deployment }) => {
  const { DATA_DIR } = deployment.env;
  const photos = new Map();
  async function addPhoto({ driver, report }) {
    const photo = await samplePhoto();
    photos.set(photo.id, photo.bytes);
    await uploadMedia(driver, report, photo);
    return photo;
  }
  const drafts = [];
  for (const name of ['ayse', 'burak', 'cem', 'deniz']) {
    const driver = await deployment.signIn(name);
    const draft = { driver, report: await driver.startReport() };
    drafts.push({ ...draft, firstPhoto: await addPhoto(draft) });
  }

  let backup = null;
  const load = drafts.map(async (draft) => {
    while (!backup) {
      const photo = await addPhoto(draft);
      await draft.driver.saveParty(draft.report, { statement: photo.id });
      await removeMedia(draft.driver, draft.report, photo);
    }
  });
  backup = await deployment.backUp();
  await Promise.all(load);
  await deployment.server.stop();
  await rm(DATA_DIR, { recursive: true });
  await cp(backup, DATA_DIR, { recursive: true });
  await deployment.restart();

  for (const { driver, report, firstPhoto } of drafts) {
    const uploaded = (await driver.read(report)).media.filter(
      ({ status }) => status === 'uploaded',
    );
    expect(uploaded.map(({ id }) => id)).toContain(firstPhoto.id);
    for (const item of uploaded) {
      const response = await driver.request('GET', mediaUrl(report, item));
      expect(photos.get(item.id).equals(await response.bytes())).toBe(true);
    }
  }
});
