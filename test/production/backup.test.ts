import { expect } from 'vitest';
import { mediaUrl, removeMedia, samplePhoto, uploadMedia } from '../support/media.ts';
import { completedReport } from '../support/stages.ts';
import { test } from './deployment.ts';

test('a backup taken under load restores, with its media', async ({ deployment }) => {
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
  await deployment.restore(backup);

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

test('a restored report is newer than any that a phone has seen', async ({ deployment }) => {
  const { driverA, report } = await completedReport(deployment);
  const backup = await deployment.backUp();
  const seen = await driverA.saveParty(report, { statement: 'Written after the backup.' });

  await deployment.restore(backup);

  const restored = await driverA.read(report);
  expect(restored.version).toBeGreaterThan(seen.version);
  expect(restored.revision).toBeGreaterThan(seen.revision);
});
