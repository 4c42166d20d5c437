import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, dayInIstanbul, formatDay, MINUTE } from '@tutanak/domain';
import { eraseAccount, giveEmail, requestDeletion } from '@tutanak/test/account';
import { declareMedia, putChunk, samplePhoto, sampleVideo, uploadMedia } from '@tutanak/test/media';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  rejectedReport,
  signedReport,
  submittedReport,
} from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

const YEAR = 366 * DAY;

async function filesOnDisk(world) {
  const entries = await readdir(world.services.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** Those of the texts that occur in any file's name or bytes, the database's included. */
async function tracesOf(world, texts) {
  const paths = await filesOnDisk(world);
  const places = [...paths, ...(await Promise.all(paths.map((path) => readFile(path))))];
  return texts.filter((text) => places.some((place) => place.includes(text)));
}

async function addPhoto(driver, report) {
  const photo = await samplePhoto();
  await uploadMedia(driver, report, photo);
  return photo;
}

async function download(driver, report, photo) {
  const response = await driver.request('GET', `/v1/reports/${report.id}/media/${photo.id}`);
  return Buffer.from(await response.arrayBuffer());
}

describe('a deletion request', () => {
  test('ends every sign-in at once', async ({ world }) => {
    const otherPhone = await world.signIn('ayse');

    await requestDeletion(await world.signIn('ayse'));

    await expect(otherPhone.list()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('closes the account to a new sign-in that has not chosen to keep it', async ({ world }) => {
    await requestDeletion(await world.signIn('ayse'));

    const returned = await world.signIn('ayse');

    await expect(returned.list()).rejects.toMatchObject({ code: 'deletion_pending' });
  });

  test('can be taken back until the fourteen days are over', async ({ world }) => {
    const { driverA, report } = await completedReport(world);
    await requestDeletion(driverA);
    world.passTime(14 * DAY - MINUTE);
    await world.runDueWork();
    const returned = await world.signIn('ayse');

    await returned.call('DELETE', '/v1/me/deletion');

    world.passTime(DAY);
    await world.runDueWork();
    expect(await returned.list()).toMatchObject([{ id: report.id }]);
  });

  test('is acknowledged by mail, and so is the erasure', async ({ world }) => {
    const ayse = await world.signIn('ayse');
    await giveEmail(world, ayse);

    await eraseAccount(world, ayse);

    const today = formatDay(dayInIstanbul(world.services.now()));
    expect(world.services.mailer.sent).toMatchObject([
      { to: 'ayse@example.com', text: expect.stringContaining(`will be erased on ${today}`) },
      { to: 'ayse@example.com', subject: 'Your account has been erased' },
    ]);
  });
});

describe('erasing an account', () => {
  test('leaves no trace of it on the disk', async ({ world }) => {
    const ayse = await world.signIn('ayse');
    const report = await ayse.saveParty(await ayse.startReport(), SECTION_A);
    const photo = await addPhoto(ayse, report);
    await giveEmail(world, ayse);
    await ayse.call('GET', '/v1/policies');
    const query = { inputType: 'plate', inputValue: '34ABC12' };
    const { id } = await ayse.call('POST', '/v1/damage-queries', query);
    await ayse.call('PUT', `/v1/damage-queries/${id}/saved`);
    const hers = [
      ayse.session.account.id,
      'Ayşe Deneme',
      'ayse@example.com',
      SECTION_A.policyNo,
      '34ABC12',
      photo.id,
    ];
    expect(await tracesOf(world, hers)).toEqual(hers);

    await eraseAccount(world, ayse);

    expect(await tracesOf(world, hers)).toEqual([]);
  });

  for (const [leaver, stayer, gone, kept] of [
    ['driverA', 'driverB', SECTION_A, SECTION_B],
    ['driverB', 'driverA', SECTION_B, SECTION_A],
  ]) {
    test(`takes ${leaver}’s work out of an unfinished report`, async ({ world }) => {
      const { [leaver]: driver, report } = await completedReport(world);
      const photo = await addPhoto(driver, report);
      const halfSent = await sampleVideo({ sizeBytes: 1_500_000 });
      await putChunk((await declareMedia(driver, report, halfSent)).upload.url, halfSent);

      await eraseAccount(world, driver);

      const theirs = [driver.session.account.fullName, gone.statement, photo.id, halfSent.id];
      expect(await tracesOf(world, theirs)).toEqual([]);
    });

    test(`leaves ${stayer} their own section and photos`, async ({ world }) => {
      const { [leaver]: other, [stayer]: driver, report } = await completedReport(world);
      const photo = await addPhoto(driver, report);

      await eraseAccount(world, other);

      const [left] = await driver.list();
      expect((await driver.read(left)).parties).toMatchObject([{ section: kept }]);
      expect(await download(driver, left, photo)).toEqual(photo.bytes);
    });
  }

  test('leaves the other driver a submitted report as it was', async ({ world }) => {
    const { driverA, driverB, report } = await submittedReport(world);
    const before = await driverB.read(report);

    await eraseAccount(world, driverA);

    expect(await driverB.read(report)).toEqual(before);
  });

  test('gives the same person an empty account if they come back', async ({ world }) => {
    const { driverA } = await submittedReport(world);

    await eraseAccount(world, driverA);

    expect(await (await world.signIn('ayse')).list()).toEqual([]);
  });

  test('leaves a version signed on its phone for the other driver to claim', async ({ world }) => {
    const { driverA, driverB, report, signedVersion } = await signedReport(world);

    await eraseAccount(world, driverA);

    expect(await driverB.claim(report)).toMatchObject({
      state: 'withdrawn',
      signing: { fingerprint: signedVersion.fingerprint },
    });
  });

  test('erases what its driver added after signing', async ({ world }) => {
    const { driverB, report } = await signedReport(world);
    await driverB.saveParty(await driverB.claim(report), { statement: 'Sonradan ekledim.' });
    const photo = await addPhoto(driverB, report);

    await eraseAccount(world, driverB);

    expect(await tracesOf(world, ['Sonradan ekledim.', photo.id])).toEqual([]);
  });
});

describe('the retention period', () => {
  async function tracesAfter(world, years, texts) {
    world.passTime(years * YEAR);
    await world.runDueWork();
    return tracesOf(world, texts);
  }

  test('keeps a submitted report while it lasts', async ({ world }) => {
    const { report } = await submittedReport(world);

    world.passTime(9.9 * YEAR);
    await world.runDueWork();

    expect(await (await world.signIn('ayse')).read(report)).toMatchObject({ state: 'submitted' });
  });

  test('ends with the report and its verdict erased', async ({ world }) => {
    const { report } = await rejectedReport(world);

    const texts = [report.id, SECTION_A.statement, report.outcome.verdict.reason];
    expect(await tracesAfter(world, 10, texts)).toEqual([]);
  });

  test('ends with the report’s files erased', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);
    const photo = await addPhoto(driverA, report);
    await driverA.submit(await driverA.confirm(await driverB.confirm(await driverB.read(report))));

    expect(await tracesAfter(world, 10, [report.id, photo.id])).toEqual([]);
  });

  test('also ends for a signed version that outlived an account', async ({ world }) => {
    const { driverA } = await signedReport(world);
    await eraseAccount(world, driverA);

    expect(await tracesAfter(world, 10, ['Ayşe Deneme'])).toEqual([]);
  });
});
